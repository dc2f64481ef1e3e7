import {
  addMember,
  addReferral,
  createReview,
  deleteReferral,
  recheckReferral,
  seedMessage,
} from './support/actions';
import { setUpBackend } from './support/backend';
import { readCollection, readDocument } from './support/database';
import {
  ASSIGNED_RECORD,
  FACILITY_ID,
  QUEUED_RECORD,
  ROOM_ID,
} from './support/records';

setUpBackend();

const MEMBERS_PATH = `chatRooms/${ROOM_ID}/members`;

it('stores the facility and grants review access when a check finds an assignment', async () => {
  await recheckReferral(await addReferral(), ASSIGNED_RECORD);

  expect(await readCollection('users')).toMatchObject([
    { facilityIds: [FACILITY_ID] },
  ]);
  expect(await readDocument(`facilities/${FACILITY_ID}`)).toEqual({
    name: 'Sanatorium „Łączka”',
    town: 'Busko-Zdrój',
  });
});

it('lists each facility of the added referrals once', async () => {
  const { ownerId } = await addReferral(ASSIGNED_RECORD);
  await addReferral(ASSIGNED_RECORD, ownerId);

  await addReferral({ ...ASSIGNED_RECORD, facilityName: 'Mewa' }, ownerId);

  expect(await readCollection('users')).toMatchObject([
    { facilityIds: ['mewa--busko-zdroj', FACILITY_ID] },
  ]);
});

it.each([
  [
    'the facility changes',
    { ...ASSIGNED_RECORD, facilityName: 'Mewa' },
    ['mewa--busko-zdroj'],
  ],
  [
    'stayStart changes',
    { ...ASSIGNED_RECORD, stayStart: '2026-04-21' },
    [FACILITY_ID],
  ],
  [
    'the referral is returned',
    { ...ASSIGNED_RECORD, status: 'returned' },
    [FACILITY_ID],
  ],
  ['the referral is queued again', QUEUED_RECORD, []],
])('ends the membership when %s', async (_description, record, facilityIds) => {
  const referral = await addMember();

  await recheckReferral(referral, record);

  expect(await readCollection(MEMBERS_PATH)).toEqual([]);
  expect(await readCollection('users')).toMatchObject([{ facilityIds }]);
});

describe('a completed result', () => {
  const COMPLETED_RECORD = {
    ...QUEUED_RECORD,
    status: 'completed',
    queuePosition: null,
  };

  it.each([null, 'Sanatorium „Łączka”'])(
    'with only facilityName=%s keeps the stay and the access',
    async facilityName => {
      const referral = await addMember();

      await recheckReferral(referral, { ...COMPLETED_RECORD, facilityName });

      expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
        ...ASSIGNED_RECORD,
        status: 'completed',
      });
      expect(await readCollection(MEMBERS_PATH)).toHaveLength(1);
      await expect(createReview(referral)).resolves.toEqual(expect.any(String));
    },
  );

  it('with another facility inherits nothing from the previous stay', async () => {
    const referral = await addMember();

    await recheckReferral(referral, {
      ...COMPLETED_RECORD,
      facilityName: 'Mewa',
    });

    expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
      facilityId: 'mewa',
      stayStart: null,
      stayEnd: null,
    });
  });
});

it('moves writableUntil when stayEnd changes', async () => {
  const referral = await addMember();

  await recheckReferral(referral, {
    ...ASSIGNED_RECORD,
    stayEnd: '2026-05-12',
  });

  expect(await readCollection(MEMBERS_PATH)).toMatchObject([
    { writableUntil: '2026-06-11T22:00:00.000Z' },
  ]);
});

it('ends access when the referral is deleted', async () => {
  const referral = await addMember();

  await deleteReferral(referral);

  expect(await readCollection(MEMBERS_PATH)).toEqual([]);
  expect(await readCollection('users')).toMatchObject([{ facilityIds: [] }]);
});

it('keeps messages and reviews when the referral is deleted', async () => {
  const referral = await addMember();
  const message = await seedMessage(referral.ownerId);
  await createReview(referral);

  await deleteReferral(referral);

  expect(await readDocument(message.path)).toBeDefined();
  expect(await readCollection('reviews')).toHaveLength(1);
});

describe('two referrals for one room', () => {
  async function addSecondReferral() {
    const { ownerId } = await addMember();
    return addReferral({ ...ASSIGNED_RECORD, stayEnd: '2026-05-18' }, ownerId);
  }

  it('give the later deadline', async () => {
    await addSecondReferral();

    expect(await readCollection(MEMBERS_PATH)).toMatchObject([
      { writableUntil: '2026-06-17T22:00:00.000Z' },
    ]);
  });

  it('keep the membership when one is deleted', async () => {
    await deleteReferral(await addSecondReferral());

    expect(await readCollection(MEMBERS_PATH)).toMatchObject([
      { writableUntil: '2026-06-10T22:00:00.000Z' },
    ]);
    expect(await readCollection('users')).toMatchObject([
      { facilityIds: [FACILITY_ID] },
    ]);
  });
});
