import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { ASSIGNED_RECORD, QUEUED_RECORD } from '../insurer/sampleReferrals';
import { TEST_LOGINS } from '../testLogins';
import { createQueueHistory, createStatusHistory } from './queueHistory';
import type { ReferralSeed } from './seedReferral';

const ownerId = TEST_LOGINS.family.uid;

export function createQueuedReferral(endDate: CalendarDate): ReferralSeed {
  const queuePosition = 1800;
  const gapStart = addDays(endDate, -88);
  const gapEnd = addDays(gapStart, 13);
  const history = createQueueHistory(queuePosition, { endDate, dayCount: 152 });
  return {
    id: 'demo-queued',
    ownerId,
    label: 'Mama',
    referralNumber: '12-26-03152-7',
    birthDate: '1952-06-21',
    record: { ...QUEUED_RECORD, queuePosition },
    readings: history.filter(
      ({ readingDate }) => readingDate < gapStart || readingDate > gapEnd,
    ),
  };
}

export function createAssignedReferral(endDate: CalendarDate): ReferralSeed {
  return {
    id: 'demo-assigned',
    ownerId,
    label: 'Tata',
    referralNumber: '12-25-21406-2',
    birthDate: '1949-11-03',
    record: ASSIGNED_RECORD,
    readings: [
      ...createQueueHistory(9, {
        endDate: addDays(endDate, -5),
        dayCount: 130,
      }),
      ...createStatusHistory('assigned', { endDate, dayCount: 5 }),
    ],
  };
}

export function createMedicalReviewReferral(
  endDate: CalendarDate,
): ReferralSeed {
  return {
    id: 'demo-medical-review',
    ownerId,
    label: 'Ciocia Hela',
    referralNumber: '06-26-18930-5',
    birthDate: '1946-02-17',
    record: {
      ...QUEUED_RECORD,
      status: 'medicalReview',
      queuePosition: null,
      branchCode: '06',
    },
    readings: [
      ...createStatusHistory('registered', {
        endDate: addDays(endDate, -8),
        dayCount: 4,
      }),
      ...createStatusHistory('medicalReview', { endDate, dayCount: 8 }),
    ],
  };
}

export function createReturnedReferral(endDate: CalendarDate): ReferralSeed {
  return {
    id: 'demo-returned',
    ownerId,
    label: 'Wujek Staszek',
    referralNumber: '08-25-07764-9',
    birthDate: '1955-09-08',
    record: {
      ...QUEUED_RECORD,
      status: 'returned',
      queuePosition: null,
      branchCode: '08',
    },
    readings: [
      ...createQueueHistory(17, {
        endDate: addDays(endDate, -10),
        dayCount: 80,
      }),
      ...createStatusHistory('assigned', {
        endDate: addDays(endDate, -1),
        dayCount: 9,
      }),
      ...createStatusHistory('returned', { endDate, dayCount: 1 }),
    ],
  };
}

export function createCompletedReferral(endDate: CalendarDate): ReferralSeed {
  const stayEnd = addDays(endDate, -60);
  return {
    id: 'demo-completed',
    ownerId,
    label: 'Moje',
    referralNumber: '12-25-09281-4',
    birthDate: '1974-04-26',
    record: {
      ...ASSIGNED_RECORD,
      status: 'completed',
      facilityName: 'Sanatorium Pod Wydmą',
      facilityTown: 'Kołobrzeg',
      stayStart: addDays(stayEnd, -21),
      stayEnd,
    },
    readings: [
      ...createQueueHistory(12, {
        endDate: addDays(stayEnd, -50),
        dayCount: 21,
      }),
      ...createStatusHistory('assigned', { endDate: stayEnd, dayCount: 50 }),
      ...createStatusHistory('completed', {
        endDate: addDays(stayEnd, 1),
        dayCount: 1,
      }),
    ],
  };
}

export function createCompanionReferral(endDate: CalendarDate): ReferralSeed {
  return {
    ...createAssignedReferral(endDate),
    id: 'demo-companion-assigned',
    ownerId: TEST_LOGINS.companion.uid,
    label: 'Moje',
    referralNumber: '12-25-21377-8',
    birthDate: '1957-08-12',
  };
}
