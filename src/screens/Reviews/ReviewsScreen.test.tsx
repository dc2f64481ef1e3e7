import { fireEvent, screen } from '@testing-library/react-native';
import {
  failRequests,
  restoreNetwork,
} from '../../../__tests__/support/network';
import {
  QUEUED_RECORD,
  runServerCheck,
} from '../../../__tests__/support/referralData';
import {
  openReviews,
  REVIEW_BODY,
  seedOtherReview,
  seedOwnReview,
} from '../../../__tests__/support/reviewData';
import {
  findDocuments,
  updateDocument,
} from '../../../__tests__/support/serverData';
import { syncDevice } from '../../../__tests__/support/testDevice';
import {
  expectToast,
  launchWithStay,
  pressButton,
  setIsOnline,
} from '../../../__tests__/support/userActions';

it('shows a skeleton, then the empty state with Write review', async () => {
  await launchWithStay();

  await openReviews();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(await screen.findByText('No reviews yet')).toBeVisible();
  expect(screen.getByText('Write review')).toBeVisible();
});

it('leaves hidden reviews out of the list, the average and the distribution', async () => {
  const { referral } = await launchWithStay();
  await Promise.all(
    [5, 5, 3].map(rating => seedOtherReview(referral, { rating })),
  );
  await seedOtherReview(referral, { rating: 1, body: 'Spam', hidden: true });

  await openReviews();

  expect(
    await screen.findByLabelText('Average rating 4.3 out of 5, 3 reviews'),
  ).toBeVisible();
  expect(screen.getByLabelText('5 stars: 2 reviews')).toBeVisible();
  expect(screen.getByLabelText('1 star: 0 reviews')).toBeVisible();
  expect(screen.getAllByText('Stay: October 2026')).toHaveLength(3);
  expect(screen.queryByText('Spam')).toBeNull();
});

it("lists the user's own review once, before a newer one", async () => {
  const { device, referral } = await launchWithStay();
  await seedOwnReview(device, referral);
  await seedOtherReview(referral, { createdAt: new Date() });

  await openReviews();

  const nicknames = await screen.findAllByText(/^(Sosna|Stokrotka)$/);
  expect(nicknames.map(text => text.props.children)).toEqual([
    'Sosna',
    'Stokrotka',
  ]);
});

it('tells the author that their review is hidden', async () => {
  const { device, referral } = await launchWithStay();
  const reviewId = await seedOwnReview(device, referral);
  await updateDocument(`reviews/${reviewId}`, { hidden: true });

  await openReviews();

  expect(await screen.findByText(/^A moderator has hidden/)).toBeVisible();
  expect(screen.queryByText('4.0')).toBeNull();
  expect(screen.queryByText('Write review')).toBeNull();
});

it('explains a ban instead of offering Write review', async () => {
  const { referral } = await launchWithStay();
  await seedOtherReview(referral);
  await updateDocument(`users/${referral.ownerId}`, { banned: true });

  await openReviews();

  expect(await screen.findByText(/^A moderator has blocked you/)).toBeVisible();
  expect(screen.queryByText('Write review')).toBeNull();
});

it('lets a returned referral read but not write', async () => {
  const { device, referral } = await launchWithStay();
  await seedOtherReview(referral);
  await updateDocument(`referrals/${referral.id}`, { status: 'returned' });
  await syncDevice(device);

  await openReviews();

  expect(await screen.findByText('Stokrotka')).toBeVisible();
  expect(screen.queryByText('Write review')).toBeNull();
});

it('says so when the referral loses its facility', async () => {
  const { device, referral } = await launchWithStay();
  await openReviews();

  await runServerCheck(device, referral, QUEUED_RECORD);
  await syncDevice(device);

  expect(await screen.findByText('No sanatorium assigned')).toBeVisible();
});

it('needs a connection, and reloads when it returns', async () => {
  const { device, referral } = await launchWithStay();
  await openReviews();
  await screen.findByText('No reviews yet');

  setIsOnline(device, false);
  expect(await screen.findByText('Needs connection')).toBeVisible();
  expect(screen.queryByText('Write review')).toBeNull();

  await seedOtherReview(referral);
  setIsOnline(device, true);
  expect(await screen.findByText('Stokrotka')).toBeVisible();
});

it('explains a failed load, and loads again on request', async () => {
  const { referral } = await launchWithStay();
  const userPath = `users/${referral.ownerId}`;
  await updateDocument(userPath, { facilityIds: [] });

  await openReviews();
  expect(await screen.findByText('Could not load the reviews')).toBeVisible();

  await updateDocument(userPath, { facilityIds: [referral.facilityId] });
  await pressButton('Try again');
  expect(await screen.findByText('No reviews yet')).toBeVisible();
});

it('reports a review with a reason', async () => {
  const { device, referral } = await launchWithStay();
  const reviewId = await seedOtherReview(referral);
  await openReviews();

  await pressButton('Report or block Stokrotka');
  await pressButton('Report');
  fireEvent.press(await screen.findByText('Advertising or spam'));
  await pressButton('Send report');

  await expectToast(device, 'Thank you, the report has been sent');
  expect(await findDocuments('reports', 'targetId', reviewId)).toMatchObject([
    { targetType: 'review', reason: 'Advertising or spam' },
  ]);
});

it("hides a blocked user's review", async () => {
  const { referral } = await launchWithStay();
  await seedOtherReview(referral);
  await openReviews();

  await pressButton('Report or block Stokrotka');
  await pressButton('Block');
  await screen.findByText('Block “Stokrotka”?');
  await pressButton('Block');

  expect(await screen.findByText(/people you have blocked/)).toBeVisible();
  expect(screen.queryByText('Treatments start on time.')).toBeNull();
});

it('updates the average and offers Write review after a deletion', async () => {
  const { device, referral } = await launchWithStay();
  await seedOwnReview(device, referral);
  await seedOtherReview(referral, { rating: 2 });
  await openReviews();

  await pressButton('Delete');
  await pressButton('Delete review');

  expect(await screen.findByText('2.0')).toBeVisible();
  expect(screen.queryByText(REVIEW_BODY)).toBeNull();
  expect(screen.getByText('Write review')).toBeVisible();
});

it('explains a failed deletion and allows another attempt', async () => {
  const { device, referral } = await launchWithStay();
  await seedOwnReview(device, referral);
  await openReviews();
  failRequests('/deleteReview');

  await pressButton('Delete');
  await pressButton('Delete review');
  expect(await screen.findByText(/^Could not connect/)).toBeVisible();

  restoreNetwork();
  await pressButton('Delete review');
  expect(await screen.findByText('No reviews yet')).toBeVisible();
});
