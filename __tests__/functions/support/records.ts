import { randomInt } from 'node:crypto';
import { QUEUED_RECORD } from '../../../dev/insurer/sampleReferrals';

export const START_TIME = '2026-03-10T09:00:00.000Z';
export const NEXT_SCHEDULE_START = '2026-03-11T04:00:00.000Z';
export const MINUTE_MS = 60 * 1000;

export const FACILITY_ID = 'sanatorium-laczka--busko-zdroj';
export const ROOM_ID = 'sanatorium-laczka--busko-zdroj_2026-04-20';
export const REVIEW_BODY = 'Good treatments and a quiet room.';

export { QUEUED_RECORD };

export const ASSIGNED_RECORD = {
  ...QUEUED_RECORD,
  status: 'assigned',
  queuePosition: null,
  facilityName: 'Sanatorium „Łączka”',
  facilityTown: 'Busko-Zdrój',
  stayStart: '2026-04-20',
  stayEnd: '2026-05-11',
};

export function createReferralInput() {
  return {
    label: 'Aunt Halina',
    referralNumber: `12-26-${randomInt(1e11, 1e12)}-3`,
    birthDate: '1954-03-14',
  };
}
