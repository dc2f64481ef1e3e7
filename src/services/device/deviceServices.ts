import { systemClock } from '../../../domain/clock';
import type { AppServices } from '../AppServices';
import { backgroundFetch } from './backgroundFetch';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createImageCapture } from './imageCapture';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { toast } from './toast';

type DeviceServices = Omit<AppServices, 'firebase' | 'crashReporter'>;

/** Registers native event handlers, so an entry point calls it once, before the app renders. */
export function createDeviceServices(): DeviceServices {
  return {
    storage,
    connectivity: createConnectivity(),
    imageCapture: createImageCapture(storage),
    shareSheet,
    toast,
    notifications: createNotifications(systemClock),
    backgroundFetch,
    DatePicker,
    locale,
    splashScreen,
    clock: systemClock,
  };
}
