import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, View } from 'react-native';
import {
  createReferralInputSchema,
  type ReferralInput,
} from '../../../domain/referralInput';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/common/TextField';
import { TextLink } from '../../components/common/TextLink';
import { LabelField } from '../../components/referral/LabelField';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { addReferral } from '../../redux/thunks/draftThunks';
import type { ScreenProps } from '../../routes/routes';
import { BirthDateField } from './BirthDateField';
import { NumberHelpSheet } from './NumberHelpSheet';

const EMPTY_INPUT: ReferralInput = {
  label: '',
  referralNumber: '',
  birthDate: '',
};

// Each platform's keyboard that shows digits at once and still has letters, `-` and `/`.
const NUMBER_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function AddReferralScreen({
  navigation,
  route,
}: ScreenProps<'AddReferral'>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useServices();
  const { openOverlay } = useOverlay();
  const dispatch = useAppDispatch();
  const today = useToday();
  const numberInputRef = useRef<TextInput>(null);
  const draft = useAppSelector(state =>
    state.drafts.items.find(item => item.id === route.params?.draftId),
  );

  const form = useSchemaForm({
    schema: useMemo(() => createReferralInputSchema(today), [today]),
    initialValues: draft ?? EMPTY_INPUT,
    onSubmit: input => dispatch(addReferral(input, draft)),
    onSuccess(referral) {
      if (referral === null) {
        toast.showMessage(t('draft.saved'));
        navigation.goBack();
      } else {
        navigation.replace('ReferralDetail', { referralId: referral.id });
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={route.params ? t('draft.correct') : t('referralForm.addTitle')}
      submitLabel={
        form.isSubmitting ? t('referral.checking') : t('referralForm.submit')
      }
    >
      <Card>
        <LabelField
          value={form.values.label}
          errorMessage={form.getErrorMessage('label')}
          readOnly={form.isSubmitting}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={text => form.setValue('label', text)}
          onSubmitEditing={() => numberInputRef.current?.focus()}
        />
        <View>
          <TextField
            ref={numberInputRef}
            label={t('referral.number')}
            placeholder={t('referralForm.numberPlaceholder')}
            value={form.values.referralNumber}
            errorMessage={form.getErrorMessage('referralNumber')}
            readOnly={form.isSubmitting}
            keyboardType={NUMBER_KEYBOARD_TYPE}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={text => form.setValue('referralNumber', text)}
          />
          <TextLink
            icon={Info}
            label={t('numberHelp.title')}
            onPress={() => openOverlay(<NumberHelpSheet />)}
          />
          <BirthDateField
            value={form.values.birthDate}
            today={today}
            errorMessage={form.getErrorMessage('birthDate')}
            isEditable={!form.isSubmitting}
            onChange={date => form.setValue('birthDate', date)}
          />
        </View>
      </Card>
      <Notice icon={Lock} message={t('referralForm.privacyNote')} />
    </FormScreen>
  );
}
