import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { LimitedScaleView } from '../../components/common/LimitedScaleView';
import { Touchable } from '../../components/common/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/spacing';

interface ScrollToBottomButtonProps {
  newMessageCount: number;
  onPress(): void;
}

export function ScrollToBottomButton({
  newMessageCount,
  onPress,
}: ScrollToBottomButtonProps): ReactNode {
  const { t } = useTranslation();
  const countLabel =
    newMessageCount > 0
      ? t('chat.newMessages', { count: newMessageCount })
      : undefined;
  useAnnouncement(countLabel);

  return (
    <Touchable
      aria-label={countLabel ?? t('chat.scrollToNewest')}
      onPress={onPress}
      style={[layout.compactRow, styles.button]}
    >
      <Icon icon={ArrowDown} color="textOnDark" />
      {countLabel !== undefined && (
        <LimitedScaleView style={styles.label}>
          <AppText variant="secondaryStrong" color="textOnDark">
            {countLabel}
          </AppText>
        </LimitedScaleView>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.primaryDarker,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  label: { flexShrink: 1, paddingRight: spacing.xs },
});
