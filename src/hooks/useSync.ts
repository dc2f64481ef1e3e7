import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { runBackgroundSync } from '../backgroundSync';
import { useServices } from '../contexts/ServicesContext';
import { selectIsOnline, selectUserId } from '../redux/selectors';
import { updateConnectivity } from '../redux/thunks/connectivityThunks';
import { syncInForeground } from '../redux/thunks/foregroundThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useForegroundListener } from './useForegroundListener';

const RETRY_INTERVAL_MS = 30 * 1000;

/** Syncs on launch, sign-in, reconnection and return to the foreground, after a failure, and in the background. */
export function useSync(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const isOnline = useAppSelector(selectIsOnline);
  const hasSyncFailed = useAppSelector(state => state.session.hasSyncFailed);
  const isNotificationEnabled = useAppSelector(
    state => state.settings.isNotificationEnabled,
  );

  const startSync = useCallback(() => {
    // iOS mounts the screens for a background fetch too, which must not count as a visit.
    if (userId !== null && isOnline && AppState.currentState !== 'background') {
      dispatch(syncInForeground());
    }
  }, [dispatch, userId, isOnline]);

  useEffect(
    () =>
      services.connectivity.subscribe(isConnected =>
        dispatch(updateConnectivity(isConnected)),
      ),
    [services, dispatch],
  );
  useEffect(startSync, [startSync]);
  useForegroundListener(startSync);

  useEffect(() => {
    if (hasSyncFailed) {
      const timerId = setInterval(startSync, RETRY_INTERVAL_MS);
      return () => clearInterval(timerId);
    }
  }, [hasSyncFailed, startSync]);

  useEffect(() => {
    const { backgroundFetch, crashReporter } = services;
    const request = isNotificationEnabled
      ? backgroundFetch.startFetching(() => runBackgroundSync(services))
      : backgroundFetch.stopFetching();
    request.catch(error => crashReporter.reportError(error));
  }, [services, isNotificationEnabled]);
}
