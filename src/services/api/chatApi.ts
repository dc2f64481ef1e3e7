import {
  collection,
  doc,
  type DocumentSnapshot,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';
import * as z from 'zod';
import type { CallableRequests } from '../../../domain/callableApi';
import { type Message, messageSchema } from '../../../domain/message';
import type { Unsubscribe } from '../AppServices';
import { userSchema } from './accountApi';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { parseDocument } from './firestoreAccess';
import { getMessageCollection } from './messageApi';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

const joinResponseSchema = z.object({ roomId: z.string() });
const memberSchema = z.object({
  userId: z.string(),
  roomId: z.string(),
  nickname: z.string(),
  writableUntil: z.iso.datetime(),
});
export type Member = z.infer<typeof memberSchema>;

export interface MessageWindow {
  /** The room's newest messages, oldest first. */
  messages: Message[];
  maxMessageCount: number;
}

export interface ServerObserver<Data> {
  onData(data: Data): void;
  /** The listener is out of sync with the server until the next `onData`. */
  onStale(): void;
  onError(error: unknown): void;
}

interface SnapshotObserver<Snapshot> {
  next(snapshot: Snapshot): void;
  error(error: unknown): void;
}

/** Withholds cached snapshots, which can be incomplete or contain a message that has since been hidden. */
function createSnapshotObserver<
  Snapshot extends DocumentSnapshot | QuerySnapshot,
  Data,
>(
  observer: ServerObserver<Data>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): SnapshotObserver<Snapshot> {
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        observer.onStale();
        return;
      }
      try {
        observer.onData(parseSnapshot(snapshot));
      } catch (error) {
        observer.onError(error);
      }
    },
    error: observer.onError,
  };
}

/** Resolves with the id of the room that the server's copy of the referral gives access to. */
export async function joinRoom(
  firebase: FirebaseClients,
  request: CallableRequests['joinRoom'],
): Promise<string> {
  const response = await callFunction(firebase, 'joinRoom', request);
  return joinResponseSchema.parse(response).roomId;
}

export function subscribeToBan(
  { firestore }: FirebaseClients,
  userId: string,
  observer: ServerObserver<boolean>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'users', userId),
    LISTEN_OPTIONS,
    createSnapshotObserver(
      observer,
      (snapshot: DocumentSnapshot) =>
        snapshot.exists() && parseDocument(userSchema, snapshot).banned,
    ),
  );
}

/** Reports null while `userId` is not a member. */
export function subscribeToMembership(
  { firestore }: FirebaseClients,
  roomId: string,
  userId: string,
  observer: ServerObserver<Member | null>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'chatRooms', roomId, 'members', userId),
    LISTEN_OPTIONS,
    createSnapshotObserver(observer, (snapshot: DocumentSnapshot) =>
      snapshot.exists() ? parseDocument(memberSchema, snapshot) : null,
    ),
  );
}

export function subscribeToMembers(
  { firestore }: FirebaseClients,
  roomId: string,
  observer: ServerObserver<Member[]>,
): Unsubscribe {
  return onSnapshot(
    query(
      collection(firestore, 'chatRooms', roomId, 'members'),
      orderBy('normalizedNickname'),
    ),
    LISTEN_OPTIONS,
    createSnapshotObserver(observer, ({ docs }: QuerySnapshot) =>
      docs.map(document => parseDocument(memberSchema, document)),
    ),
  );
}

export function subscribeToMessages(
  firebase: FirebaseClients,
  roomId: string,
  maxMessageCount: number,
  observer: ServerObserver<MessageWindow>,
): Unsubscribe {
  return onSnapshot(
    query(
      getMessageCollection(firebase, roomId),
      // The rules refuse a query that could return the body of a hidden message.
      or(where('hidden', '==', false), where('body', '==', '')),
      orderBy('createdAt', 'desc'),
      limit(maxMessageCount),
    ),
    LISTEN_OPTIONS,
    createSnapshotObserver(observer, ({ docs }: QuerySnapshot) => ({
      messages: docs
        .map(document => parseDocument(messageSchema, document))
        .reverse(),
      maxMessageCount,
    })),
  );
}
