import { screen } from '@testing-library/react-native';
import { addReferral } from '../../src/services/api/referralApi';
import {
  fillReviewForm,
  openReviews,
  REVIEW_BODY,
  seedOtherReview,
  seedOwnReview,
} from '../support/reviewData';
import { findDocuments } from '../support/serverData';
import { createSignedInDevice, launchApp } from '../support/testDevice';
import { launchWithStay, pressButton, typeText } from '../support/userActions';

it('check 9: a 10-character review is rejected until the text reaches 20 characters', async () => {
  const { referral } = await launchWithStay();
  await openReviews();

  await fillReviewForm({ body: 'Good food.' });
  await pressButton('Save');
  expect(await screen.findByText('Write at least 20 characters')).toBeVisible();
  expect(await findDocuments('reviews', 'referralId', referral.id)).toEqual([]);

  await typeText('What was it like?', 'Good food, nice pool');
  await pressButton('Save');
  expect(await screen.findByText('Good food, nice pool')).toBeVisible();
});

it('check 9: saving updates the average rating and removes Write review', async () => {
  const { referral } = await launchWithStay();
  await seedOtherReview(referral, { rating: 5 });
  await openReviews();
  await screen.findByText('5.0');

  await fillReviewForm();
  await pressButton('Save');

  expect(await screen.findByText('4.5')).toBeVisible();
  expect(screen.getByText('2 reviews')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});

it('check 9: a second review for the same referral number is refused, even from another account', async () => {
  const { device, referral, app } = await launchWithStay();
  await seedOwnReview(device, referral);
  app.unmount();
  const otherDevice = await createSignedInDevice();
  await addReferral(otherDevice.firebase, referral);
  launchApp(otherDevice);
  await openReviews();

  await fillReviewForm({ body: 'A second opinion of the same stay.' });
  await pressButton('Save');

  expect(
    await screen.findByText(
      'This referral already has a review of this sanatorium',
    ),
  ).toBeVisible();
  expect(
    await findDocuments('reviews', 'facilityId', referral.facilityId),
  ).toMatchObject([{ body: REVIEW_BODY }]);
});
