import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone, tones } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  onDismiss?(): void;
}

export function Notice({
  icon,
  message,
  tone = 'brand',
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.content}>
        <Icon icon={icon} color={foreground} />
        <AppText
          variant={tone === 'brand' ? 'secondary' : 'secondaryStrong'}
          color={foreground}
          style={layout.fill}
        >
          {message}
        </AppText>
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        >
          <Icon icon={X} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  dismissButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
