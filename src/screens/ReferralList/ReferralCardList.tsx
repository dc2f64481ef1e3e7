import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { Draft } from '../../../domain/draft';
import { Button } from '../../components/common/Button';
import { ListSeparator } from '../../components/common/ListSeparator';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ReferralEntry } from '../../redux/slices/deviceCopySlice';
import { checkAllReferrals } from '../../redux/thunks/referralThunks';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { DraftCard } from './DraftCard';
import { ReferralCard } from './ReferralCard';

type ListItem = ReferralEntry | Draft;

const renderCard: ListRenderItem<ListItem> = ({ item }) =>
  'referral' in item ? (
    <ReferralCard entry={item} />
  ) : (
    <DraftCard draft={item} />
  );

function getItemKey(item: ListItem): string {
  return 'referral' in item ? item.referral.id : item.id;
}

interface ReferralCardListProps {
  items: ListItem[];
}

export function ReferralCardList({ items }: ReferralCardListProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const check = useMutation({
    mutationFn: () => dispatch(checkAllReferrals()),
    onError: showErrorToast,
  });
  // RefreshControl resets itself unless `refreshing` changes in the same update as the gesture.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    check.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCard}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={layout.screenPadding}
      // A newly assigned referral moves to the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      ListFooterComponent={
        <Button
          variant="plain"
          icon={RefreshCw}
          label={t('referralList.checkAll')}
          isBusy={check.isPending}
          onPress={check.mutate}
        />
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
