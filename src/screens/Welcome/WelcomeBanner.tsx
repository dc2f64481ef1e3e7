import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { Logo } from '../../components/common/Logo';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';

const LOGO_TO_WINDOW_RATIO = 0.13;
const CURVE_HEIGHT = 26;

export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        <Logo size={windowHeight * LOGO_TO_WINDOW_RATIO} />
        <AppText role="heading" variant="display" color="primaryDark">
          {t('common.appName')}
        </AppText>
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
    </View>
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
  // Overlaps the next view, so that pixel rounding leaves no line under the curve.
  curve: { marginBottom: -1 },
});
