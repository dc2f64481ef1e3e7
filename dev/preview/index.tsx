import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { systemClock } from '../../domain/clock';
import { registerApp } from '../../src/registerApp';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { createEmulatorClients } from '../emulatorClients';
import { signInWithTestLogin } from '../testLogins';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImageCapture } from './browserImageCapture';
import { browserNotifications } from './browserNotifications';
import {
  browserBackgroundFetch,
  browserConnectivity,
  browserShareSheet,
  browserToast,
  createBrowserStorage,
} from './browserServices';

async function startPreview(): Promise<void> {
  const loginName = new URLSearchParams(location.search).get('login');
  // Each login has its own storage, so that two tabs behave as two phones.
  const deviceName = loginName ?? 'default';
  const firebase = createEmulatorClients(browserLocalPersistence, deviceName);
  // Once per tab, so that a reload starts from the stored sign-in as a phone does.
  if (loginName !== null && sessionStorage.getItem(loginName) === null) {
    await signInWithTestLogin(firebase.auth, loginName);
    sessionStorage.setItem(loginName, 'signedIn');
  }

  registerApp({
    firebase,
    crashReporter: consoleCrashReporter,
    storage: createBrowserStorage(`${deviceName}:`),
    connectivity: browserConnectivity,
    imageCapture: browserImageCapture,
    shareSheet: browserShareSheet,
    toast: browserToast,
    notifications: browserNotifications,
    backgroundFetch: browserBackgroundFetch,
    DatePicker: BrowserDatePicker,
    locale: {
      getLanguageCode: () => new Intl.Locale(navigator.language).language,
    },
    splashScreen: { hide: async () => {} },
    clock: systemClock,
  });
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
