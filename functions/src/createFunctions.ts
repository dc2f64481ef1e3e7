import { onDocumentUpdated } from 'firebase-functions/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import {
  FUNCTIONS_REGION,
  type CallableRequests,
} from '../../domain/callableApi';
import { createAccount } from './account/createAccount';
import { deleteAllData } from './account/deleteAllData';
import { reportCrash } from './account/reportCrash';
import { joinRoom } from './chat/joinRoom';
import type { Dependencies } from './dependencies';
import { syncMessageBody } from './moderation/hiddenMessages';
import { reportContent } from './moderation/reportContent';
import { addReferral } from './referrals/addReferral';
import { checkReferral } from './referrals/checkReferral';
import { CHECK_SCHEDULE } from './referrals/checkSchedule';
import { deleteReferral } from './referrals/deleteReferral';
import { RefusalError } from './refusals';
import { createReview } from './reviews/createReview';
import { deleteReview } from './reviews/deleteReview';
import { updateReview } from './reviews/updateReview';
import {
  checkDueReferrals,
  type ScheduledRunOptions,
} from './scheduled/checkDueReferrals';
import { WARSAW_TIME_ZONE } from './warsawTime';

const CALLABLE_TIMEOUT_SECONDS = 60;
const SCHEDULED_TIMEOUT_SECONDS = 1800;
const DELETION_OPTIONS = { timeoutSeconds: 540 };
// Simultaneous lookups each hold a parsed page, which can exceed the default 256 MiB.
const LOOKUP_OPTIONS = { memory: '512MiB' } as const;
const MESSAGE_PATH = 'chatRooms/{roomId}/messages/{messageId}';

type Callable = CallableFunction<unknown, Promise<object | null>>;
type CallableHandler = (
  dependencies: Dependencies,
  userId: string,
  data: unknown,
) => Promise<object | void> | void;

interface CloudFunctions extends Record<keyof CallableRequests, Callable> {
  checkDueReferrals: ScheduleFunction;
  redactHiddenMessage: ReturnType<
    typeof onDocumentUpdated<typeof MESSAGE_PATH>
  >;
}

export function createFunctions(
  dependencies: Dependencies,
  scheduledRunOptions: Partial<ScheduledRunOptions> = {},
): CloudFunctions {
  function createCallable(
    handler: CallableHandler,
    options: CallableOptions<unknown> = {},
  ): Callable {
    return onCall(
      {
        region: FUNCTIONS_REGION,
        timeoutSeconds: CALLABLE_TIMEOUT_SECONDS,
        ...options,
      },
      async ({ auth, data }) => {
        if (auth === undefined) {
          throw new RefusalError('accountNotFound');
        }
        return (await handler(dependencies, auth.uid, data)) ?? null;
      },
    );
  }

  return {
    createAccount: createCallable(createAccount),
    addReferral: createCallable(addReferral, LOOKUP_OPTIONS),
    checkReferral: createCallable(checkReferral, LOOKUP_OPTIONS),
    deleteReferral: createCallable(deleteReferral, DELETION_OPTIONS),
    joinRoom: createCallable(joinRoom),
    createReview: createCallable(createReview),
    updateReview: createCallable(updateReview),
    deleteReview: createCallable(deleteReview),
    reportContent: createCallable(reportContent),
    reportCrash: createCallable(reportCrash),
    deleteAllData: createCallable(deleteAllData, DELETION_OPTIONS),
    checkDueReferrals: onSchedule(
      {
        region: FUNCTIONS_REGION,
        schedule: CHECK_SCHEDULE,
        timeZone: WARSAW_TIME_ZONE,
        timeoutSeconds: SCHEDULED_TIMEOUT_SECONDS,
        ...LOOKUP_OPTIONS,
      },
      () => checkDueReferrals(dependencies, scheduledRunOptions),
    ),
    redactHiddenMessage: onDocumentUpdated<typeof MESSAGE_PATH>(
      { region: FUNCTIONS_REGION, document: MESSAGE_PATH, retry: true },
      ({ params }) =>
        syncMessageBody(
          dependencies.firestore,
          params.roomId,
          params.messageId,
        ),
    ),
  };
}
