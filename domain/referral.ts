import * as z from 'zod';
import { calendarDateSchema } from './calendarDate';

export const insurerStatusSchema = z.enum([
  'registered',
  'medicalReview',
  'queued',
  'assigned',
  'rejected',
  'returned',
  'completed',
]);
export type InsurerStatus = z.infer<typeof insurerStatusSchema>;

/** `pending` and `notFound` occur only in drafts, which exist only on the device. */
export type ReferralStatus = InsurerStatus | 'pending' | 'notFound';

/** The result of one lookup on the insurer's page. */
export const insurerRecordSchema = z.object({
  status: insurerStatusSchema,
  queuePosition: z.int().nonnegative().nullable(),
  referralType: z.enum(['inpatient', 'outpatient']).nullable(),
  branchCode: z.string().nullable(),
  facilityName: z.string().nullable(),
  facilityTown: z.string().nullable(),
  stayStart: calendarDateSchema.nullable(),
  stayEnd: calendarDateSchema.nullable(),
});
export type InsurerRecord = z.infer<typeof insurerRecordSchema>;

const checkErrorSchema = z.enum([
  'source changed',
  'not responding',
  'not found',
]);
export type CheckError = z.infer<typeof checkErrorSchema>;

/** A stored referral as callables return it and as the device keeps it. */
export const referralSchema = insurerRecordSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  label: z.string(),
  referralNumber: z.string(),
  birthDate: calendarDateSchema,
  facilityId: z.string().nullable(),
  lastCheckedAt: z.iso.datetime().nullable(),
  lastError: checkErrorSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type Referral = z.infer<typeof referralSchema>;
