import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Review } from '../../../domain/review';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { ModerationSheet } from '../../components/community/ModerationSheet';
import { OwnReviewCard } from '../../components/reviews/OwnReviewCard';
import { ReviewBody } from '../../components/reviews/ReviewBody';
import { useOverlay } from '../../contexts/OverlayContext';
import { useUserId } from '../../contexts/UserIdContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectReferrals } from '../../redux/selectors';

interface OwnReviewChipProps {
  referralId: string;
}

/** Names the referral when the user follows several, as a couple does. */
function OwnReviewChip({ referralId }: OwnReviewChipProps): ReactNode {
  const { t } = useTranslation();
  const referrals = useAppSelector(selectReferrals);
  const referral = referrals.find(({ id }) => id === referralId);
  const label =
    referral !== undefined && referrals.length > 1
      ? t('reviews.ownWithLabel', { label: referral.label })
      : t('reviews.own');
  return <Chip tone="brand" icon={UserRound} label={label} />;
}

interface ReviewCardProps {
  review: Review;
  isBanned: boolean;
}

export function ReviewCard({ review, isBanned }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const userId = useUserId();

  if (review.userId === userId) {
    return (
      <OwnReviewCard
        review={review}
        heading={<OwnReviewChip referralId={review.referralId} />}
        canEdit={!isBanned}
      />
    );
  }

  const menuButton = (
    <IconButton
      icon={EllipsisVertical}
      label={t('reviews.menuLabel', { nickname: review.nickname })}
      onPress={() =>
        openOverlay(
          <ModerationSheet
            target={{ targetType: 'review', targetId: review.id }}
            author={review}
          />,
        )
      }
    />
  );
  return (
    <Card>
      <ReviewBody review={review} accessory={menuButton} />
    </Card>
  );
}
