import { runBackgroundSync } from './backgroundSync';
import { registerApp } from './registerApp';
import type { AppServices } from './services/AppServices';
import { registerHeadlessTask } from './services/device/backgroundFetch';
import { installGlobalErrorHandler } from './services/globalErrorHandler';

export function startPhoneApp(services: AppServices): void {
  installGlobalErrorHandler(services.crashReporter);
  registerHeadlessTask(() => runBackgroundSync(services));
  registerApp(services);
}
