import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollContent } from './ScrollContent';

const ICON_SIZE = 56;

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
  return (
    <ScrollContent>
      <View style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={ICON_SIZE} />
        </View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.tintDark,
  },
  action: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    marginTop: spacing.sm,
  },
});
