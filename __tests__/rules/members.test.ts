import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { DAY_MS } from '../../domain/calendarDate';
import {
  createTimestamp,
  type Member,
  seedMember,
  seedNewDocument,
  seedRoom,
  seedUser,
} from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-members');

function getMembers({ userId, roomId }: Member) {
  return collection(getFirestoreForUser(userId), `chatRooms/${roomId}/members`);
}

function getOwnMemberRef(member: Member) {
  return doc(getMembers(member), member.userId);
}

describe('reading members', () => {
  it('allows a member to get their own document', async () => {
    await assertSucceeds(getDoc(getOwnMemberRef(await seedMember())));
  });

  it('allows a non-member to get their own path', async () => {
    const nonMember = { userId: await seedUser(), roomId: 'missing-room' };

    const snapshot = await getDoc(getOwnMemberRef(nonMember));

    expect(snapshot.exists()).toBe(false);
  });

  it('allows a member to list the members', async () => {
    const members = getMembers(await seedMember());
    await seedNewDocument(members.path, { nickname: 'Marian' });

    const snapshot = await getDocs(members);

    expect(snapshot.size).toBe(2);
  });

  it('denies listing the members of another room', async () => {
    const { userId } = await seedMember();
    const { roomId } = await seedMember();

    await assertFails(getDocs(getMembers({ userId, roomId })));
  });

  it('denies a non-member the document of a member', async () => {
    const member = await seedMember();
    const members = getMembers({ ...member, userId: await seedUser() });

    await assertFails(getDoc(doc(members, member.userId)));
  });

  it('denies a signed-out client', async () => {
    const { path } = getOwnMemberRef(await seedMember());

    await assertFails(getDoc(doc(getSignedOutFirestore(), path)));
  });

  it('denies a collection group query', async () => {
    const { firestore } = getMembers(await seedMember());

    await assertFails(getDocs(collectionGroup(firestore, 'members')));
  });
});

describe('writing a member', () => {
  it('denies creating an own membership', async () => {
    const member = { userId: await seedUser(), roomId: await seedRoom() };

    await assertFails(setDoc(getOwnMemberRef(member), member));
  });

  it.each([
    ['nickname', 'Moderator'],
    ['writableUntil', createTimestamp(365 * DAY_MS)],
  ])('denies updating an own %s', async (fieldName, value) => {
    const memberRef = getOwnMemberRef(await seedMember());

    await assertFails(updateDoc(memberRef, fieldName, value));
  });

  it('denies deleting an own membership', async () => {
    await assertFails(deleteDoc(getOwnMemberRef(await seedMember())));
  });
});
