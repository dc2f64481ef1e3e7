import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewContentSchema } from '../../../domain/review';
import { FormScreen } from '../../components/common/FormScreen';
import { ReviewFields } from '../../components/reviews/ReviewFields';
import { useServices } from '../../contexts/ServicesContext';
import { useReviewForm } from '../../hooks/useReviewForm';
import type { ScreenProps } from '../../routes/routes';
import { updateReview } from '../../services/api/reviewApi';

export function EditReviewScreen({
  route,
}: ScreenProps<'EditReview'>): ReactNode {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { id: reviewId, rating, body, facilityName } = route.params.review;
  const form = useReviewForm({
    schema: reviewContentSchema,
    initialValues: { rating, body },
    saveReview: values => updateReview(firebase, { ...values, reviewId }),
  });

  return (
    <FormScreen
      form={form}
      title={t('reviewForm.editTitle')}
      subtitle={facilityName}
      submitLabel={t('common.save')}
    >
      <ReviewFields form={form} />
    </FormScreen>
  );
}
