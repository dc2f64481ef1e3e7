import { getAppRuntime } from './appRuntime';
import { waitForRehydration } from './redux/rehydration';
import { updateConnectivity } from './redux/thunks/connectivityThunks';
import { syncDeviceCopy } from './redux/thunks/syncThunks';
import type { AppServices } from './services/AppServices';

/** The OS background task. It also runs when no screen is mounted. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  const { store, persistor } = getAppRuntime(services);
  await waitForRehydration(persistor);
  // The OS runs this task only with a network, and a suspended app misses connectivity events.
  await store.dispatch(updateConnectivity(true));
  await store.dispatch(syncDeviceCopy());
  await persistor.flush();
}
