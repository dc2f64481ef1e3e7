import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { type Member, seedMember, seedRoom } from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-chat-rooms');

function getRoomRef({ userId, roomId }: Member) {
  return doc(getFirestoreForUser(userId), 'chatRooms', roomId);
}

it('allows a get by a member', async () => {
  await assertSucceeds(getDoc(getRoomRef(await seedMember())));
});

it('denies a get by a member of another room', async () => {
  const { userId } = await seedMember();

  await assertFails(getDoc(getRoomRef({ userId, roomId: await seedRoom() })));
});

it('denies a get by a signed-out client', async () => {
  const roomId = await seedRoom();

  await assertFails(getDoc(doc(getSignedOutFirestore(), 'chatRooms', roomId)));
});

it('denies listing rooms', async () => {
  await assertFails(getDocs(getRoomRef(await seedMember()).parent));
});

it('denies creating a room', async () => {
  const { userId } = await seedMember();
  const roomRef = getRoomRef({ userId, roomId: randomUUID() });

  await assertFails(setDoc(roomRef, { stayStart: '2026-05-11' }));
});

it('denies an update by a member', async () => {
  const roomRef = getRoomRef(await seedMember());

  await assertFails(updateDoc(roomRef, { stayStart: '2026-05-11' }));
});

it('denies a deletion by a member', async () => {
  await assertFails(deleteDoc(getRoomRef(await seedMember())));
});
