import { addMember, addReferral, joinRoom } from './support/actions';
import { setTime, setUpBackend } from './support/backend';
import { readCollection, readDocument } from './support/database';
import {
  ASSIGNED_RECORD,
  FACILITY_ID,
  QUEUED_RECORD,
  ROOM_ID,
  START_TIME,
} from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

const MEMBERS_PATH = `chatRooms/${ROOM_ID}/members`;

it('creates the room and a membership that is writable until 30 days after the stay', async () => {
  const referral = await addReferral(ASSIGNED_RECORD);

  const response = await joinRoom(referral, ' Michał  K. ');

  expect(response).toEqual({ roomId: ROOM_ID });
  expect(await readDocument(`chatRooms/${ROOM_ID}`)).toEqual({
    facilityId: FACILITY_ID,
    stayStart: '2026-04-20',
  });
  expect(await readDocument(`${MEMBERS_PATH}/${referral.ownerId}`)).toEqual({
    roomId: ROOM_ID,
    userId: referral.ownerId,
    nickname: 'Michał K.',
    normalizedNickname: 'michalk',
    joinedAt: START_TIME,
    writableUntil: '2026-06-10T22:00:00.000Z',
  });
});

it('assumes a stay of 28 days when stayEnd is null', async () => {
  const referral = await addReferral({ ...ASSIGNED_RECORD, stayEnd: null });

  await joinRoom(referral);

  expect(await readCollection(MEMBERS_PATH)).toMatchObject([
    { writableUntil: '2026-06-17T22:00:00.000Z' },
  ]);
});

it('gives another spelling of the facility the same room', async () => {
  const referral = await addReferral({
    ...ASSIGNED_RECORD,
    facilityName: 'SANATORIUM "ŁĄCZKA" SP. Z O.O.',
    facilityTown: 'BUSKO ZDRÓJ',
  });

  expect(await joinRoom(referral)).toEqual({ roomId: ROOM_ID });
});

it('gives the same name in another town its own room and nicknames', async () => {
  await addMember('Halina');
  const referral = await addReferral({
    ...ASSIGNED_RECORD,
    facilityTown: 'Ustka',
  });

  expect(await joinRoom(referral, 'Halina')).toEqual({
    roomId: 'sanatorium-laczka--ustka_2026-04-20',
  });
});

it('joins once for two matching referrals', async () => {
  const { ownerId } = await addMember('Halina');
  const secondReferral = await addReferral(ASSIGNED_RECORD, ownerId);

  await joinRoom(secondReferral, 'Zbyszek');

  expect(await readCollection(MEMBERS_PATH)).toMatchObject([
    { nickname: 'Halina' },
  ]);
});

it.each([
  ['a queued referral', QUEUED_RECORD],
  [
    'an assignment without dates',
    {
      ...ASSIGNED_RECORD,
      referralType: 'outpatient',
      stayStart: null,
      stayEnd: null,
    },
  ],
  ['a returned referral', { ...ASSIGNED_RECORD, status: 'returned' }],
])('refuses %s', async (_description, record) => {
  await expectRefusal(joinRoom(await addReferral(record)), 'notAssigned');
});

it('refuses a nickname that differs only in case, diacritics and punctuation', async () => {
  await addMember('Michał K.');

  await expectRefusal(addMember('michal_k'), 'duplicateNickname');
});

it('refuses a reserved nickname', async () => {
  await expect(addMember('N.F.Z.')).rejects.toHaveProperty(
    'details.fieldErrors',
    { nickname: 'nicknameReserved' },
  );
});

it('accepts a completed stay until the deadline', async () => {
  setTime('2026-06-10T21:59:59Z');

  await addMember();

  expect(await readCollection(MEMBERS_PATH)).toHaveLength(1);
});

it('refuses a new member at the deadline', async () => {
  setTime('2026-06-10T22:00:00Z');

  await expectRefusal(addMember(), 'roomReadOnly');
});
