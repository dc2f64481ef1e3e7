import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ReviewLoader } from '../../components/reviews/ReviewLoader';
import { useReviewAuthor } from '../../hooks/useReviewQueries';
import { MyReviewList } from './MyReviewList';

export function MyReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: author, error } = useReviewAuthor();
  return (
    <Screen header={<Header title={t('settings.myReviews')} />}>
      <ReviewLoader error={error}>
        {author && <MyReviewList {...author} />}
      </ReviewLoader>
    </Screen>
  );
}
