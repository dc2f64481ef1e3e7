import type { Referral } from './referral';

/** True until the insurer assigns a stay or closes the referral. */
export function isWaiting(referral: Pick<Referral, 'status'>): boolean {
  return ['registered', 'medicalReview', 'queued'].includes(referral.status);
}

/** Returns the position to display: null unless the referral is waiting with a positive position. */
export function getActivePosition(
  referral: Pick<Referral, 'status' | 'queuePosition'>,
): number | null {
  const { queuePosition } = referral;
  return isWaiting(referral) && queuePosition !== 0 ? queuePosition : null;
}
