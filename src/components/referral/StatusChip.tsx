import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReferralStatus } from '../../../domain/referral';
import { Chip } from '../common/Chip';
import { STATUS_APPEARANCE } from './statusAppearance';

interface StatusChipProps {
  status: ReferralStatus;
}

export function StatusChip({ status }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />;
}
