import { DEV_URLS } from '../addresses';
import type { InsurerEntry } from './insurerEntry';

/** Sets what the local stack's fake insurer answers for `entry.referralNumber`. */
export async function putInsurerReferral(entry: InsurerEntry): Promise<void> {
  const response = await fetch(`${DEV_URLS.insurerControl}/referrals`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(entry),
  });
  if (!response.ok) {
    throw new Error(
      `PUT /referrals failed with status=${response.status}: ${await response.text()}`,
    );
  }
}
