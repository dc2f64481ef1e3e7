import { randomInt, randomUUID } from 'node:crypto';
import { putInsurerReferral } from '../../dev/insurer/controlClient';
import { QUEUED_RECORD } from '../../dev/insurer/sampleReferrals';
import { addDays, DAY_MS } from '../../domain/calendarDate';
import { addReferral, checkReferral } from '../../src/services/api/referralApi';
import { toLocalDate } from '../../src/utils/localDate';
import { findDocuments, updateDocument, writeDocument } from './serverData';

export const BIRTH_DATE = '1954-03-14';

export { QUEUED_RECORD };
export const MOVED_RECORD = { ...QUEUED_RECORD, queuePosition: 1800 };

/** The device's date, `dayCount` days from today. */
export function getRelativeDate(dayCount) {
  return addDays(toLocalDate(new Date()), dayCount);
}

/** Each record names a new facility, so that its room and reviews belong to one test. */
export function createAssignedRecord(fields = {}) {
  return {
    ...QUEUED_RECORD,
    status: 'assigned',
    queuePosition: null,
    facilityName: `Sanatorium ${randomUUID().slice(0, 8)}`,
    facilityTown: 'Ciechocinek',
    stayStart: getRelativeDate(31),
    stayEnd: getRelativeDate(52),
    ...fields,
  };
}

/** Gives a new number a `{record}` or a `{failure}` at the fake insurer, and returns the number. */
export async function registerAtInsurer(response = { record: QUEUED_RECORD }) {
  const referralNumber = `12-26-${randomInt(1e9, 1e10)}-3`;
  await setInsurerResponse({ referralNumber }, response);
  return referralNumber;
}

export function setInsurerResponse({ referralNumber }, response) {
  return putInsurerReferral({
    referralNumber,
    birthDate: BIRTH_DATE,
    ...response,
  });
}

/** Adds a referral on the server. The device learns of it at its next sync. */
export async function seedReferral(
  device,
  { label = 'Mum', record = QUEUED_RECORD } = {},
) {
  const referralNumber = await registerAtInsurer({ record });
  return addReferral(device.firebase, {
    label,
    referralNumber,
    birthDate: BIRTH_DATE,
  });
}

/** Adds readings before the referral's first. Each is `{daysAgo, queuePosition}`. */
export async function seedEarlierReadings(referral, readings) {
  const [firstReading] = await findDocuments(
    'readings',
    'referralId',
    referral.id,
  );
  await Promise.all(
    readings.map(({ daysAgo, queuePosition }) =>
      writeDocument(`readings/${randomUUID()}`, {
        referralId: referral.id,
        ownerId: referral.ownerId,
        takenAt: new Date(firstReading.takenAt.toMillis() - daysAgo * DAY_MS),
        readingDate: addDays(firstReading.readingDate, -daysAgo),
        status: 'queued',
        queuePosition,
      }),
    ),
  );
}

export function backdateLastCheck(referral, minutesAgo) {
  const checkedAt = new Date(Date.now() - minutesAgo * 60 * 1000);
  return updateDocument(`referrals/${referral.id}`, {
    lastCheckedAt: checkedAt,
    lastAttemptAt: checkedAt,
  });
}

/** Stores `record` on the server without updating the device copy, as the daily check does. */
export async function runServerCheck(device, referral, record) {
  await setInsurerResponse(referral, { record });
  await backdateLastCheck(referral, 60);
  return checkReferral(device.firebase, referral.id);
}
