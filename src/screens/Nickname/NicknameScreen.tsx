import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { nicknameSchema } from '../../../domain/nickname';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { NicknameField } from '../../components/community/NicknameField';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectNickname } from '../../redux/selectors';
import { setNickname } from '../../redux/slices/settingsSlice';
import type { ScreenProps } from '../../routes/routes';

const nicknameFormSchema = z.object({ nickname: nicknameSchema });

export function NicknameScreen({
  navigation,
}: ScreenProps<'Nickname'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nickname = useAppSelector(selectNickname);
  const form = useSchemaForm({
    schema: nicknameFormSchema,
    initialValues: { nickname },
    onSubmit: async values => dispatch(setNickname(values.nickname)),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('nickname.title')}
      submitLabel={t('common.save')}
    >
      <Card>
        <NicknameField
          autoFocus
          value={form.values.nickname}
          errorMessage={form.getErrorMessage('nickname')}
          onChangeText={text => form.setValue('nickname', text)}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice icon={Info} message={t('nickname.note')} />
    </FormScreen>
  );
}
