import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { BanNotice } from '../../components/reviews/BanNotice';
import { OwnReviewCard } from '../../components/reviews/OwnReviewCard';
import type { ReviewAuthor } from '../../services/api/reviewApi';

export function MyReviewList({
  ownReviews,
  isBanned,
}: ReviewAuthor): ReactNode {
  const { t } = useTranslation();
  if (ownReviews.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('reviews.emptyTitle')}
        message={t('myReviews.emptyMessage')}
      />
    );
  }
  return (
    <ScrollContent>
      {isBanned && <BanNotice />}
      {ownReviews.map(review => (
        <OwnReviewCard
          key={review.id}
          review={review}
          canEdit={!isBanned}
          heading={
            <AppText
              role="heading"
              variant="bodyStrong"
              color="primaryDark"
              numberOfLines={3}
            >
              {review.facilityName}
            </AppText>
          }
        />
      ))}
    </ScrollContent>
  );
}
