import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDailyRateGrosze,
  MAX_SPA_FEE_PER_DAY_GROSZE,
  RATES_YEAR,
  type RoomType,
  type Season,
} from '../../../domain/stayCost';
import { Notice } from '../../components/common/Notice';
import { CostRow } from './CostRow';
import { useAmountFormatter } from './useAmountFormatter';

const SEASONS: Season[] = ['low', 'high'];

interface DailyRatesProps {
  roomType: RoomType;
}

/** Replaces `CostBreakdown` for a stay without dates. */
export function DailyRates({ roomType }: DailyRatesProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatMaxAmount } = useAmountFormatter();
  return (
    <>
      <Notice
        icon={CalendarClock}
        message={t('stayPreparation.cost.noDates')}
      />
      {SEASONS.map(season => (
        <CostRow
          key={season}
          label={t(`stayPreparation.cost.season.${season}`)}
          detail={t('stayPreparation.cost.perDay')}
          amount={formatAmount(getDailyRateGrosze(roomType, season))}
        />
      ))}
      <CostRow
        label={t('stayPreparation.cost.spaFee', { year: RATES_YEAR })}
        detail={t('stayPreparation.cost.perDay')}
        amount={formatMaxAmount(MAX_SPA_FEE_PER_DAY_GROSZE)}
      />
    </>
  );
}
