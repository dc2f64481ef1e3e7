import {
  addReferral,
  createReview,
  createUser,
  deleteReferral,
  recheckReferral,
  setInsurerResponse,
} from './support/actions';
import { callFunction, setTime, setUpBackend } from './support/backend';
import {
  findPathsContaining,
  readCollection,
  readDocument,
  updateDocument,
} from './support/database';
import {
  ASSIGNED_RECORD,
  FACILITY_ID,
  QUEUED_RECORD,
  REVIEW_BODY,
  START_TIME,
} from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

const EDITED_CONTENT = { rating: 2, body: 'Too many stairs and no lift.' };

async function addReviewedReferral(record = ASSIGNED_RECORD) {
  const referral = await addReferral(record);
  const reviewId = await createReview(referral);
  return { referral, reviewId, path: `reviews/${reviewId}` };
}

function updateReview({ referral, reviewId }) {
  return callFunction('updateReview', referral.ownerId, {
    reviewId,
    ...EDITED_CONTENT,
  });
}

function deleteReview({ referral, reviewId }) {
  return callFunction('deleteReview', referral.ownerId, { reviewId });
}

describe('createReview', () => {
  it('stores the review with the facility and month of the stay', async () => {
    const { referral, path } = await addReviewedReferral();

    expect(await readDocument(path)).toEqual({
      facilityId: FACILITY_ID,
      facilityName: 'Sanatorium „Łączka”',
      userId: referral.ownerId,
      referralId: referral.id,
      nickname: 'Halina',
      rating: 4,
      body: REVIEW_BODY,
      stayMonth: '2026-04',
      isWrittenBeforeStay: true,
      hidden: false,
      createdAt: START_TIME,
      updatedAt: START_TIME,
    });
  });

  it('accepts an assignment without dates', async () => {
    const { path } = await addReviewedReferral({
      ...ASSIGNED_RECORD,
      referralType: 'outpatient',
      stayStart: null,
      stayEnd: null,
    });

    expect(await readDocument(path)).toMatchObject({
      stayMonth: null,
      isWrittenBeforeStay: false,
    });
  });

  it('accepts a completed stay', async () => {
    setTime('2026-09-01T09:00:00Z');

    const { path } = await addReviewedReferral();

    expect(await readDocument(path)).toMatchObject({
      isWrittenBeforeStay: false,
    });
  });

  it.each([QUEUED_RECORD, { ...ASSIGNED_RECORD, status: 'returned' }])(
    'refuses a $status referral',
    async record => {
      await expectRefusal(addReviewedReferral(record), 'notAssigned');
    },
  );

  it('refuses a second review after the number is added again', async () => {
    const { referral } = await addReviewedReferral();
    await deleteReferral(referral);
    const response = await callFunction(
      'addReferral',
      referral.ownerId,
      referral,
    );

    await expectRefusal(createReview(response.referral), 'duplicateReview');
  });

  it('refuses a second review from another account that uses other separators', async () => {
    const { referral } = await addReviewedReferral();
    const input = {
      ...referral,
      referralNumber: referral.referralNumber.replaceAll('-', '/'),
    };
    setInsurerResponse(input, ASSIGNED_RECORD);
    const response = await callFunction(
      'addReferral',
      await createUser(),
      input,
    );

    await expectRefusal(createReview(response.referral), 'duplicateReview');
  });

  it('accepts a review of another facility for the same referral', async () => {
    const { referral } = await addReviewedReferral();
    await recheckReferral(referral, {
      ...ASSIGNED_RECORD,
      facilityName: 'Mewa',
    });

    await createReview(referral);

    expect(await readCollection('reviews')).toHaveLength(2);
  });
});

describe('updateReview', () => {
  it.each([
    ['2026-04-19T21:59:00.000Z', true],
    ['2026-04-19T22:00:00.000Z', false],
  ])(
    'at %s sets isWrittenBeforeStay=%s without the referral',
    async (updatedAt, isWrittenBeforeStay) => {
      const review = await addReviewedReferral();
      await deleteReferral(review.referral);
      setTime(updatedAt);

      await updateReview(review);

      expect(await readDocument(review.path)).toMatchObject({
        ...EDITED_CONTENT,
        isWrittenBeforeStay,
        createdAt: START_TIME,
        updatedAt,
      });
    },
  );

  it.each([
    [
      'Sanatorium „Łączka”',
      { stayMonth: '2026-06', isWrittenBeforeStay: true },
    ],
    ['Mewa', { stayMonth: '2026-04', isWrittenBeforeStay: false }],
  ])(
    'after the stay moves to June at %s sets %j',
    async (facilityName, expectedFields) => {
      const review = await addReviewedReferral();
      await recheckReferral(review.referral, {
        ...ASSIGNED_RECORD,
        facilityName,
        stayStart: '2026-06-01',
        stayEnd: '2026-06-22',
      });
      setTime('2026-05-01T09:00:00Z');

      await updateReview(review);

      expect(await readDocument(review.path)).toMatchObject(expectedFields);
    },
  );

  it('keeps a hidden review hidden', async () => {
    const review = await addReviewedReferral();
    await updateDocument(review.path, { hidden: true });

    await updateReview(review);

    expect(await readDocument(review.path)).toMatchObject({
      ...EDITED_CONTENT,
      hidden: true,
    });
  });
});

describe('deleteReview', () => {
  it('removes the review and its key', async () => {
    const review = await addReviewedReferral();

    await deleteReview(review);

    expect(await findPathsContaining(review.reviewId)).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    const review = await addReviewedReferral();
    await deleteReview(review);

    await expect(deleteReview(review)).resolves.toBeNull();
  });

  it.each([false, true])(
    'passes hidden=%s on to the next review',
    async hidden => {
      const review = await addReviewedReferral();
      await updateDocument(review.path, { hidden });

      await deleteReview(review);
      await createReview(review.referral);

      expect(await readCollection('reviews')).toMatchObject([{ hidden }]);
    },
  );
});
