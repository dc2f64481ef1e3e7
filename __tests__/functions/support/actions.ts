import { randomUUID } from 'node:crypto';
import { createFunctions } from '../../../functions/src/createFunctions';
import { advanceTime, backend, callFunction } from './backend';
import { updateDocument } from './database';
import {
  ASSIGNED_RECORD,
  createReferralInput,
  MINUTE_MS,
  QUEUED_RECORD,
  REVIEW_BODY,
  ROOM_ID,
} from './records';

export async function createUser() {
  const { uid } = await backend.auth.createUser({});
  await callFunction('createAccount', uid);
  return uid;
}

export function banUser(userId) {
  return updateDocument(`users/${userId}`, { banned: true });
}

/** `result` is an insurer record, or the name of one of the fake insurer's failures. */
export function setInsurerResponse({ referralNumber, birthDate }, result) {
  const response =
    typeof result === 'string' ? { failure: result } : { record: result };
  backend.insurer.setReferral({ referralNumber, birthDate, ...response });
}

/** Returns the `addReferral` request for a new number that the insurer answers with `result`. */
export function registerAtInsurer(result = QUEUED_RECORD) {
  const input = createReferralInput();
  setInsurerResponse(input, result);
  return input;
}

/** Adds a referral for `userId`, or for a new user. */
export async function addReferral(record = QUEUED_RECORD, userId = null) {
  const ownerId = userId ?? (await createUser());
  const { referral } = await callFunction(
    'addReferral',
    ownerId,
    registerAtInsurer(record),
  );
  return referral;
}

export function checkReferral({ id, ownerId }) {
  return callFunction('checkReferral', ownerId, { referralId: id });
}

/** Checks `referral` after the rate limit has passed, with the insurer answering `result`. */
export function recheckReferral(referral, result) {
  setInsurerResponse(referral, result);
  advanceTime(15 * MINUTE_MS);
  return checkReferral(referral);
}

export function deleteReferral({ id, ownerId }) {
  return callFunction('deleteReferral', ownerId, { referralId: id });
}

export function joinRoom({ id, ownerId }, nickname = 'Halina') {
  return callFunction('joinRoom', ownerId, { referralId: id, nickname });
}

/** Returns the referral of a new member of `ROOM_ID`. */
export async function addMember(nickname) {
  const referral = await addReferral(ASSIGNED_RECORD);
  await joinRoom(referral, nickname);
  return referral;
}

export async function createReview({ id, ownerId }) {
  const { reviewId } = await callFunction('createReview', ownerId, {
    referralId: id,
    rating: 4,
    body: REVIEW_BODY,
    nickname: 'Halina',
  });
  return reviewId;
}

export async function seedMessage(
  userId,
  { roomId = ROOM_ID, messageId = randomUUID(), body = 'Send me money' } = {},
) {
  const path = `chatRooms/${roomId}/messages/${messageId}`;
  await backend.firestore.doc(path).set({
    roomId,
    userId,
    body,
    createdAt: backend.clock.getNow(),
    hidden: false,
  });
  return { roomId, messageId, path };
}

export function runMessageTrigger({ roomId, messageId }) {
  return createFunctions(backend).redactHiddenMessage.run({
    params: { roomId, messageId },
  });
}

export async function setMessageHidden(message, hidden) {
  await updateDocument(message.path, { hidden });
  await runMessageTrigger(message);
}

export function reportMessage(
  reporterId,
  { roomId, messageId },
  reason = 'Fraud',
) {
  return callFunction('reportContent', reporterId, {
    targetType: 'message',
    targetId: messageId,
    roomId,
    reason,
  });
}

export function reportReview(reporterId, reviewId) {
  return callFunction('reportContent', reporterId, {
    targetType: 'review',
    targetId: reviewId,
    reason: 'Advertising',
  });
}
