import { randomUUID } from 'node:crypto';
import { cleanupAsync, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { getAppRuntime } from '../../src/appRuntime';
import { waitForRehydration } from '../../src/redux/rehydration';
import { createAccount } from '../../src/redux/thunks/accountThunks';
import { syncDeviceCopy } from '../../src/redux/thunks/syncThunks';
import { createFakeServices, createMemoryStorage } from './fakeServices';
import { closeFirebaseClients, openFirebaseClients } from './firebaseClients';

/** A simulated phone: the `AppServices` of a fresh install. Options: `isOnline`, `languageCode`. */
export function createDevice({
  deviceName = randomUUID(),
  storage = createMemoryStorage(),
  ...options
} = {}) {
  return {
    deviceName,
    storage,
    firebase: openFirebaseClients(deviceName, storage),
    ...createFakeServices(options),
  };
}

/** A phone on which Start has been pressed. */
export async function createSignedInDevice(options) {
  const device = createDevice(options);
  const { store, persistor } = getAppRuntime(device);
  await waitForRehydration(persistor);
  await store.dispatch(createAccount());
  return device;
}

export function getUserId(device) {
  return device.firebase.auth.currentUser.uid;
}

/** Renders the app. `screen` queries the last one rendered; the result queries this one. */
export function launchApp(device) {
  return render(<App services={device} />);
}

/** Brings the device copy up to date with the server. */
export function syncDevice(device) {
  return getAppRuntime(device).store.dispatch(syncDeviceCopy());
}

/** Kills the app, and returns the same phone with nothing left but its storage. */
export async function restartDevice(device, options) {
  await cleanupAsync();
  await getAppRuntime(device).persistor.flush();
  const storage = createMemoryStorage(device.storage.items);
  await closeFirebaseClients([device.deviceName]);
  return createDevice({ deviceName: device.deviceName, storage, ...options });
}
