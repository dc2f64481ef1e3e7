import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';

export function CheckProgress(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="secondaryStrong" color="primaryDark">
        {t('referral.checking')}
      </AppText>
    </View>
  );
}
