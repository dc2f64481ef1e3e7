import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckTime } from '../../hooks/useCheckTime';
import { AppText } from '../common/AppText';

interface CheckTimeProps {
  checkedAt: string | null;
}

export function CheckTime({ checkedAt }: CheckTimeProps): ReactNode {
  const { t } = useTranslation();
  const time = useCheckTime(checkedAt);
  return (
    time !== null && (
      <AppText variant="secondary" color="textSecondary">
        {t('referral.checkedAt', { time })}
      </AppText>
    )
  );
}
