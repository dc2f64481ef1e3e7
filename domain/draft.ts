import * as z from 'zod';
import type { ReferralInput } from './referralInput';
import { getReferralNumberKey } from './referralNumber';

/** A referral that the server has not accepted yet. It exists only on the device. */
export const draftSchema = z.object({
  id: z.string(),
  label: z.string(),
  referralNumber: z.string(),
  birthDate: z.string(),
  status: z.enum(['pending', 'notFound']),
  /** Why the last submission failed; the app translates it as `errors.<reason>`. */
  failureReason: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export function createDraft(input: ReferralInput): Draft {
  return {
    ...input,
    id: getReferralNumberKey(input.referralNumber),
    status: 'pending',
    failureReason: null,
  };
}
