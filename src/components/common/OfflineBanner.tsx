import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCheckTime } from '../../hooks/useCheckTime';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { iconSize, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';

interface OfflineBannerProps {
  lastCheckedAt: string | null;
}

/** Marks cached data while the device has no network or the server is unreachable. */
export function OfflineBanner({
  lastCheckedAt,
}: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(
    ({ session }) => !session.isOnline || session.hasSyncFailed,
  );
  const time = useCheckTime(lastCheckedAt);
  return (
    isOffline && (
      <LimitedScaleView aria-live="polite" style={styles.banner}>
        <Icon icon={WifiOff} color="textOnDark" size={iconSize.small} />
        <AppText
          variant="secondaryStrong"
          color="textOnDark"
          style={layout.shrink}
        >
          {time === null
            ? t('offline.banner')
            : t('offline.bannerWithTime', { time })}
        </AppText>
      </LimitedScaleView>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.offlineBanner,
  },
});
