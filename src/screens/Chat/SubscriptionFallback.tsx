import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/common/ErrorState';
import { OfflineState } from '../../components/common/OfflineState';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import type { SubscriptionStatus } from './useSubscription';

interface SubscriptionFallbackProps {
  status: SubscriptionStatus;
}

/** The offline, error or loading state of a chat that has no data to show. */
export function SubscriptionFallback({
  status,
}: SubscriptionFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (status.isDisconnected) {
    return <OfflineState />;
  }
  if (status.failureReason !== null) {
    return (
      <ErrorState
        title={t('chat.loadFailed')}
        message={t(`errors.${status.failureReason}`)}
        onRetry={status.resubscribe}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.ownBubble]} />
      <View style={styles.bubble} />
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.ownBubble]} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  bubble: {
    width: '72%',
    height: 84,
    borderRadius: radius.dialog,
    backgroundColor: colors.background,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    width: '56%',
    height: 60,
    backgroundColor: colors.tintDark,
  },
});
