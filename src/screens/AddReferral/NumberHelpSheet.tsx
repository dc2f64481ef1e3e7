import Info from 'lucide-react-native/icons/info';
import Laptop from 'lucide-react-native/icons/laptop';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { IconRow } from '../../components/common/IconRow';
import { Notice } from '../../components/common/Notice';
import { HelplineRow } from '../../components/referral/HelplineRow';

export function NumberHelpSheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('numberHelp.title')}>
      <IconRow
        icon={Mail}
        title={t('numberHelp.letterTitle')}
        subtitle={t('numberHelp.letterText')}
      />
      <IconRow
        icon={Laptop}
        title={t('numberHelp.onlineTitle')}
        subtitle={t('numberHelp.onlineText')}
      />
      <Notice icon={Info} message={t('numberHelp.warning')} />
      <HelplineRow />
    </BottomSheet>
  );
}
