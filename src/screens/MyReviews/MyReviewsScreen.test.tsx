import { screen } from '@testing-library/react-native';
import {
  REVIEW_BODY,
  seedOwnReview,
} from '../../../__tests__/support/reviewData';
import { updateDocument } from '../../../__tests__/support/serverData';
import { syncDevice } from '../../../__tests__/support/testDevice';
import {
  launchWithStay,
  pressButton,
  setIsOnline,
  typeText,
} from '../../../__tests__/support/userActions';
import { deleteReferral } from '../../services/api/referralApi';

async function launchWithReview() {
  const { device, referral } = await launchWithStay();
  return { device, referral, reviewId: await seedOwnReview(device, referral) };
}

async function openMyReviews() {
  await pressButton('Settings');
  await pressButton('My reviews');
}

it('names the facility and marks a hidden review', async () => {
  const { referral, reviewId } = await launchWithReview();
  await updateDocument(`reviews/${reviewId}`, { hidden: true });

  await openMyReviews();

  expect(await screen.findByText(/^A moderator has hidden/)).toBeVisible();
  expect(screen.getByText(referral.facilityName)).toBeVisible();
});

it('edits a review whose referral was deleted', async () => {
  const { device, referral } = await launchWithReview();
  await deleteReferral(device.firebase, referral.id);
  await syncDevice(device);
  await openMyReviews();

  await pressButton('Edit');
  await typeText('What was it like?', 'The pool was closed all week.');
  await pressButton('Save');

  expect(
    await screen.findByText('The pool was closed all week.'),
  ).toBeVisible();
});

it('lets a banned user delete but not edit', async () => {
  const { referral } = await launchWithReview();
  await updateDocument(`users/${referral.ownerId}`, { banned: true });

  await openMyReviews();
  await screen.findByText(/^A moderator has blocked you/);
  expect(screen.queryByText('Edit')).toBeNull();

  await pressButton('Delete');
  await pressButton('Delete review');
  expect(await screen.findByText('No reviews yet')).toBeVisible();
});

it('needs a connection, and loads when it returns', async () => {
  const { device } = await launchWithReview();
  setIsOnline(device, false);

  await openMyReviews();
  expect(await screen.findByText('Needs connection')).toBeVisible();

  setIsOnline(device, true);
  expect(await screen.findByText(REVIEW_BODY)).toBeVisible();
});
