import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';
import type { CallableRequests } from '../../../domain/callableApi';
import { MAX_RATING, type Review, reviewSchema } from '../../../domain/review';
import { fetchUser } from './accountApi';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { fetchDocuments, parseDocument } from './firestoreAccess';
import { rejectOnTimeout } from './timeout';

const PAGE_SIZE = 20;

export interface RatingSummary {
  reviewCount: number;
  /** Null when `reviewCount` is 0. */
  averageRating: number | null;
  /** Highest rating first. */
  distribution: { rating: number; count: number }[];
}

/** A snapshot cursor includes the document id, which orders reviews with an equal `createdAt`. */
export type ReviewCursor = QueryDocumentSnapshot | undefined;

interface ReviewPage {
  reviews: Review[];
  /** Undefined on the last page. */
  nextCursor: ReviewCursor;
}

export interface ReviewAuthor {
  /** Newest first, hidden ones included. */
  ownReviews: Review[];
  isBanned: boolean;
}

function queryVisibleReviews(
  firebase: FirebaseClients,
  facilityId: string,
): Query {
  return query(
    collection(firebase.firestore, 'reviews'),
    where('facilityId', '==', facilityId),
    where('hidden', '==', false),
  );
}

/** Runs one count aggregation per rating, and downloads no document. */
export async function fetchRatingSummary(
  firebase: FirebaseClients,
  facilityId: string,
): Promise<RatingSummary> {
  const visibleReviews = queryVisibleReviews(firebase, facilityId);
  const distribution = await Promise.all(
    Array.from({ length: MAX_RATING }, async (_, index) => {
      const rating = MAX_RATING - index;
      const snapshot = await rejectOnTimeout(
        getCountFromServer(
          query(visibleReviews, where('rating', '==', rating)),
        ),
      );
      return { rating, count: snapshot.data().count };
    }),
  );
  const reviewCount = distribution.reduce((sum, { count }) => sum + count, 0);
  const ratingSum = distribution.reduce(
    (sum, { rating, count }) => sum + rating * count,
    0,
  );
  const averageRating = reviewCount === 0 ? null : ratingSum / reviewCount;
  return { reviewCount, averageRating, distribution };
}

/** Fetches the visible reviews after `cursor`, newest first. */
export async function fetchReviewPage(
  firebase: FirebaseClients,
  facilityId: string,
  cursor: ReviewCursor,
): Promise<ReviewPage> {
  const pageQuery = query(
    queryVisibleReviews(firebase, facilityId),
    orderBy('createdAt', 'desc'),
    limit(PAGE_SIZE),
  );
  const { docs } = await rejectOnTimeout(
    getDocsFromServer(
      cursor ? query(pageQuery, startAfter(cursor)) : pageQuery,
    ),
  );
  return {
    reviews: docs.map(document => parseDocument(reviewSchema, document)),
    nextCursor: docs[PAGE_SIZE - 1],
  };
}

export async function fetchReviewAuthor(
  firebase: FirebaseClients,
  userId: string,
): Promise<ReviewAuthor> {
  const [ownReviews, user] = await Promise.all([
    fetchDocuments(
      reviewSchema,
      query(
        collection(firebase.firestore, 'reviews'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
      ),
    ),
    fetchUser(firebase, userId),
  ]);
  return { ownReviews, isBanned: user?.banned ?? false };
}

export async function createReview(
  firebase: FirebaseClients,
  request: CallableRequests['createReview'],
): Promise<void> {
  await callFunction(firebase, 'createReview', request);
}

export async function updateReview(
  firebase: FirebaseClients,
  request: CallableRequests['updateReview'],
): Promise<void> {
  await callFunction(firebase, 'updateReview', request);
}

export async function deleteReview(
  firebase: FirebaseClients,
  reviewId: string,
): Promise<void> {
  await callFunction(firebase, 'deleteReview', { reviewId });
}
