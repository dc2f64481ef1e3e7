import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { reportReasonSchema } from '../../../domain/callableApi';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { reportContent, type ReportTarget } from '../../services/api/reportApi';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { FormField } from '../common/FormField';
import { OptionRow } from '../common/OptionRow';
import { TextField } from '../common/TextField';

const REASON_OPTIONS = [
  'offensive',
  'fraud',
  'spam',
  'personalData',
  'other',
] as const;
type ReasonOption = (typeof REASON_OPTIONS)[number];

const reportFormSchema = z.object({ reason: reportReasonSchema });

interface ReportSheetProps {
  target: ReportTarget;
}

export function ReportSheet({ target }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { firebase, toast } = useServices();
  const { closeOverlay } = useOverlay();
  const [selectedOption, setSelectedOption] = useState<ReasonOption | null>(
    null,
  );
  const form = useSchemaForm({
    schema: reportFormSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => reportContent(firebase, target, reason),
    onSuccess() {
      closeOverlay();
      toast.showMessage(t('report.sent'));
    },
  });
  const isOtherSelected = selectedOption === 'other';
  const errorMessage = form.getErrorMessage('reason');

  function selectOption(option: ReasonOption): void {
    if (option !== selectedOption) {
      setSelectedOption(option);
      form.setValue(
        'reason',
        option === 'other' ? '' : t(`report.reasons.${option}`),
      );
    }
  }

  return (
    <BottomSheet title={t(`report.title.${target.targetType}`)}>
      <FormField
        label={t('report.question')}
        errorMessage={isOtherSelected ? undefined : errorMessage}
      >
        <View role="radiogroup">
          {REASON_OPTIONS.map(option => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`report.reasons.${option}`)}
              isChecked={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </FormField>
      {isOtherSelected && (
        <TextField
          autoFocus
          label={t('report.otherLabel')}
          value={form.values.reason}
          errorMessage={errorMessage}
          returnKeyType="send"
          onChangeText={text => form.setValue('reason', text)}
          onSubmitEditing={form.submitForm}
        />
      )}
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('report.submit')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
