import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';
import { ScrollContent } from './ScrollContent';

const ICON_SIZE = 56;
const SMALL_ICON_SIZE = 36;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

/** Fills a `Screen` that has no content to show, and scrolls under large text. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollContent>
      <LimitedScaleView style={styles.content}>
        <View
          style={[styles.iconCircle, isShortScreen && styles.smallIconCircle]}
        >
          <Icon
            icon={icon}
            size={isShortScreen ? SMALL_ICON_SIZE : ICON_SIZE}
          />
        </View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        <View style={styles.action}>{action}</View>
      </LimitedScaleView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.tintDark,
  },
  smallIconCircle: { padding: spacing.lg },
  action: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    marginTop: spacing.sm,
  },
});
