import { screen } from '@testing-library/react-native';
import {
  dropResponses,
  failRequests,
  restoreNetwork,
} from '../../../__tests__/support/network';
import { seedReferral } from '../../../__tests__/support/referralData';
import {
  fillReviewForm,
  openReviews,
  REVIEW_BODY,
  seedOwnReview,
} from '../../../__tests__/support/reviewData';
import { syncDevice } from '../../../__tests__/support/testDevice';
import {
  launchWithStay,
  pressButton,
} from '../../../__tests__/support/userActions';

it('shows an error beside each empty field', async () => {
  await launchWithStay();
  await openReviews();
  await pressButton('Write review');

  await pressButton('Save');

  expect(await screen.findByText('Choose 1 to 5 stars')).toBeVisible();
  expect(screen.getByText('Write at least 20 characters')).toBeVisible();
  expect(screen.getByText('Use 3 to 20 characters')).toBeVisible();
});

it('counts an emoji once and ignores surrounding spaces', async () => {
  await launchWithStay();
  await openReviews();

  await fillReviewForm({ body: '  Super 👍  ' });

  expect(screen.getByText('7 of at least 20 characters')).toBeVisible();
});

it('refuses an oversized text without truncating it', async () => {
  await launchWithStay();
  await openReviews();

  await fillReviewForm({ body: 'a'.repeat(2001) });
  await pressButton('Save');

  expect(await screen.findByText(/at most 2000 characters/)).toBeVisible();
  expect(screen.getByText('2001 of 2000 characters')).toBeVisible();
});

it('labels a review that is written before the stay', async () => {
  await launchWithStay();
  await openReviews();

  await fillReviewForm();
  await pressButton('Save');

  expect(await screen.findByText('Written before the stay')).toBeVisible();
});

it('shows no stay month for a stay without dates', async () => {
  await launchWithStay({
    stayStart: null,
    stayEnd: null,
    referralType: 'outpatient',
  });
  await openReviews();

  await fillReviewForm();
  await pressButton('Save');

  expect(await screen.findByText(REVIEW_BODY)).toBeVisible();
  expect(screen.queryByText(/^Stay:/)).toBeNull();
});

it('suggests the first nickname for the next review', async () => {
  await launchWithStay();
  await openReviews();
  await fillReviewForm({ nickname: ' Jodła ' });
  await pressButton('Save');
  await pressButton('Delete');
  await pressButton('Delete review');

  await pressButton('Write review');

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Jodła');
});

it("accepts a review for each of a couple's referrals", async () => {
  const { device, referral, record } = await launchWithStay();
  await seedOwnReview(device, referral);
  await seedReferral(device, { label: 'Dad', record });
  await syncDevice(device);
  await openReviews('Dad');

  await fillReviewForm();
  await pressButton('Save');

  expect(await screen.findByText('Your review: Dad')).toBeVisible();
  expect(screen.getByText('Your review: Mum')).toBeVisible();
});

it('asks before leaving with unsaved text', async () => {
  await launchWithStay();
  await openReviews();
  await fillReviewForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue(REVIEW_BODY)).toBeVisible();
});

it('keeps the input after a failed save, for another attempt', async () => {
  await launchWithStay();
  await openReviews();
  await fillReviewForm();
  failRequests('/createReview');

  await pressButton('Save');
  expect(await screen.findByText(/^Could not connect/)).toBeVisible();

  restoreNetwork();
  await pressButton('Save');
  expect(await screen.findByText(REVIEW_BODY)).toBeVisible();
});

it('lists a saved review whose response was lost', async () => {
  await launchWithStay();
  await openReviews();
  await fillReviewForm();
  dropResponses('/createReview');
  await pressButton('Save');
  await screen.findByText(/^Could not connect/);

  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText(REVIEW_BODY)).toBeVisible();
});
