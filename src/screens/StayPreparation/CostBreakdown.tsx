import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_SPA_FEE_PER_DAY_GROSZE,
  RATES_YEAR,
  type StayCost,
} from '../../../domain/stayCost';
import { AppText } from '../../components/common/AppText';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { CostRow } from './CostRow';
import { useAmountFormatter } from './useAmountFormatter';

interface CostBreakdownProps {
  cost: StayCost;
}

export function CostBreakdown({ cost }: CostBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatMaxAmount } = useAmountFormatter();
  return (
    <>
      <View accessible style={styles.total}>
        <AppText variant="secondary" color="primaryDark">
          {t('stayPreparation.cost.lodging', { year: RATES_YEAR })}
        </AppText>
        <AppText variant="title" color="primaryDark">
          {formatAmount(cost.lodgingGrosze)}
        </AppText>
        <AppText variant="secondaryStrong" color="primaryDark">
          {t('stayPreparation.cost.total', {
            amount: formatMaxAmount(cost.lodgingGrosze + cost.maxSpaFeeGrosze),
          })}
        </AppText>
      </View>
      {cost.seasonCosts.map(seasonCost => (
        <CostRow
          key={seasonCost.season}
          label={t(`stayPreparation.cost.season.${seasonCost.season}`)}
          detail={t('stayPreparation.cost.calculation', {
            count: seasonCost.dayCount,
            rate: formatAmount(seasonCost.dailyRateGrosze),
          })}
          amount={formatAmount(seasonCost.costGrosze)}
        />
      ))}
      <CostRow
        label={t('stayPreparation.cost.spaFee', { year: RATES_YEAR })}
        detail={t('stayPreparation.cost.calculation', {
          count: cost.dayCount,
          rate: formatMaxAmount(MAX_SPA_FEE_PER_DAY_GROSZE),
        })}
        amount={formatMaxAmount(cost.maxSpaFeeGrosze)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
