import { DevSettings } from 'react-native';
import { createAuthPersistence } from '../src/services/api/authPersistence';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { startPhoneApp } from '../src/startPhoneApp';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createEmulatorClients } from './emulatorClients';
import { signInWithTestLogin, TEST_LOGINS } from './testLogins';

const deviceServices = createDeviceServices();
const firebase = createEmulatorClients(
  createAuthPersistence(deviceServices.storage),
);

for (const loginName of Object.keys(TEST_LOGINS)) {
  DevSettings.addMenuItem(`Sign in as ${loginName}`, async () => {
    await signInWithTestLogin(firebase.auth, loginName);
    DevSettings.reload();
  });
}

startPhoneApp({
  ...deviceServices,
  firebase,
  crashReporter: consoleCrashReporter,
});
