import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUserId } from '../contexts/UserIdContext';
import { selectIsOnline } from '../redux/selectors';
import {
  fetchReviewAuthor,
  type ReviewAuthor,
} from '../services/api/reviewApi';
import { useAppSelector } from './useAppStore';

const REVIEWS_QUERY_KEY = ['reviews'];

interface ReviewQueryOptions {
  queryKey: string[];
  enabled: boolean;
  gcTime: number;
}

/** Returns the options of a query that loads when its screen opens and after each reconnection. */
export function useReviewQueryOptions(
  ...keyParts: string[]
): ReviewQueryOptions {
  const queryClient = useQueryClient();
  const isOnline = useAppSelector(selectIsOnline);

  // A request left in flight would be reused after the reconnection, and then fail.
  useEffect(() => {
    if (!isOnline) {
      queryClient.cancelQueries({ queryKey: REVIEWS_QUERY_KEY });
    }
  }, [isOnline, queryClient]);

  return {
    queryKey: [...REVIEWS_QUERY_KEY, ...keyParts],
    enabled: isOnline,
    // A cached list would show reviews hidden since, and would refetch every page that it holds.
    gcTime: 0,
  };
}

export function useReviewAuthor(): UseQueryResult<ReviewAuthor> {
  const { firebase } = useServices();
  const userId = useUserId();
  return useQuery({
    ...useReviewQueryOptions('author', userId),
    queryFn: () => fetchReviewAuthor(firebase, userId),
  });
}

/** Returns a function that reloads every review query. Call it after a failed write too: the server may have applied it. */
export function useReviewReload(): () => void {
  const queryClient = useQueryClient();
  const filters = { queryKey: REVIEWS_QUERY_KEY };
  return () => {
    const hasPendingRead = queryClient.isFetching(filters) > 0;
    const reset = queryClient.resetQueries(filters);
    // Firestore merges a read with an identical pending one, whose result may predate the write.
    if (hasPendingRead) {
      reset.then(() => queryClient.refetchQueries(filters));
    }
  };
}
