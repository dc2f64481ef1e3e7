import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createReviewRequestSchema } from '../../../domain/callableApi';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { NicknameField } from '../../components/community/NicknameField';
import { ReviewFields } from '../../components/reviews/ReviewFields';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useReviewForm } from '../../hooks/useReviewForm';
import { selectNickname } from '../../redux/selectors';
import { setNicknameIfEmpty } from '../../redux/slices/settingsSlice';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { createReview } from '../../services/api/reviewApi';

const reviewFormSchema = createReviewRequestSchema.omit({ referralId: true });

export function WriteReviewScreen({
  referral,
}: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const nickname = useAppSelector(selectNickname);
  const form = useReviewForm({
    schema: reviewFormSchema,
    initialValues: { rating: 0, body: '', nickname },
    async saveReview(values) {
      await createReview(firebase, { ...values, referralId: referral.id });
      dispatch(setNicknameIfEmpty(values.nickname));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('reviews.write')}
      subtitle={referral.facilityName ?? undefined}
      submitLabel={t('common.save')}
    >
      <ReviewFields form={form} />
      <Card>
        <NicknameField
          value={form.values.nickname}
          errorMessage={form.getErrorMessage('nickname')}
          onChangeText={text => form.setValue('nickname', text)}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('reviewForm.visibilityNote')}
        </AppText>
      </Card>
    </FormScreen>
  );
}
