import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { MIN_MESSAGE_INTERVAL_MS } from '../../domain/chat';
import {
  createTimestamp,
  seedMember,
  seedMessage,
  seedRoomWithMember,
  seedUser,
} from './support/fixtures';
import { createMessageWrites, sendMessage } from './support/messageWrites';
import {
  getFirestoreForUser,
  seedDocument,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-rate-limits');

function getRateLimitRef(userId: string, callerId = userId) {
  return doc(getFirestoreForUser(callerId), 'rateLimits', userId);
}

async function seedMemberWithRateLimit(lastMessageOffsetMs: number) {
  const member = await seedMember();
  await seedDocument(`rateLimits/${member.userId}`, {
    lastMessageAt: createTimestamp(lastMessageOffsetMs),
  });
  return member;
}

async function getLastMessageTimeMs(userId: string) {
  const snapshot = await getDoc(getRateLimitRef(userId));
  return snapshot.get('lastMessageAt').toMillis();
}

function createSendBatch(writes: ReturnType<typeof createMessageWrites>) {
  return writeBatch(writes.firestore)
    .set(writes.messageRef, writes.message)
    .set(writes.rateLimitRef, writes.rateLimit);
}

async function retryUntilAllowed(write: () => Promise<void>) {
  try {
    await write();
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    await retryUntilAllowed(write);
  }
}

describe('reading a rate limit', () => {
  it('allows the owner', async () => {
    const { userId } = await seedMemberWithRateLimit(0);

    await assertSucceeds(getDoc(getRateLimitRef(userId)));
  });

  it('allows the owner before their first message', async () => {
    await assertSucceeds(getDoc(getRateLimitRef(await seedUser())));
  });

  it('denies another user', async () => {
    const { userId } = await seedMemberWithRateLimit(0);

    await assertFails(getDoc(getRateLimitRef(userId, await seedUser())));
  });

  it('denies listing rate limits', async () => {
    await assertFails(getDocs(getRateLimitRef(await seedUser()).parent));
  });
});

describe('the message interval', () => {
  it('allows a message 2 s after the previous one', async () => {
    const member = await seedMemberWithRateLimit(-MIN_MESSAGE_INTERVAL_MS);

    await assertSucceeds(sendMessage(member));
  });

  // Comparing the stored server timestamps makes the result independent of request latency.
  it('denies a message in any room until 2 s after the previous one', async () => {
    const { userId, roomId } = await seedMember();
    const otherRoomId = await seedRoomWithMember(userId);
    await sendMessage({ userId, roomId });
    const firstTimeMs = await getLastMessageTimeMs(userId);

    await retryUntilAllowed(() => sendMessage({ userId, roomId: otherRoomId }));

    const intervalMs = (await getLastMessageTimeMs(userId)) - firstTimeMs;
    expect(intervalMs).toBeGreaterThanOrEqual(MIN_MESSAGE_INTERVAL_MS);
  });

  it('denies a first message without a rate limit write', async () => {
    const { messageRef, message } = createMessageWrites(await seedMember());

    await assertFails(setDoc(messageRef, message));
  });

  it('denies recreating a deleted message without a rate limit write', async () => {
    const writes = createMessageWrites(await seedMember());
    await createSendBatch(writes).commit();
    await deleteDoc(writes.messageRef);

    await assertFails(setDoc(writes.messageRef, writes.message));
  });

  it('denies two messages in one batch', async () => {
    const writes = createMessageWrites(await seedMember());
    const batch = createSendBatch(writes);

    batch.set(doc(writes.messageRef.parent), writes.message);

    await assertFails(batch.commit());
  });

  it('denies one message id in two rooms in one batch', async () => {
    const member = await seedMember();
    const roomId = await seedRoomWithMember(member.userId);
    const writes = createMessageWrites(member);
    const batch = createSendBatch(writes);

    const copyPath = `chatRooms/${roomId}/messages/${writes.messageRef.id}`;
    batch.set(doc(writes.firestore, copyPath), { ...writes.message, roomId });

    await assertFails(batch.commit());
  });
});

describe('writing a rate limit', () => {
  it.each([
    ['a backdated lastMessageAt', { lastMessageAt: createTimestamp(-60_000) }],
    ['no lastMessagePath', { lastMessagePath: null }],
    ['an additional field', { isUnlimited: true }],
  ])('denies a send with %s', async (_, fields) => {
    await assertFails(sendMessage(await seedMember(), {}, fields));
  });

  it('denies a write without its message', async () => {
    const { rateLimitRef, rateLimit } = createMessageWrites(await seedMember());

    await assertFails(setDoc(rateLimitRef, rateLimit));
  });

  it('denies a write that references an existing message', async () => {
    const member = await seedMember();
    const { firestore, rateLimitRef, rateLimit } = createMessageWrites(member);
    const lastMessagePath = doc(firestore, await seedMessage(member));

    await assertFails(setDoc(rateLimitRef, { ...rateLimit, lastMessagePath }));
  });

  it('denies writing the rate limit of another user during a send', async () => {
    const otherUserId = await seedUser();
    const writes = createMessageWrites(await seedMember());
    const batch = createSendBatch(writes);

    batch.set(doc(writes.rateLimitRef.parent, otherUserId), writes.rateLimit);

    await assertFails(batch.commit());
  });

  it('denies backdating', async () => {
    const { userId } = await seedMemberWithRateLimit(-60_000);
    const lastMessageAt = createTimestamp(-120_000);

    await assertFails(updateDoc(getRateLimitRef(userId), { lastMessageAt }));
  });

  it('denies deleting', async () => {
    const { userId } = await seedMemberWithRateLimit(-60_000);

    await assertFails(deleteDoc(getRateLimitRef(userId)));
  });
});
