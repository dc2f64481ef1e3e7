import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Referral } from '../../../domain/referral';
import { calculateStayCost, RATES_YEAR } from '../../../domain/stayCost';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { NavigationRow } from '../../components/common/NavigationRow';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectStayPlan } from '../../redux/slices/stayPlansSlice';
import { CostBreakdown } from './CostBreakdown';
import { DailyRates } from './DailyRates';
import { RoomTypeSheet } from './RoomTypeSheet';

interface CostCardProps {
  referral: Referral;
}

export function CostCard({ referral }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { roomType } = useAppSelector(state =>
    selectStayPlan(state, referral.id),
  );
  const { stayStart, stayEnd } = referral;

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('stayPreparation.cost.title')}
      </AppText>
      <NavigationRow
        icon={BedDouble}
        title={t(`stayPreparation.room.size.${roomType.size}`)}
        subtitle={t(`stayPreparation.room.standard.${roomType.standard}`)}
        onPress={() => openOverlay(<RoomTypeSheet referralId={referral.id} />)}
      />
      {stayStart !== null && stayEnd !== null ? (
        <CostBreakdown cost={calculateStayCost(stayStart, stayEnd, roomType)} />
      ) : (
        <DailyRates roomType={roomType} />
      )}
      <Divider />
      <AppText variant="secondary" color="textSecondary">
        {t('stayPreparation.cost.note', { year: RATES_YEAR })}
      </AppText>
      <View>
        <AppText role="heading" variant="secondaryStrong">
          {t('stayPreparation.cost.exemptionTitle')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('stayPreparation.cost.exemption')}
        </AppText>
      </View>
    </Card>
  );
}
