import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useReviewReload } from '../../hooks/useReviewQueries';
import { selectIsOnline } from '../../redux/selectors';
import { getErrorMessage } from '../../utils/errorMessage';
import { CardListSkeleton } from '../common/CardListSkeleton';
import { ErrorState } from '../common/ErrorState';
import { OfflineState } from '../common/OfflineState';

interface ReviewLoaderProps {
  error: Error | null;
  /** Undefined while the reviews load. */
  children: ReactNode;
}

/** Replaces `children` with the offline, error or loading state. */
export function ReviewLoader({
  error,
  children,
}: ReviewLoaderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const reloadReviews = useReviewReload();

  if (!isOnline) {
    return <OfflineState />;
  }
  if (error !== null) {
    return (
      <ErrorState
        title={t('reviews.loadFailed')}
        message={getErrorMessage(error, t)}
        onRetry={reloadReviews}
      />
    );
  }
  return children ?? <CardListSkeleton />;
}
