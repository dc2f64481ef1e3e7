import { randomUUID } from 'node:crypto';
import { type DocumentData, Timestamp } from 'firebase/firestore';
import { DAY_MS } from '../../../domain/calendarDate';
import { seedDocument } from './rulesEnvironment';

export const BLANK_TEXTS = [
  ['empty', ''],
  ['ASCII whitespace', ' \t\r\n'],
  ['Unicode spaces', '\u00a0\u2003\u2028\u3000'],
  ['zero-width characters', '\u200b\ufeff'],
];

export function createTimestamp(offsetMs = 0) {
  return Timestamp.fromMillis(Date.now() + offsetMs);
}

/** Resolves with the id of the new document. */
export async function seedNewDocument(
  collectionPath: string,
  data: DocumentData,
): Promise<string> {
  const documentId = randomUUID();
  await seedDocument(`${collectionPath}/${documentId}`, data);
  return documentId;
}

export function seedUser(overrides: DocumentData = {}) {
  return seedNewDocument('users', {
    createdAt: createTimestamp(-DAY_MS),
    banned: false,
    autoCheck: true,
    lastSeenAt: createTimestamp(-DAY_MS),
    facilityIds: [],
    lookupQuota: null,
    deletionStartedAt: null,
    ...overrides,
  });
}

/** Account states in which every write is denied, each with a function that creates such a user id. */
export const INACTIVE_ACCOUNTS: [string, () => Promise<string>][] = [
  ['has no user document', async () => randomUUID()],
  [
    'is being deleted',
    () => seedUser({ deletionStartedAt: createTimestamp() }),
  ],
];

export function seedRoom() {
  return seedNewDocument('chatRooms', {
    facilityId: 'jodla-ciechocinek',
    stayStart: '2026-04-20',
  });
}

/** Creates a room whose only member is `userId`, and resolves with its id. */
export async function seedRoomWithMember(
  userId: string,
  writableUntil = createTimestamp(DAY_MS),
) {
  const roomId = await seedRoom();
  await seedDocument(`chatRooms/${roomId}/members/${userId}`, {
    roomId,
    userId,
    nickname: 'Basia',
    normalizedNickname: 'basia',
    joinedAt: createTimestamp(-DAY_MS),
    writableUntil,
  });
  return roomId;
}

export interface Member {
  userId: string;
  roomId: string;
}

export async function seedMember(
  userOverrides: DocumentData = {},
): Promise<Member> {
  const userId = await seedUser(userOverrides);
  return { userId, roomId: await seedRoomWithMember(userId) };
}

/** Resolves with the path of the new message. */
export async function seedMessage(
  { roomId, userId }: Member,
  overrides: DocumentData = {},
) {
  const collectionPath = `chatRooms/${roomId}/messages`;
  const messageId = await seedNewDocument(collectionPath, {
    roomId,
    userId,
    body: 'Dzień dobry',
    createdAt: createTimestamp(),
    hidden: false,
    ...overrides,
  });
  return `${collectionPath}/${messageId}`;
}
