import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { OfflineState } from '../../components/common/OfflineState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { syncDeviceCopy } from '../../redux/thunks/syncThunks';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { CONTROL_HEIGHT, radius } from '../../styles/spacing';
import { CHART_HEIGHT } from './chartGeometry';

/** Shown for a referral whose readings have not reached the device copy yet. */
export function UnloadedStatistics(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOnline, hasSyncFailed } = useAppSelector(state => state.session);
  const sync = useMutation({ mutationFn: () => dispatch(syncDeviceCopy()) });

  if (!isOnline) {
    return <OfflineState />;
  }
  if (hasSyncFailed) {
    return (
      <ErrorState
        title={t('statistics.loadFailed')}
        message={t('errors.noConnection')}
        isRetrying={sync.isPending}
        onRetry={sync.mutate}
      />
    );
  }
  const figure = (
    <Card style={layout.fill}>
      <View style={styles.block} />
    </Card>
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.screenPadding, layout.stack]}
    >
      <View style={layout.row}>
        {figure}
        {figure}
      </View>
      <Card>
        <View style={styles.block} />
        <View style={[styles.block, styles.chart]} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    height: CONTROL_HEIGHT,
    borderRadius: radius.chip,
    backgroundColor: colors.divider,
  },
  chart: { height: CHART_HEIGHT },
});
