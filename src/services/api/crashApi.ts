import {
  type CallableRequests,
  MAX_CRASH_FIELD_LENGTHS,
} from '../../../domain/callableApi';
import type { CrashReporter } from '../AppServices';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { rejectOnTimeout } from './timeout';

// Short, because a fatal error waits for its report before the app closes.
const REPORT_TIMEOUT_MS = 3 * 1000;

function createCrashReport(
  thrownValue: unknown,
): CallableRequests['reportCrash'] {
  const error =
    thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  return {
    name: error.name.slice(0, MAX_CRASH_FIELD_LENGTHS.name),
    message: error.message.slice(0, MAX_CRASH_FIELD_LENGTHS.message),
    stack: (error.stack ?? '').slice(0, MAX_CRASH_FIELD_LENGTHS.stack),
  };
}

export function createCrashReporter(firebase: FirebaseClients): CrashReporter {
  return {
    async reportError(error) {
      try {
        await rejectOnTimeout(
          callFunction(firebase, 'reportCrash', createCrashReport(error)),
          REPORT_TIMEOUT_MS,
        );
      } catch {
        // Reporting this failure would recurse.
      }
    },
  };
}
