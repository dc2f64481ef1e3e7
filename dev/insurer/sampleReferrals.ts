import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { InsurerRecord } from '../../domain/referral';
import { getWarsawDate } from '../../functions/src/warsawTime';
import type { InsurerEntry } from './insurerEntry';

const SAMPLE_BIRTH_DATE: CalendarDate = '1954-03-14';

const STAY_DAY_COUNT = 21;
const today = getWarsawDate(new Date());

const REGISTERED_RECORD: InsurerRecord = {
  status: 'registered',
  queuePosition: null,
  referralType: 'inpatient',
  branchCode: '12',
  facilityName: null,
  facilityTown: null,
  stayStart: null,
  stayEnd: null,
};

function createAssignedRecord(startOffsetDays: number): InsurerRecord {
  return {
    ...REGISTERED_RECORD,
    status: 'assigned',
    facilityName: 'Sanatorium Jodła',
    facilityTown: 'Ciechocinek',
    stayStart: addDays(today, startOffsetDays),
    stayEnd: addDays(today, startOffsetDays + STAY_DAY_COUNT),
  };
}

export const QUEUED_RECORD: InsurerRecord = {
  ...REGISTERED_RECORD,
  status: 'queued',
  queuePosition: 1843,
};
export const ASSIGNED_RECORD = createAssignedRecord(31);

const SAMPLES = [
  { referralNumber: '12-26-04817-3', record: QUEUED_RECORD },
  { referralNumber: '12-26-00001-1', record: REGISTERED_RECORD },
  {
    referralNumber: '12-26-00002-2',
    record: { ...REGISTERED_RECORD, status: 'medicalReview' },
  },
  { referralNumber: '12-26-00003-3', record: ASSIGNED_RECORD },
  {
    referralNumber: '12-26-00004-4',
    record: {
      ...ASSIGNED_RECORD,
      referralType: 'outpatient',
      stayStart: null,
      stayEnd: null,
    },
  },
  {
    referralNumber: '12-26-00005-5',
    record: { ...REGISTERED_RECORD, status: 'rejected' },
  },
  {
    referralNumber: '12-26-00006-6',
    record: { ...REGISTERED_RECORD, status: 'returned' },
  },
  {
    referralNumber: '12-26-00007-7',
    record: { ...createAssignedRecord(-28), status: 'completed' },
  },
  { referralNumber: '12-26-99991-1', failure: 'notFound' },
  { referralNumber: '12-26-99992-2', failure: 'timeout' },
  { referralNumber: '12-26-99993-3', failure: 'serverError' },
  { referralNumber: '12-26-99994-4', failure: 'changedPage' },
] as const;

export const SAMPLE_REFERRALS: InsurerEntry[] = SAMPLES.map(sample => ({
  ...sample,
  birthDate: SAMPLE_BIRTH_DATE,
}));
