import { FlashList } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ListSeparator } from '../../components/common/ListSeparator';
import { Notice } from '../../components/common/Notice';
import { BanNotice } from '../../components/reviews/BanNotice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewCard } from './ReviewCard';
import type { FacilityReviews } from './useFacilityReviews';

export function ReviewList({
  summary,
  reviews,
  isBanned,
  hasBlockedReviews,
  hasNextPage,
  isFetchingNextPage,
  nextPageError,
  fetchNextPage,
}: FacilityReviews): ReactNode {
  const { t } = useTranslation();

  if (reviews.length === 0 && summary.reviewCount === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('reviews.emptyTitle')}
        message={isBanned ? t('errors.banned') : t('reviews.emptyMessage')}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {isBanned && <BanNotice />}
      <RatingSummaryCard summary={summary} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hasBlockedReviews && (
        <Notice icon={UserX} message={t('reviews.blockedNote')} />
      )}
      <ErrorNotice error={nextPageError} />
      {hasNextPage && (
        <Button
          variant="plain"
          label={t('reviews.showMore')}
          isBusy={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={reviews}
      renderItem={({ item }) => (
        <ReviewCard review={item} isBanned={isBanned} />
      )}
      keyExtractor={review => review.id}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={layout.screenPadding}
      onEndReached={
        hasNextPage && nextPageError === null ? fetchNextPage : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
