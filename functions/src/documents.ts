import type { Timestamp } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Reading } from '../../domain/reading';
import type { Referral } from '../../domain/referral';
import type { Review } from '../../domain/review';

/** `users/{uid}` */
export interface UserDocument {
  createdAt: Timestamp;
  banned: boolean;
  autoCheck: boolean;
  lastSeenAt: Timestamp;
  facilityIds: string[];
  lookupQuota: { date: CalendarDate; count: number } | null;
  deletionStartedAt: Timestamp | null;
}

/** `referrals/{id}` */
export interface ReferralDocument extends Omit<
  Referral,
  'id' | 'lastCheckedAt' | 'createdAt'
> {
  createdAt: Timestamp;
  lastCheckedAt: Timestamp | null;
  lastAttemptAt: Timestamp | null;
  nextCheckAt: Timestamp | null;
}

/** `readings/{id}` */
export interface ReadingDocument extends Reading {
  referralId: string;
  ownerId: string;
  takenAt: Timestamp;
}

/** `facilities/{id}` */
export interface FacilityDocument {
  name: string;
  town: string | null;
}

/** `chatRooms/{facilityId}_{stayStart}` */
export interface ChatRoomDocument {
  facilityId: string;
  stayStart: CalendarDate;
}

/** `chatRooms/{roomId}/members/{uid}` */
export interface MemberDocument {
  roomId: string;
  userId: string;
  nickname: string;
  normalizedNickname: string;
  joinedAt: Timestamp;
  writableUntil: Timestamp;
}

/** `chatRooms/{roomId}/messages/{id}` */
export interface MessageDocument {
  roomId: string;
  userId: string;
  body: string;
  createdAt: Timestamp;
  hidden: boolean;
}

/** `reviews/{id}` */
export interface ReviewDocument extends Omit<
  Review,
  'id' | 'createdAt' | 'updatedAt'
> {
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** `reviewKeys/{hash of referral number and facilityId}`; server-only. */
export interface ReviewKeyDocument {
  userId: string;
  /** Null after a hidden review was deleted: the next review with this key starts hidden. */
  reviewId: string | null;
  stayStart: CalendarDate | null;
}

/** `reports/{hash of reporterId and targetPath}`; server-only. */
export interface ReportDocument {
  targetType: 'message' | 'review';
  targetId: string;
  targetPath: string;
  targetAuthorId: string;
  targetBody: string;
  reporterId: string;
  reason: string;
  createdAt: Timestamp;
}

/** `hiddenMessageBodies/{roomId}_{messageId}`; server-only. */
export interface HiddenMessageBodyDocument {
  userId: string;
  body: string;
}

/** `maintenance/retention`; server-only. */
export interface RetentionCursorDocument {
  /** Accounts with an earlier `lastSeenAt` have had their referrals deleted. */
  minLastSeenAt: Timestamp;
}
