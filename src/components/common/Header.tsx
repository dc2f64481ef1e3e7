import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LimitedScaleView } from './LimitedScaleView';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a Back button. */
  left?: ReactNode;
  right?: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

export function Header({
  title,
  subtitle,
  left = <BackButton />,
  right,
}: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LimitedScaleView
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <View style={styles.slot}>{left}</View>
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={subtitle === undefined ? 2 : 1}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.slot}>{right}</View>
    </LimitedScaleView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  slot: { width: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  subtitle: { marginTop: -spacing.xs },
});
