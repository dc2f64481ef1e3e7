import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { labelSchema } from '../../../domain/referralInput';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { LabelField } from '../../components/referral/LabelField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { renameReferral } from '../../redux/thunks/referralThunks';
import type { ReferralScreenProps } from '../../routes/withReferral';

const labelFormSchema = z.object({ label: labelSchema });

export function EditLabelScreen({ referral }: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: labelFormSchema,
    initialValues: { label: referral.label },
    onSubmit: ({ label }) => dispatch(renameReferral(referral.id, label)),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('referralForm.editTitle')}
      submitLabel={t('common.save')}
    >
      <Card>
        <LabelField
          autoFocus
          value={form.values.label}
          errorMessage={form.getErrorMessage('label')}
          returnKeyType="done"
          onChangeText={text => form.setValue('label', text)}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice icon={Info} message={t('referralForm.editNote')} />
    </FormScreen>
  );
}
