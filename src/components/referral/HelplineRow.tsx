import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import {
  INSURER_HELPLINE,
  INSURER_HELPLINE_URL,
} from '../../utils/insurerContact';
import { NavigationRow } from '../common/NavigationRow';

export function HelplineRow(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useUrlOpener();
  return (
    <NavigationRow
      icon={Phone}
      title={t('referral.callHelpline')}
      subtitle={INSURER_HELPLINE}
      onPress={() => openUrl(INSURER_HELPLINE_URL)}
    />
  );
}
