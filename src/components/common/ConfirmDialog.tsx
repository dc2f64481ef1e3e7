import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../contexts/OverlayContext';
import { useLateErrorToast } from '../../hooks/useLateErrorToast';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { LimitedScaleView } from './LimitedScaleView';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces `confirmLabel` while `onConfirm` runs. */
  progressLabel?: string;
  cancelLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
}

/** Asks before a destructive action. Shown with `openOverlay`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  progressLabel = confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onError: useLateErrorToast(),
  });

  return (
    <Backdrop justifyContent="center">
      <LimitedScaleView
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.xl }]}
      >
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={layout.stack}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={layout.stack}>
          <ErrorNotice error={error} />
          <Button
            variant="danger"
            label={isPending ? progressLabel : confirmLabel}
            isBusy={isPending}
            onPress={() => mutate(undefined, { onSuccess: closeOverlay })}
          />
          {!isPending && (
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={closeOverlay}
            />
          )}
        </View>
      </LimitedScaleView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    marginHorizontal: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
});
