import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { IconRow } from '../../components/common/IconRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { INSURER_PAGE_URL } from '../../utils/insurerContact';

const SECTIONS = [
  { name: 'insurer', icon: Lock },
  { name: 'server', icon: Database },
  { name: 'device', icon: Smartphone },
  { name: 'visibility', icon: Users },
  { name: 'retention', icon: Clock },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useUrlOpener();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollContent>
        <Card>
          <IconRow icon={Info} title={t('privacy.about.title')} />
          <AppText>{t('privacy.about.text')}</AppText>
          <Button
            variant="secondary"
            icon={ExternalLink}
            label={t('privacy.officialPage')}
            onPress={() => openUrl(INSURER_PAGE_URL)}
          />
        </Card>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name}>
            <IconRow icon={icon} title={t(`privacy.${name}.title`)} />
            <AppText>{t(`privacy.${name}.text`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
