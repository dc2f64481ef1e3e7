import * as z from 'zod';
import { nicknameSchema } from './nickname';
import type { ReferralInput } from './referralInput';
import { reviewContentSchema } from './review';

export const FUNCTIONS_REGION = 'europe-central2';
const MAX_REPORT_REASON_LENGTH = 200;
export const MAX_CRASH_FIELD_LENGTHS = {
  name: 100,
  message: 1000,
  stack: 8000,
};

const refusalReasonSchema = z.enum([
  'invalidInput',
  'accountNotFound',
  'documentNotFound',
  'banned',
  'duplicateReferral',
  'referralLimitReached',
  'quotaExceeded',
  'referralNotFound',
  'insurerUnavailable',
  'sourceChanged',
  'checkRateLimited',
  'retryThrottled',
  'notAssigned',
  'duplicateNickname',
  'roomReadOnly',
  'duplicateReview',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/** The `details` of a callable's `HttpsError`. `fieldErrors` accompanies `invalidInput`. */
export const refusalDetailsSchema = z.object({
  reason: refusalReasonSchema,
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

// Excludes `/`, `.` and the `__id__` form that Firestore reserves.
const documentIdSchema = z
  .string('invalidId')
  .regex(/^[A-Za-z0-9][\w-]{0,399}$/, 'invalidId');

export const referralIdRequestSchema = z.object({
  referralId: documentIdSchema,
});

export const joinRoomRequestSchema = referralIdRequestSchema.extend({
  nickname: nicknameSchema,
});

export const createReviewRequestSchema = reviewContentSchema.extend({
  referralId: documentIdSchema,
  nickname: nicknameSchema,
});

export const updateReviewRequestSchema = reviewContentSchema.extend({
  reviewId: documentIdSchema,
});

export const deleteReviewRequestSchema = z.object({
  reviewId: documentIdSchema,
});

export const reportReasonSchema = z
  .string('reportReasonRequired')
  .trim()
  .min(1, 'reportReasonRequired')
  .max(MAX_REPORT_REASON_LENGTH, 'reportReasonTooLong');

export const reportContentRequestSchema = z.discriminatedUnion('targetType', [
  z.object({
    targetType: z.literal('message'),
    targetId: documentIdSchema,
    roomId: documentIdSchema,
    reason: reportReasonSchema,
  }),
  z.object({
    targetType: z.literal('review'),
    targetId: documentIdSchema,
    reason: reportReasonSchema,
  }),
]);

export const reportCrashRequestSchema = z.object({
  name: z.string().max(MAX_CRASH_FIELD_LENGTHS.name),
  message: z.string().max(MAX_CRASH_FIELD_LENGTHS.message),
  stack: z.string().max(MAX_CRASH_FIELD_LENGTHS.stack),
});

/** The request body of each callable function. */
export interface CallableRequests {
  createAccount: null;
  addReferral: ReferralInput;
  checkReferral: z.infer<typeof referralIdRequestSchema>;
  deleteReferral: z.infer<typeof referralIdRequestSchema>;
  joinRoom: z.infer<typeof joinRoomRequestSchema>;
  createReview: z.infer<typeof createReviewRequestSchema>;
  updateReview: z.infer<typeof updateReviewRequestSchema>;
  deleteReview: z.infer<typeof deleteReviewRequestSchema>;
  reportContent: z.infer<typeof reportContentRequestSchema>;
  reportCrash: z.infer<typeof reportCrashRequestSchema>;
  deleteAllData: null;
}
