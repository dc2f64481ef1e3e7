import type * as z from 'zod';
import {
  createReviewRequestSchema,
  deleteReviewRequestSchema,
  joinRoomRequestSchema,
  referralIdRequestSchema,
  refusalDetailsSchema,
  reportContentRequestSchema,
  reportCrashRequestSchema,
  updateReviewRequestSchema,
} from './callableApi';
import { getFieldErrors } from './fieldErrors';

const REVIEW_CONTENT = { rating: 4, body: 'Dobre zabiegi i miła obsługa.' };

function validateRequest(schema: z.ZodType, request: unknown) {
  const { error } = schema.safeParse(request);
  return error ? getFieldErrors(error) : {};
}

describe('a document id', () => {
  it.each([
    'Xk3vQ9mB2aLp0ZrT7yWc',
    '3f2b8c1e-5d4a-4b7e-9c60-1a2b3c4d5e6f',
    'jodla-ciechocinek_2026-04-20',
  ])('can be %s', referralId => {
    expect(validateRequest(referralIdRequestSchema, { referralId })).toEqual(
      {},
    );
  });

  it.each([
    ['empty', ''],
    ['a path', 'users/owner'],
    ['a relative segment', '..'],
    ['reserved by Firestore', '__id__'],
    ['over 400 characters', 'a'.repeat(401)],
    ['a number', 7],
  ])('cannot be %s', (_, referralId) => {
    expect(validateRequest(referralIdRequestSchema, { referralId })).toEqual({
      referralId: 'invalidId',
    });
  });
});

describe.each([
  ['joinRoom', joinRoomRequestSchema, { referralId: 'r1', nickname: 'Basia' }],
  [
    'createReview',
    createReviewRequestSchema,
    { ...REVIEW_CONTENT, referralId: 'r1', nickname: 'Basia' },
  ],
  [
    'updateReview',
    updateReviewRequestSchema,
    { ...REVIEW_CONTENT, reviewId: 'r1' },
  ],
  ['deleteReview', deleteReviewRequestSchema, { reviewId: 'r1' }],
])('the %s request', (_, schema, request) => {
  it('drops server-only fields', () => {
    const input = { ...request, userId: 'other-user', hidden: false };

    expect(schema.parse(input)).toEqual(request);
  });

  it('requires every field', () => {
    const fieldErrors = validateRequest(schema, {});

    expect(Object.keys(fieldErrors)).toEqual(Object.keys(request));
  });
});

describe('the reportContent request', () => {
  it.each([
    ['a review', {}, {}],
    ['a message', { targetType: 'message', roomId: 'room' }, {}],
    [
      'a message without roomId',
      { targetType: 'message' },
      { roomId: 'invalidId' },
    ],
    [
      'an unknown targetType',
      { targetType: 'user' },
      { targetType: expect.any(String) },
    ],
    ['a blank reason', { reason: ' ' }, { reason: 'reportReasonRequired' }],
    ['a reason of 200 characters', { reason: 'a'.repeat(200) }, {}],
    [
      'a reason of 201 characters',
      { reason: 'a'.repeat(201) },
      { reason: 'reportReasonTooLong' },
    ],
  ])('validates %s', (_, overrides, expectedErrors) => {
    const request = {
      targetType: 'review',
      targetId: 'r1',
      reason: 'Spam',
      ...overrides,
    };

    expect(validateRequest(reportContentRequestSchema, request)).toEqual(
      expectedErrors,
    );
  });
});

describe('the reportCrash request', () => {
  const request = {
    name: 'a'.repeat(100),
    message: 'a'.repeat(1000),
    stack: 'a'.repeat(8000),
  };

  it('accepts fields of the maximum length', () => {
    expect(validateRequest(reportCrashRequestSchema, request)).toEqual({});
  });

  it.each(['name', 'message', 'stack'] as const)(
    'rejects a longer %s',
    fieldName => {
      const input = { ...request, [fieldName]: `${request[fieldName]}a` };

      expect(validateRequest(reportCrashRequestSchema, input)).toHaveProperty(
        fieldName,
      );
    },
  );
});

describe('refusalDetailsSchema', () => {
  it.each([
    { reason: 'banned' },
    { reason: 'invalidInput', fieldErrors: { label: 'labelRequired' } },
  ])('accepts %j', details => {
    expect(refusalDetailsSchema.parse(details)).toEqual(details);
  });

  it.each([undefined, { reason: 'unknownReason' }])('rejects %j', details => {
    expect(refusalDetailsSchema.safeParse(details).success).toBe(false);
  });
});
