import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { FormSubmission } from '../../hooks/useSchemaForm';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: FormSubmission;
  children: ReactNode;
}

/** A screen of fields whose submit button and error stay in view. It asks before discarding input. */
export function FormScreen({
  title,
  subtitle,
  submitLabel,
  form,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  useDiscardConfirmation(form);

  const footer = (
    <>
      {/* The invalid field itself may be scrolled out of view. */}
      {form.hasFieldErrors && (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {t('common.correctFields')}
        </AppText>
      )}
      <ErrorNotice error={form.submitError} />
      <Button
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={footer}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
