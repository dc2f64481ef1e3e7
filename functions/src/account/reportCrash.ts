import { reportCrashRequestSchema } from '../../../domain/callableApi';
import type { Dependencies } from '../dependencies';
import { redactNumbers } from '../redaction';
import { parseRequest } from '../refusals';

/** Needs no user document, since the app can crash before `createAccount` or during a deletion. */
export function reportCrash(
  { logger }: Dependencies,
  _userId: string,
  data: unknown,
): void {
  const { name, message, stack } = parseRequest(reportCrashRequestSchema, data);
  logger.error('App crash reported', {
    crash: {
      name: redactNumbers(name),
      message: redactNumbers(message),
      stack: redactNumbers(stack),
    },
  });
}
