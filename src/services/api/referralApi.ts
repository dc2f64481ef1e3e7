import { collection, doc, query, where } from 'firebase/firestore';
import * as z from 'zod';
import { type Referral, referralSchema } from '../../../domain/referral';
import type { ReferralInput } from '../../../domain/referralInput';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { fetchDocuments, writeWithoutQueueing } from './firestoreAccess';

const referralResponseSchema = z.object({ referral: referralSchema });

export function fetchReferrals(
  firebase: FirebaseClients,
  userId: string,
): Promise<Referral[]> {
  return fetchDocuments(
    referralSchema,
    query(
      collection(firebase.firestore, 'referrals'),
      where('ownerId', '==', userId),
    ),
  );
}

export async function addReferral(
  firebase: FirebaseClients,
  { label, referralNumber, birthDate }: ReferralInput,
): Promise<Referral> {
  const response = await callFunction(firebase, 'addReferral', {
    label,
    referralNumber,
    birthDate,
  });
  return referralResponseSchema.parse(response).referral;
}

export async function checkReferral(
  firebase: FirebaseClients,
  referralId: string,
): Promise<Referral> {
  const response = await callFunction(firebase, 'checkReferral', {
    referralId,
  });
  return referralResponseSchema.parse(response).referral;
}

export function updateLabel(
  firebase: FirebaseClients,
  referralId: string,
  label: string,
): Promise<void> {
  return writeWithoutQueueing(firebase, async transaction => {
    transaction.update(doc(firebase.firestore, 'referrals', referralId), {
      label,
    });
  });
}

export async function deleteReferral(
  firebase: FirebaseClients,
  referralId: string,
): Promise<void> {
  await callFunction(firebase, 'deleteReferral', { referralId });
}
