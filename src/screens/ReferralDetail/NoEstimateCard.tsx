import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  findBranch,
  NATIONAL_TYPICAL_WAIT_MONTHS,
  TYPICAL_WAIT_MONTH,
} from '../../../domain/branches';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconRow } from '../../components/common/IconRow';
import { useFormatter } from '../../hooks/useFormatter';

interface NoEstimateCardProps {
  branchCode: string | null;
}

export function NoEstimateCard({ branchCode }: NoEstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const branch = findBranch(branchCode);
  const month = formatter.formatMonth(TYPICAL_WAIT_MONTH);

  return (
    <Card>
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t('estimate.label')}
        </AppText>
        <AppText variant="heading">{t('estimate.notEnoughData')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('estimate.requirement')}
        </AppText>
      </View>
      <Divider />
      <IconRow
        icon={Hourglass}
        title={t('typicalWait.duration', {
          count: branch?.typicalWaitMonths ?? NATIONAL_TYPICAL_WAIT_MONTHS,
        })}
        subtitle={
          branch
            ? t('typicalWait.branch', { branch: branch.name, month })
            : t('typicalWait.national', { month })
        }
      />
    </Card>
  );
}
