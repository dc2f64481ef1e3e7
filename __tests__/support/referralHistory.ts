import { randomUUID } from 'node:crypto';
import { createReadings } from './readingFixtures';
import { QUEUED_RECORD, seedReferral } from './referralData';
import { findDocuments, writeDocument } from './serverData';
import { createSignedInDevice, launchApp, syncDevice } from './testDevice';
import { openReferral } from './userActions';

/** Opens the detail screen of a referral whose whole history is `entries`, as `createReadings` takes them. */
export async function openReferralWithHistory(entries) {
  const readings = createReadings(...entries);
  const { status, queuePosition } = readings.at(-1);
  const device = await createSignedInDevice();
  const referral = await seedReferral(device, {
    record: { ...QUEUED_RECORD, status, queuePosition },
  });
  const [storedReading] = await findDocuments(
    'readings',
    'referralId',
    referral.id,
  );
  await Promise.all(
    readings.map((reading, index) =>
      writeDocument(
        `readings/${index === 0 ? storedReading.id : randomUUID()}`,
        {
          ...reading,
          referralId: referral.id,
          ownerId: referral.ownerId,
          takenAt: new Date(Date.parse(reading.readingDate) + index),
        },
      ),
    ),
  );
  await syncDevice(device);
  launchApp(device);
  await openReferral();
  return device;
}
