import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { QueryDocumentSnapshot } from 'firebase/firestore';
import {
  openReviews,
  seedOtherReview,
} from '../../../__tests__/support/reviewData';
import { updateDocument } from '../../../__tests__/support/serverData';
import {
  launchWithStay,
  pressButton,
} from '../../../__tests__/support/userActions';

// The height that FlashList's Jest setup reports for every item.
const ITEM_HEIGHT = 100;

/** Every review has the same `createdAt`. */
async function launchWithReviews(reviewCount) {
  const { referral } = await launchWithStay();
  await Promise.all(
    Array.from({ length: reviewCount }, (_, index) =>
      seedOtherReview(referral, { nickname: `Guest ${index}` }),
    ),
  );
  return referral;
}

afterEach(() =>
  jest.spyOn(QueryDocumentSnapshot.prototype, 'data').mockRestore(),
);

it.each([30, 100])(
  'downloads 20 of %i reviews on opening',
  async reviewCount => {
    await launchWithReviews(reviewCount);
    const readData = jest.spyOn(QueryDocumentSnapshot.prototype, 'data');

    await openReviews();

    await screen.findByText(`${reviewCount} reviews`);
    const reviewSnapshots = readData.mock.contexts.filter(
      snapshot => snapshot.ref.parent.id === 'reviews',
    );
    expect(reviewSnapshots).toHaveLength(20);
  },
);

it('reaches every review by scrolling when createdAt values are equal', async () => {
  await launchWithReviews(45);
  await openReviews();
  const nicknames = new Set();

  await waitFor(() => {
    const renderedTexts = screen.getAllByText(/^Guest \d+$/);
    renderedTexts.forEach(text => nicknames.add(text.props.children));
    fireEvent.scroll(renderedTexts[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: (nicknames.size - 1) * ITEM_HEIGHT },
      },
    });

    expect(nicknames.size).toBe(45);
  });
});

it('keeps the list when the next page fails, and loads it on request', async () => {
  const { ownerId, facilityId } = await launchWithReviews(25);
  await openReviews();
  await screen.findByText('25 reviews');
  await updateDocument(`users/${ownerId}`, { facilityIds: [] });

  await pressButton('Show more reviews');
  expect(await screen.findByText(/no longer have access/)).toBeVisible();
  expect(screen.getByText('25 reviews')).toBeVisible();

  await updateDocument(`users/${ownerId}`, { facilityIds: [facilityId] });
  await pressButton('Show more reviews');
  await waitFor(() =>
    expect(screen.queryByText('Show more reviews')).not.toBeOnTheScreen(),
  );
});
