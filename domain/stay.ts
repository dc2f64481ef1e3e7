import type { Referral } from './referral';

/** True when the insurer has confirmed a stay, whether it is upcoming or over. */
export function hasStay(referral: Pick<Referral, 'status'>): boolean {
  return referral.status === 'assigned' || referral.status === 'completed';
}
