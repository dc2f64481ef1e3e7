import * as z from 'zod';
import { type Referral, referralSchema } from './referral';
import { getActivePosition } from './waiting';

export const referralChangeSchema = z.object({
  kind: z.enum([
    'stayAssigned',
    'stayChanged',
    'stayCancelled',
    'statusChanged',
    'positionChanged',
  ]),
  previous: referralSchema.pick({
    status: true,
    queuePosition: true,
    facilityId: true,
    facilityName: true,
    facilityTown: true,
    stayStart: true,
    stayEnd: true,
  }),
});
export type ReferralChange = z.infer<typeof referralChangeSchema>;

function findChangeKind(
  previous: Referral,
  current: Referral,
): ReferralChange['kind'] | null {
  if (previous.status !== current.status) {
    if (current.status === 'assigned') {
      return 'stayAssigned';
    }
    const isCancelled =
      previous.status === 'assigned' && current.status !== 'completed';
    return isCancelled ? 'stayCancelled' : 'statusChanged';
  }
  const isSameStay =
    previous.facilityId === current.facilityId &&
    previous.stayStart === current.stayStart &&
    previous.stayEnd === current.stayEnd;
  if (current.status === 'assigned' && !isSameStay) {
    return 'stayChanged';
  }
  const queuePosition = getActivePosition(current);
  if (queuePosition !== null && queuePosition !== previous.queuePosition) {
    return 'positionChanged';
  }
  return null;
}

/** Returns the most important difference between two versions of a referral, or null when there is none. */
export function findReferralChange(
  previous: Referral,
  current: Referral,
): ReferralChange | null {
  const kind = findChangeKind(previous, current);
  // Parsing drops the number, the birth date and the other fields that the schema does not pick.
  return kind === null ? null : referralChangeSchema.parse({ kind, previous });
}
