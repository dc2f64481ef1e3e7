import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { reportContentRequestSchema } from '../../../domain/callableApi';
import { assertNotBanned, readActiveUser } from '../account/activeUser';
import {
  createHashedId,
  getCollection,
  getRoomCollection,
} from '../collections';
import type { Dependencies } from '../dependencies';
import type { ReportDocument } from '../documents';
import { parseRequest, RefusalError } from '../refusals';
import { getHiddenBodyRef } from './hiddenMessages';

type ReportedContent = Pick<
  ReportDocument,
  'targetPath' | 'targetAuthorId' | 'targetBody'
>;

async function readMessageTarget(
  firestore: Firestore,
  transaction: Transaction,
  reporterId: string,
  { roomId, targetId }: { roomId: string; targetId: string },
): Promise<ReportedContent> {
  const messageRef = getRoomCollection(firestore, roomId, 'messages').doc(
    targetId,
  );
  const [membership, messageSnapshot, hiddenBody] = await Promise.all([
    transaction.get(
      getRoomCollection(firestore, roomId, 'members').doc(reporterId),
    ),
    transaction.get(messageRef),
    transaction.get(getHiddenBodyRef(firestore, roomId, targetId)),
  ]);
  const message = messageSnapshot.data();
  if (!membership.exists || message === undefined) {
    throw new RefusalError('documentNotFound');
  }
  return {
    targetPath: messageRef.path,
    targetAuthorId: message.userId,
    targetBody: message.body || (hiddenBody.data()?.body ?? ''),
  };
}

async function readReviewTarget(
  firestore: Firestore,
  transaction: Transaction,
  readableFacilityIds: readonly string[],
  reviewId: string,
): Promise<ReportedContent> {
  const reviewRef = getCollection(firestore, 'reviews').doc(reviewId);
  const review = (await transaction.get(reviewRef)).data();
  if (
    review === undefined ||
    review.hidden ||
    !readableFacilityIds.includes(review.facilityId)
  ) {
    throw new RefusalError('documentNotFound');
  }
  return {
    targetPath: reviewRef.path,
    targetAuthorId: review.userId,
    targetBody: review.body,
  };
}

/** Idempotent: a repeated report keeps the first reason and the first copy of the text. */
export async function reportContent(
  { firestore, clock }: Dependencies,
  userId: string,
  data: unknown,
): Promise<void> {
  const request = parseRequest(reportContentRequestSchema, data);
  const { targetType, targetId, reason } = request;

  await firestore.runTransaction(async transaction => {
    const user = await readActiveUser(firestore, transaction, userId);
    assertNotBanned(user);
    const target =
      request.targetType === 'message'
        ? await readMessageTarget(firestore, transaction, userId, request)
        : await readReviewTarget(
            firestore,
            transaction,
            user.facilityIds,
            targetId,
          );

    const reportId = createHashedId(userId, target.targetPath);
    const report = await transaction.get(
      getCollection(firestore, 'reports').doc(reportId),
    );
    if (report.exists) {
      return;
    }
    transaction.create(report.ref, {
      ...target,
      targetType,
      targetId,
      reporterId: userId,
      reason,
      createdAt: Timestamp.fromDate(clock.getNow()),
    });
  });
}
