import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Review } from '../../../domain/review';
import { useServices } from '../../contexts/ServicesContext';
import { useUserId } from '../../contexts/UserIdContext';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  useReviewAuthor,
  useReviewQueryOptions,
} from '../../hooks/useReviewQueries';
import { selectBlockedUserIds } from '../../redux/selectors';
import {
  fetchRatingSummary,
  fetchReviewPage,
  type RatingSummary,
  type ReviewCursor,
} from '../../services/api/reviewApi';

export interface FacilityReviews {
  summary: RatingSummary;
  /** The user's own reviews first, then the loaded pages without blocked authors. */
  reviews: Review[];
  isBanned: boolean;
  hasBlockedReviews: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  nextPageError: Error | null;
  fetchNextPage(): void;
}

interface FacilityReviewsResult {
  data?: FacilityReviews;
  error: Error | null;
}

export function useFacilityReviews(facilityId: string): FacilityReviewsResult {
  const { firebase } = useServices();
  const userId = useUserId();
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const { data: author, error: authorError } = useReviewAuthor();
  const { data: summary, error: summaryError } = useQuery({
    ...useReviewQueryOptions('summary', facilityId),
    queryFn: () => fetchRatingSummary(firebase, facilityId),
  });
  const pagesQuery = useInfiniteQuery({
    ...useReviewQueryOptions('pages', facilityId),
    queryFn: ({ pageParam }: { pageParam: ReviewCursor }) =>
      fetchReviewPage(firebase, facilityId, pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  });

  const pages = pagesQuery.data?.pages;
  const firstPageError = pagesQuery.isFetchNextPageError
    ? null
    : pagesQuery.error;
  const error = authorError ?? summaryError ?? firstPageError;
  if (error || !author || !summary || !pages) {
    return { error };
  }

  const ownReviews = author.ownReviews.filter(
    review => review.facilityId === facilityId,
  );
  const otherReviews = pages
    .flatMap(page => page.reviews)
    .filter(review => review.userId !== userId);
  const unblockedReviews = otherReviews.filter(
    review => !blockedUserIds.has(review.userId),
  );
  return {
    error: null,
    data: {
      summary,
      reviews: [...ownReviews, ...unblockedReviews],
      isBanned: author.isBanned,
      hasBlockedReviews: unblockedReviews.length < otherReviews.length,
      hasNextPage: pagesQuery.hasNextPage,
      isFetchingNextPage: pagesQuery.isFetchingNextPage,
      nextPageError: pagesQuery.error,
      fetchNextPage: () => pagesQuery.fetchNextPage({ cancelRefetch: false }),
    },
  };
}
