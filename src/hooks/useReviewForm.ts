import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { reviewContentSchema } from '../../domain/review';
import { useServices } from '../contexts/ServicesContext';
import { useReviewReload } from './useReviewQueries';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';

export type ReviewContent = z.infer<typeof reviewContentSchema>;

interface ReviewFormOptions<Values> {
  schema: z.ZodType<Values>;
  initialValues: Values;
  saveReview(values: Values): Promise<void>;
}

/** A form that saves a review, reloads the review lists and returns to the previous screen. */
export function useReviewForm<Values extends ReviewContent>({
  schema,
  initialValues,
  saveReview,
}: ReviewFormOptions<Values>): SchemaForm<Values> {
  const { t } = useTranslation();
  const { toast } = useServices();
  const navigation = useNavigation();
  const reloadReviews = useReviewReload();
  return useSchemaForm({
    schema,
    initialValues,
    onSubmit: values => saveReview(values).finally(reloadReviews),
    onSuccess() {
      toast.showMessage(t('reviewForm.saved'));
      navigation.goBack();
    },
  });
}
