import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../redux/selectors';
import type { ServerObserver } from '../../services/api/chatApi';
import {
  type FailureReason,
  getFailureReason,
} from '../../services/api/failureReason';
import type { Unsubscribe } from '../../services/AppServices';

// A connected listener is briefly stale too: at its start, and when a document leaves its query.
const STALE_TIMEOUT_MS = 8 * 1000;

export interface SubscriptionStatus {
  isDisconnected: boolean;
  failureReason: FailureReason | null;
  resubscribe(): void;
}

interface Subscription<Data> {
  /** The latest data from the server, which outlasts a disconnection. Undefined until the first arrives. */
  data: Data | undefined;
  status: SubscriptionStatus;
}

/** Listens while the device is online. `subscribe` must be memoised: a new function restarts the listener. */
export function useSubscription<Data>(
  subscribe: (observer: ServerObserver<Data>) => Unsubscribe,
): Subscription<Data> {
  const isOnline = useAppSelector(selectIsOnline);
  const [data, setData] = useState<Data>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(
    null,
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    let timerId: ReturnType<typeof setTimeout>;
    function restartTimer(): void {
      clearTimeout(timerId);
      timerId = setTimeout(() => setHasTimedOut(true), STALE_TIMEOUT_MS);
    }

    setFailureReason(null);
    restartTimer();
    const unsubscribe = subscribe({
      onData(nextData) {
        clearTimeout(timerId);
        setData(nextData);
        setHasTimedOut(false);
        setFailureReason(null);
      },
      onStale: restartTimer,
      onError(error) {
        clearTimeout(timerId);
        setHasTimedOut(false);
        setFailureReason(getFailureReason(error));
      },
    });
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [subscribe, isOnline, retryCount]);

  return {
    data,
    status: {
      isDisconnected: !isOnline || hasTimedOut,
      failureReason,
      resubscribe: () => setRetryCount(count => count + 1),
    },
  };
}

export function combineStatuses(
  statuses: SubscriptionStatus[],
): SubscriptionStatus {
  const failedStatus = statuses.find(status => status.failureReason !== null);
  return {
    isDisconnected: statuses.some(status => status.isDisconnected),
    failureReason: failedStatus?.failureReason ?? null,
    resubscribe: () => statuses.forEach(status => status.resubscribe()),
  };
}
