import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function AccessEnded(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('chat.accessEnded.title');
  useAnnouncement(title);
  return (
    <Screen background="tint" header={<Header title={t('chat.title')} />}>
      <EmptyState
        icon={CalendarX}
        title={title}
        message={t('chat.accessEnded.message')}
        action={
          <Button
            label={t('chat.accessEnded.action')}
            onPress={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
