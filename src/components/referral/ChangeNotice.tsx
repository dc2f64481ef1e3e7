import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import type { ReferralChange } from '../../../domain/referralChange';
import { useFormatter } from '../../hooks/useFormatter';
import { describeChange } from '../../utils/changeDescription';
import { Notice } from '../common/Notice';
import { STATUS_APPEARANCE } from './statusAppearance';

interface ChangeNoticeProps {
  change: ReferralChange;
  referral: Referral;
  onDismiss?(): void;
}

export function ChangeNotice({
  change,
  referral,
  onDismiss,
}: ChangeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStayAffected =
    change.kind === 'stayChanged' || change.kind === 'stayCancelled';
  return (
    <Notice
      icon={Bell}
      tone={
        isStayAffected ? 'warning' : STATUS_APPEARANCE[referral.status].tone
      }
      message={describeChange(change, referral, t, formatter)}
      onDismiss={onDismiss}
    />
  );
}
