import { createAuthPersistence } from './api/authPersistence';
import { createCrashReporter } from './api/crashApi';
import { createFirebaseClients } from './api/firebaseClients';
import type { AppServices } from './AppServices';
import { createDeviceServices } from './device/deviceServices';
import { readFirebaseOptions } from './device/firebaseOptions';

export function createProductionServices(): AppServices {
  const deviceServices = createDeviceServices();
  const firebase = createFirebaseClients(
    readFirebaseOptions(),
    createAuthPersistence(deviceServices.storage),
  );
  return {
    ...deviceServices,
    firebase,
    crashReporter: createCrashReporter(firebase),
  };
}
