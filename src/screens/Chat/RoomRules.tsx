import BanknoteX from 'lucide-react-native/icons/banknote-x';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconRow } from '../../components/common/IconRow';

const RULES = [
  { name: 'respect', icon: HeartHandshake },
  { name: 'privacy', icon: MapPinOff },
  { name: 'money', icon: BanknoteX },
  { name: 'report', icon: Flag },
] as const;

interface RoomRulesProps {
  subtitle?: string;
}

export function RoomRules({ subtitle }: RoomRulesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {t('chat.rules.title')}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="textSecondary">{subtitle}</AppText>
        )}
      </View>
      {RULES.map(({ name, icon }) => (
        <IconRow
          key={name}
          icon={icon}
          title={t(`chat.rules.${name}.title`)}
          subtitle={t(`chat.rules.${name}.subtitle`)}
        />
      ))}
    </>
  );
}
