import { screen } from '@testing-library/react-native';
import {
  chooseRating,
  openReviews,
  REVIEW_BODY,
  seedOwnReview,
} from '../../../__tests__/support/reviewData';
import {
  launchWithStay,
  pressButton,
  typeText,
} from '../../../__tests__/support/userActions';

async function openEditReview() {
  const { device, referral } = await launchWithStay();
  await seedOwnReview(device, referral);
  await openReviews();
  await pressButton('Edit');
}

it('starts with the saved rating and text', async () => {
  await openEditReview();

  expect(await screen.findByDisplayValue(REVIEW_BODY)).toBeVisible();
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

it('shows the new text and average on return', async () => {
  await openEditReview();

  await chooseRating('2 stars');
  await typeText('What was it like?', 'The lift broke on the second day.');
  await pressButton('Save');

  expect(await screen.findByText('2.0')).toBeVisible();
  expect(screen.getByText('The lift broke on the second day.')).toBeVisible();
});
