import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { LimitedScaleView } from '../../components/common/LimitedScaleView';
import { Logo } from '../../components/common/Logo';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

const LOGO_SIZE = 110;
const SMALL_LOGO_SIZE = 48;
const CURVE_HEIGHT = 26;

export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <LimitedScaleView style={styles.banner}>
      <View style={styles.content}>
        <View style={isShortScreen ? layout.compactRow : styles.brand}>
          <Logo size={isShortScreen ? SMALL_LOGO_SIZE : LOGO_SIZE} />
          <AppText
            role="heading"
            variant={isShortScreen ? 'title' : 'display'}
            color="primaryDark"
          >
            {t('common.appName')}
          </AppText>
        </View>
        <AppText align="center">{t('welcome.tagline')}</AppText>
      </View>
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 11"
        preserveAspectRatio="none"
        style={styles.curve}
      >
        <Path d="M0 10Q50 -10 100 10V11H0z" fill={colors.surface} />
      </Svg>
    </LimitedScaleView>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, backgroundColor: colors.tint },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  brand: { alignItems: 'center' },
  // Overlaps the next view, so that pixel rounding leaves no line under the curve.
  curve: { marginBottom: -1 },
});
