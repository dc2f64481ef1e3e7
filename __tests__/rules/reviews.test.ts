import { randomUUID } from 'node:crypto';
import { assertFails } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createTimestamp, seedNewDocument, seedUser } from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-reviews');

/** Seeds a user whose referral names a new facility. */
async function seedReader(userOverrides: DocumentData = {}) {
  const facilityId = randomUUID();
  const userId = await seedUser({
    facilityIds: [facilityId],
    ...userOverrides,
  });
  const reviews = collection(getFirestoreForUser(userId), 'reviews');
  const facilityReviews = query(reviews, where('facilityId', '==', facilityId));
  const visibleReviews = query(facilityReviews, where('hidden', '==', false));
  return { facilityId, userId, reviews, facilityReviews, visibleReviews };
}

function seedReview(overrides: DocumentData) {
  return seedNewDocument('reviews', {
    facilityId: 'other-facility',
    userId: 'other-user',
    rating: 4,
    body: 'Dobre zabiegi i miła obsługa.',
    hidden: false,
    createdAt: createTimestamp(),
    ...overrides,
  });
}

describe('reading the reviews of a facility', () => {
  it.each([false, true])(
    'allows a page of visible reviews with banned=%s',
    async banned => {
      const { facilityId, visibleReviews } = await seedReader({ banned });
      const reviewId = await seedReview({ facilityId });
      await seedReview({ facilityId, hidden: true });

      const { docs } = await getDocs(
        query(visibleReviews, orderBy('createdAt', 'desc'), limit(20)),
      );

      expect(docs.map(review => review.id)).toEqual([reviewId]);
    },
  );

  it.each([
    ['all ratings', [], 2],
    ['one rating', [where('rating', '==', 5)], 1],
  ])('allows a count of %s', async (_, filters, expectedCount) => {
    const { facilityId, visibleReviews } = await seedReader();
    await seedReview({ facilityId, rating: 5 });
    await seedReview({ facilityId, rating: 3 });

    const result = await getCountFromServer(query(visibleReviews, ...filters));

    expect(result.data().count).toBe(expectedCount);
  });

  it('denies a query that could return a hidden review', async () => {
    const { facilityReviews } = await seedReader();

    await assertFails(getDocs(facilityReviews));
  });

  it('denies a get of a hidden review', async () => {
    const { facilityId, reviews } = await seedReader();
    const reviewId = await seedReview({ facilityId, hidden: true });

    await assertFails(getDoc(doc(reviews, reviewId)));
  });

  it('denies a query without a facilityId filter', async () => {
    const { reviews } = await seedReader();

    await assertFails(getDocs(query(reviews, where('hidden', '==', false))));
  });

  it('denies a signed-out client', async () => {
    const reviewPath = `reviews/${await seedReview({})}`;

    await assertFails(getDoc(doc(getSignedOutFirestore(), reviewPath)));
  });
});

describe('reading the reviews of a facility that is not in facilityIds', () => {
  const USER_OVERRIDES = { facilityIds: ['other-facility'] };

  it('denies a query', async () => {
    const { visibleReviews } = await seedReader(USER_OVERRIDES);

    await assertFails(getDocs(visibleReviews));
  });

  it('denies a count', async () => {
    const { visibleReviews } = await seedReader(USER_OVERRIDES);

    await assertFails(getCountFromServer(visibleReviews));
  });

  it('denies a get', async () => {
    const { facilityId, reviews } = await seedReader(USER_OVERRIDES);

    await assertFails(getDoc(doc(reviews, await seedReview({ facilityId }))));
  });
});

describe('reading reviews by author', () => {
  it('gives the author all their reviews, hidden ones included', async () => {
    const { userId, reviews } = await seedReader();
    await seedReview({ userId });
    await seedReview({ userId, hidden: true });

    const result = await getDocs(query(reviews, where('userId', '==', userId)));

    expect(result.size).toBe(2);
  });

  it('gives the author their hidden review of one facility', async () => {
    const { facilityId, userId, facilityReviews } = await seedReader();
    const reviewId = await seedReview({ facilityId, userId, hidden: true });
    await seedReview({ userId });

    const { docs } = await getDocs(
      query(facilityReviews, where('userId', '==', userId)),
    );

    expect(docs.map(review => review.id)).toEqual([reviewId]);
  });

  it('denies a query for another userId', async () => {
    const { reviews } = await seedReader();
    const authorFilter = where('userId', '==', 'other-user');

    await assertFails(getDocs(query(reviews, authorFilter)));
  });
});

describe.each([
  ['an own review', {}],
  ['the review of another user', { userId: 'other-user' }],
])('writing %s', (_, overrides) => {
  async function seedHiddenReview() {
    const { facilityId, userId, reviews } = await seedReader();
    const fields = { facilityId, userId, hidden: true, ...overrides };
    return doc(reviews, await seedReview(fields));
  }

  it('denies creating', async () => {
    const { facilityId, userId, reviews } = await seedReader();
    const fields = { facilityId, userId, hidden: false, ...overrides };

    await assertFails(addDoc(reviews, fields));
  });

  it.each([{ rating: 1 }, { hidden: false }])(
    'denies updating %j',
    async fields => {
      await assertFails(updateDoc(await seedHiddenReview(), fields));
    },
  );

  it('denies deleting', async () => {
    await assertFails(deleteDoc(await seedHiddenReview()));
  });
});
