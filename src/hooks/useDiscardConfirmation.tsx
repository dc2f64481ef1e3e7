import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useOverlay } from '../contexts/OverlayContext';
import type { FormSubmission } from './useSchemaForm';

/** Asks before the user leaves a screen whose form has unsaved input. */
export function useDiscardConfirmation({
  isDirty,
  isSubmitted,
}: Pick<FormSubmission, 'isDirty' | 'isSubmitted'>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openOverlay, closeOverlay } = useOverlay();

  // A save that finishes while the dialog is open leaves nothing to discard.
  useEffect(() => {
    if (isSubmitted) {
      closeOverlay();
    }
  }, [isSubmitted, closeOverlay]);

  usePreventRemove(isDirty && !isSubmitted, ({ data }) =>
    openOverlay(
      <ConfirmDialog
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    ),
  );
}
