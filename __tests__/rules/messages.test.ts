import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  MAX_MESSAGE_LENGTH,
  MESSAGE_DELETE_WINDOW_MS,
} from '../../domain/chat';
import {
  BLANK_TEXTS,
  createTimestamp,
  INACTIVE_ACCOUNTS,
  type Member,
  seedMember,
  seedMessage,
  seedRoom,
  seedRoomWithMember,
  seedUser,
} from './support/fixtures';
import { sendMessage } from './support/messageWrites';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-messages');

function getMessages({ userId, roomId }: Member) {
  const firestore = getFirestoreForUser(userId);
  return collection(firestore, `chatRooms/${roomId}/messages`);
}

function queryNewestMessages(member: Member) {
  const readableFilter = or(
    where('hidden', '==', false),
    where('body', '==', ''),
  );
  return getDocs(
    query(
      getMessages(member),
      readableFilter,
      orderBy('createdAt', 'desc'),
      limit(50),
    ),
  );
}

async function seedMessageRef(caller: Member, overrides?: DocumentData) {
  const messagePath = await seedMessage(caller, overrides);
  return doc(getFirestoreForUser(caller.userId), messagePath);
}

async function seedNonMember() {
  return { ...(await seedMember()), roomId: await seedRoom() };
}

async function seedExpiredMember() {
  const userId = await seedUser();
  const roomId = await seedRoomWithMember(userId, createTimestamp(-1000));
  return { userId, roomId };
}

describe('reading messages', () => {
  it('gives a member visible and redacted messages, but no hidden body', async () => {
    const member = await seedMember();
    await seedMessage(member, { createdAt: createTimestamp(-1000) });
    await seedMessage(member, { hidden: true, body: '' });
    await seedMessage(member, { hidden: true, body: 'Reklama' });

    const { docs } = await queryNewestMessages(member);

    const bodies = docs.map(message => message.get('body'));
    expect(bodies).toEqual(['', 'Dzień dobry']);
  });

  it('allows a banned member', async () => {
    const member = await seedMember({ banned: true });

    await assertSucceeds(queryNewestMessages(member));
  });

  it('allows a member after writableUntil', async () => {
    await assertSucceeds(queryNewestMessages(await seedExpiredMember()));
  });

  it('allows a member to get a message', async () => {
    await assertSucceeds(getDoc(await seedMessageRef(await seedMember())));
  });

  it('allows a member to get an id that does not exist', async () => {
    await assertSucceeds(getDoc(doc(getMessages(await seedMember()))));
  });

  it('denies a hidden body, even to its author', async () => {
    const member = await seedMember();

    await assertFails(getDoc(await seedMessageRef(member, { hidden: true })));
  });

  it('denies a query that could return a hidden body', async () => {
    await assertFails(getDocs(getMessages(await seedMember())));
  });

  it('denies a query by a non-member', async () => {
    await assertFails(queryNewestMessages(await seedNonMember()));
  });

  it('denies a get by a non-member', async () => {
    await assertFails(getDoc(await seedMessageRef(await seedNonMember())));
  });

  it('denies a non-member an id that does not exist', async () => {
    await assertFails(getDoc(doc(getMessages(await seedNonMember()))));
  });

  it('denies a signed-out client', async () => {
    const messagePath = await seedMessage(await seedMember());

    await assertFails(getDoc(doc(getSignedOutFirestore(), messagePath)));
  });

  it('denies a collection group query', async () => {
    const { firestore } = getMessages(await seedMember());
    const messages = collectionGroup(firestore, 'messages');

    await assertFails(getDocs(query(messages, where('hidden', '==', false))));
  });
});

describe('sending a message', () => {
  it('denies an id under which the message could not be reported', async () => {
    const member = await seedMember();

    await assertFails(sendMessage({ ...member, messageId: 'not reportable' }));
  });

  it.each([
    ['one character', '?'],
    ['several lines', 'Dzień dobry!\n\nKto jedzie pociągiem?'],
    ['a joined emoji', '👨\u200d👩\u200d👧'],
    ['the maximum length', 'ż'.repeat(MAX_MESSAGE_LENGTH)],
    ['the maximum length in emoji', '🙂'.repeat(MAX_MESSAGE_LENGTH)],
  ])('allows a member a body of %s', async (_, body) => {
    await assertSucceeds(sendMessage(await seedMember(), { body }));
  });

  it.each([
    ...BLANK_TEXTS,
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['not a string', 7],
  ])('denies a body that is %s', async (_, body) => {
    await assertFails(sendMessage(await seedMember(), { body }));
  });

  it.each([
    ['a forged author', { userId: 'other-user' }],
    ['a past createdAt', { createdAt: createTimestamp(-60_000) }],
    ['a future createdAt', { createdAt: createTimestamp(3_600_000) }],
    ['another roomId', { roomId: 'other-room' }],
    ['hidden set to true', { hidden: true }],
    ['an additional field', { role: 'moderator' }],
  ])('denies a message with %s', async (_, fields) => {
    await assertFails(sendMessage(await seedMember(), fields));
  });

  it('denies a non-member', async () => {
    await assertFails(sendMessage(await seedNonMember()));
  });

  it('denies a banned member', async () => {
    await assertFails(sendMessage(await seedMember({ banned: true })));
  });

  it('denies a member after writableUntil', async () => {
    await assertFails(sendMessage(await seedExpiredMember()));
  });

  it.each(INACTIVE_ACCOUNTS)(
    'denies an account that %s',
    async (_, createUserId) => {
      const userId = await createUserId();
      const roomId = await seedRoomWithMember(userId);

      await assertFails(sendMessage({ userId, roomId }));
    },
  );
});

describe('updating a message', () => {
  it('denies an edit by the author', async () => {
    const messageRef = await seedMessageRef(await seedMember());

    await assertFails(updateDoc(messageRef, { body: 'Dobry wieczór' }));
  });

  it.each([true, false])('denies changing hidden from %s', async hidden => {
    const messageRef = await seedMessageRef(await seedMember(), { hidden });

    await assertFails(updateDoc(messageRef, { hidden: !hidden }));
  });
});

describe('deleting a message', () => {
  it('allows the author within 5 minutes', async () => {
    const createdAt = createTimestamp(30_000 - MESSAGE_DELETE_WINDOW_MS);
    const messageRef = await seedMessageRef(await seedMember(), { createdAt });

    await assertSucceeds(deleteDoc(messageRef));
  });

  it('allows a banned author', async () => {
    const messageRef = await seedMessageRef(await seedMember({ banned: true }));

    await assertSucceeds(deleteDoc(messageRef));
  });

  it('denies the author after 5 minutes', async () => {
    const createdAt = createTimestamp(-MESSAGE_DELETE_WINDOW_MS);
    const messageRef = await seedMessageRef(await seedMember(), { createdAt });

    await assertFails(deleteDoc(messageRef));
  });

  it('denies a member who is not the author', async () => {
    const member = await seedMember();
    const messageRef = await seedMessageRef(member, { userId: 'other-user' });

    await assertFails(deleteDoc(messageRef));
  });

  it.each(INACTIVE_ACCOUNTS)(
    'denies an account that %s',
    async (_, createUserId) => {
      const author = { userId: await createUserId(), roomId: await seedRoom() };

      await assertFails(deleteDoc(await seedMessageRef(author)));
    },
  );
});
