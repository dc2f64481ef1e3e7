import { createHash } from 'node:crypto';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import type {
  ChatRoomDocument,
  FacilityDocument,
  HiddenMessageBodyDocument,
  MemberDocument,
  MessageDocument,
  ReadingDocument,
  ReferralDocument,
  ReportDocument,
  RetentionCursorDocument,
  ReviewDocument,
  ReviewKeyDocument,
  UserDocument,
} from './documents';

interface RootDocuments {
  users: UserDocument;
  referrals: ReferralDocument;
  readings: ReadingDocument;
  facilities: FacilityDocument;
  chatRooms: ChatRoomDocument;
  rateLimits: DocumentData;
  reviews: ReviewDocument;
  reviewKeys: ReviewKeyDocument;
  reports: ReportDocument;
  hiddenMessageBodies: HiddenMessageBodyDocument;
  maintenance: RetentionCursorDocument;
}

interface RoomDocuments {
  members: MemberDocument;
  messages: MessageDocument;
}

export type Reference<T extends DocumentData> = DocumentReference<T, T>;
type Collection<T extends DocumentData> = CollectionReference<T, T>;

// Stored documents are not parsed: these functions wrote them, or firestore.rules validated them.
function createConverter<T extends DocumentData>(): FirestoreDataConverter<
  T,
  T
> {
  return {
    toFirestore: (document: T) => document,
    fromFirestore: snapshot => snapshot.data() as T,
  };
}

export function getCollection<Name extends keyof RootDocuments>(
  firestore: Firestore,
  name: Name,
): Collection<RootDocuments[Name]> {
  return firestore
    .collection(name)
    .withConverter(createConverter<RootDocuments[Name]>());
}

export function getRoomCollection<Name extends keyof RoomDocuments>(
  firestore: Firestore,
  roomId: string,
  name: Name,
): Collection<RoomDocuments[Name]> {
  return getCollection(firestore, 'chatRooms')
    .doc(roomId)
    .collection(name)
    .withConverter(createConverter<RoomDocuments[Name]>());
}

export function queryByOwner<Name extends 'referrals' | 'readings'>(
  firestore: Firestore,
  name: Name,
  ownerId: string,
): Query<RootDocuments[Name], RootDocuments[Name]> {
  return getCollection(firestore, name).where('ownerId', '==', ownerId);
}

/** Selects the memberships or the messages of `userId` in every room. */
export function queryAcrossRooms<Name extends keyof RoomDocuments>(
  firestore: Firestore,
  name: Name,
  userId: string,
): Query<RoomDocuments[Name]> {
  return firestore
    .collectionGroup(name)
    .withConverter(createConverter<RoomDocuments[Name]>())
    .where('userId', '==', userId);
}

/** Returns a document id that makes the combination of `keyParts` unique in a collection. */
export function createHashedId(...keyParts: string[]): string {
  return createHash('sha256').update(keyParts.join(':')).digest('hex');
}
