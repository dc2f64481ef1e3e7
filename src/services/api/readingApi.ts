import { collection, orderBy, query, where } from 'firebase/firestore';
import * as z from 'zod';
import { readingSchema } from '../../../domain/reading';
import type { Referral } from '../../../domain/referral';
import type { FirebaseClients } from './firebaseClients';
import { fetchDocuments } from './firestoreAccess';

const storedReadingSchema = readingSchema.extend({ takenAt: z.iso.datetime() });
export type StoredReading = z.infer<typeof storedReadingSchema>;

/** Fetches the readings taken after `lastTakenAt`, or all when it is null, oldest first. */
export function fetchReadings(
  firebase: FirebaseClients,
  referral: Referral,
  lastTakenAt: string | null,
): Promise<StoredReading[]> {
  return fetchDocuments(
    storedReadingSchema,
    query(
      collection(firebase.firestore, 'readings'),
      where('ownerId', '==', referral.ownerId),
      where('referralId', '==', referral.id),
      where('takenAt', '>', new Date(lastTakenAt ?? 0)),
      orderBy('takenAt'),
    ),
  );
}
