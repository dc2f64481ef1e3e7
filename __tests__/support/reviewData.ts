import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createReview } from '../../src/services/api/reviewApi';
import { findDocuments, writeDocument } from './serverData';
import { openReferral, pressButton, typeText } from './userActions';

export const REVIEW_BODY = 'Kind staff and a lift to every floor.';

/** Stores another user's review of the referral's facility, and returns its id. */
export async function seedOtherReview({ facilityId, facilityName }, fields) {
  const reviewId = randomUUID();
  const createdAt = new Date('2026-11-01T12:00:00Z');
  await writeDocument(`reviews/${reviewId}`, {
    facilityId,
    facilityName,
    userId: randomUUID(),
    referralId: randomUUID(),
    nickname: 'Stokrotka',
    rating: 5,
    body: 'Treatments start on time.',
    stayMonth: '2026-10',
    isWrittenBeforeStay: false,
    hidden: false,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
  return reviewId;
}

/** Creates the user's review through the callable, and returns its id. */
export async function seedOwnReview(device, referral) {
  await createReview(device.firebase, {
    referralId: referral.id,
    nickname: 'Sosna',
    rating: 4,
    body: REVIEW_BODY,
  });
  const [review] = await findDocuments('reviews', 'referralId', referral.id);
  return review.id;
}

/** Opens Reviews, starting from the list. */
export async function openReviews(label) {
  await openReferral(label);
  await pressButton('Reviews');
}

export async function chooseRating(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Opens the form from Reviews and fills it in. */
export async function fillReviewForm({
  body = REVIEW_BODY,
  nickname = 'Sosna',
} = {}) {
  await pressButton('Write review');
  await chooseRating('4 stars');
  await typeText('What was it like?', body);
  await typeText('Nickname', nickname);
}
