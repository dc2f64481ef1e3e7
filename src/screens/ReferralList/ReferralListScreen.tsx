import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REFERRAL_COUNT } from '../../../domain/referralInput';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEntries, selectLastCheckedAt } from '../../redux/selectors';
import type { ScreenProps } from '../../routes/routes';
import { EmptyReferralList } from './EmptyReferralList';
import { ReferralCardList } from './ReferralCardList';
import { useNotificationNavigation } from './useNotificationNavigation';

export function ReferralListScreen({
  navigation,
}: ScreenProps<'ReferralList'>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useServices();
  const entries = useAppSelector(selectEntries);
  const drafts = useAppSelector(state => state.drafts.items);
  const lastCheckedAt = useAppSelector(selectLastCheckedAt);
  const items = useMemo(() => [...entries, ...drafts], [entries, drafts]);
  useNotificationNavigation();

  function openAddReferral(): void {
    if (items.length >= MAX_REFERRAL_COUNT) {
      toast.showMessage(t('errors.referralLimitReached'));
    } else {
      navigation.navigate('AddReferral');
    }
  }

  const header = (
    <Header
      title={t('referralList.title')}
      left={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      right={
        <IconButton
          isFilled
          icon={Plus}
          label={t('referralForm.addTitle')}
          onPress={openAddReferral}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <OfflineBanner lastCheckedAt={lastCheckedAt} />
      {items.length === 0 ? (
        <EmptyReferralList onAdd={openAddReferral} />
      ) : (
        <ReferralCardList items={items} />
      )}
    </Screen>
  );
}
