import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import { canWriteReview } from '../../../domain/review';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ReviewLoader } from '../../components/reviews/ReviewLoader';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../redux/selectors';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { ReviewList } from './ReviewList';
import { useFacilityReviews } from './useFacilityReviews';

interface FacilityReviewsScreenProps {
  referral: Referral;
  facilityId: string;
}

function FacilityReviewsScreen({
  referral,
  facilityId,
}: FacilityReviewsScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { data, error } = useFacilityReviews(facilityId);
  const canWrite =
    isOnline &&
    canWriteReview(referral) &&
    data !== undefined &&
    !data.isBanned &&
    !data.reviews.some(review => review.referralId === referral.id);

  const header = (
    <Header
      title={t('reviews.title')}
      subtitle={referral.facilityName ?? undefined}
    />
  );
  const footer = canWrite && (
    <Button
      icon={Pencil}
      label={t('reviews.write')}
      onPress={() =>
        navigation.navigate('WriteReview', { referralId: referral.id })
      }
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ReviewLoader error={error}>
        {data && <ReviewList {...data} />}
      </ReviewLoader>
    </Screen>
  );
}

export function ReviewsScreen({ referral }: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  // A sync can cancel the stay while this screen is open.
  if (referral.facilityId === null) {
    return (
      <Screen header={<Header title={t('reviews.title')} />}>
        <EmptyState
          icon={StarOff}
          title={t('reviews.noFacilityTitle')}
          message={t('reviews.noFacilityMessage')}
        />
      </Screen>
    );
  }
  return (
    <FacilityReviewsScreen
      referral={referral}
      facilityId={referral.facilityId}
    />
  );
}
