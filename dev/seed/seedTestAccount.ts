import { randomInt, randomUUID } from 'node:crypto';
import type { Reading } from '../../domain/reading';
import type { InsurerRecord } from '../../domain/referral';
import type { ReferralDocument } from '../../functions/src/documents';
import type { SeedContext } from './seedContext';
import { seedReferral } from './seedReferral';
import { seedUser } from './seedUser';

interface TestReferralSeed {
  label: string;
  record: InsurerRecord;
  /** Defaults to one reading of `record`. */
  readings?: Reading[];
}

export type SeededReferral = ReferralDocument & { id: string };

/** Creates an empty account. The returned user id is also its login name. */
export async function seedTestAccount(context: SeedContext): Promise<string> {
  const uid = randomUUID();
  await seedUser(context, { uid, email: `${uid}@turnus.test` });
  return uid;
}

/** Adds a referral with a generated id and number. */
export async function seedTestReferral(
  context: SeedContext,
  ownerId: string,
  { label, record, readings }: TestReferralSeed,
): Promise<SeededReferral> {
  const id = randomUUID();
  const { status, queuePosition } = record;
  const referral = await seedReferral(context, {
    id,
    ownerId,
    label,
    record,
    referralNumber: `12-26-${randomInt(1e8, 1e9)}-3`,
    birthDate: '1954-03-14',
    readings: readings ?? [
      { readingDate: context.lastCheckDate, status, queuePosition },
    ],
  });
  return { ...referral, id };
}
