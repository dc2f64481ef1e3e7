import Bed from 'lucide-react-native/icons/bed';
import Cake from 'lucide-react-native/icons/cake';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findBranch } from '../../../domain/branches';
import type { Referral } from '../../../domain/referral';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { useFormatter } from '../../hooks/useFormatter';

interface DetailsCardProps {
  referral: Referral;
}

export function DetailsCard({ referral }: DetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const branch = findBranch(referral.branchCode);
  return (
    <Card>
      {referral.referralType !== null && (
        <DetailRow
          icon={Bed}
          label={t('referral.type')}
          value={t(`referral.${referral.referralType}`)}
        />
      )}
      {branch !== null && (
        <DetailRow
          icon={Landmark}
          label={t('referral.branch')}
          value={branch.name}
        />
      )}
      <DetailRow
        icon={Hash}
        label={t('referral.number')}
        value={referral.referralNumber}
      />
      <DetailRow
        icon={Cake}
        label={t('referral.birthDate')}
        value={formatter.formatLongDate(referral.birthDate)}
      />
    </Card>
  );
}
