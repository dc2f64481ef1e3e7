import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectUserId } from '../redux/selectors';
import type { AppDispatch } from '../redux/store';
import { syncDeviceCopy } from '../redux/thunks/syncThunks';
import { getFailureReason } from '../services/api/failureReason';

function createQueryClient(dispatch: AppDispatch): QueryClient {
  return new QueryClient({
    // 'always' makes an offline request fail instead of waiting to be sent later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error) {
        // The sync confirms that the account was deleted, and then the app offers to start again.
        if (getFailureReason(error) === 'accountNotFound') {
          dispatch(syncDeviceCopy());
        }
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const [queryClient] = useState(() => createQueryClient(dispatch));

  useEffect(() => {
    if (userId === null) {
      queryClient.removeQueries();
    }
  }, [userId, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
