import { findReferralChange } from './referralChange';

const QUEUED = {
  status: 'queued',
  queuePosition: 1843,
  facilityId: null,
  facilityName: null,
  facilityTown: null,
  stayStart: null,
  stayEnd: null,
};
const ASSIGNED = {
  status: 'assigned',
  queuePosition: null,
  facilityId: 'jodla',
  facilityName: 'Jodła',
  facilityTown: 'Ciechocinek',
  stayStart: '2027-02-09',
  stayEnd: '2027-03-02',
};

it.each([
  ['an assignment', QUEUED, ASSIGNED, 'stayAssigned'],
  [
    'a new end date',
    ASSIGNED,
    { ...ASSIGNED, stayEnd: '2027-03-09' },
    'stayChanged',
  ],
  [
    'a new facility',
    ASSIGNED,
    { ...ASSIGNED, facilityId: 'sosna' },
    'stayChanged',
  ],
  ['a return to the queue', ASSIGNED, QUEUED, 'stayCancelled'],
  [
    'a completed stay',
    ASSIGNED,
    { ...ASSIGNED, status: 'completed' },
    'statusChanged',
  ],
  [
    'a move back',
    QUEUED,
    { ...QUEUED, queuePosition: 1900 },
    'positionChanged',
  ],
])('classifies %s', (_description, previous, current, expectedKind) => {
  expect(findReferralChange(previous, current).kind).toBe(expectedKind);
});

it('ignores a new spelling of the same facility', () => {
  expect(
    findReferralChange(ASSIGNED, { ...ASSIGNED, facilityName: 'JODŁA' }),
  ).toBeNull();
});

it('keeps neither the number nor the birth date', () => {
  const previous = {
    ...QUEUED,
    referralNumber: '12-26-04817-3',
    birthDate: '1954-03-14',
  };

  expect(findReferralChange(previous, ASSIGNED).previous).toEqual(QUEUED);
});
