import type { CrashReporter } from './AppServices';

/** Reports uncaught errors, then passes them to React Native's own handler. */
export function installGlobalErrorHandler(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // The default handler terminates the app on a fatal error, so the report goes first.
    await crashReporter.reportError(error);
    defaultHandler(error, isFatal);
  });
}
