import {
  applyAttempt,
  applyDelivery,
  applyEdit,
  applyFailure,
  createMessageDraft,
} from './messageDraft';

const STORED_MESSAGE = { id: 'first', body: 'Hello' };
const PENDING_DRAFT = applyAttempt(
  applyEdit(createMessageDraft('first'), ' Hello\n'),
  'Hello',
);
const FAILED_DRAFT = applyFailure(PENDING_DRAFT, 'first', new Error('timeout'));

it('starts an empty draft with the next id after a delivery', () => {
  const draft = applyDelivery(PENDING_DRAFT, STORED_MESSAGE, 'second');

  expect(draft).toEqual({
    messageId: 'second',
    text: '',
    pendingBody: null,
    error: null,
    isEarlierVersionSent: false,
  });
});

it('keeps the id and the text after a failure', () => {
  expect(FAILED_DRAFT).toMatchObject({
    messageId: 'first',
    text: ' Hello\n',
    pendingBody: null,
  });
});

it.each([
  ['appended in flight', PENDING_DRAFT, 'Hello again', 'again', false],
  ['replaced in flight', PENDING_DRAFT, 'Hi', 'Hi', true],
  ['appended after a failure', FAILED_DRAFT, 'Hello all', 'Hello all', true],
  ['erased after a failure', FAILED_DRAFT, '', '', false],
])(
  'keeps the unsent part of text that was %s',
  (_, initialDraft, editedText, text, isEarlierVersionSent) => {
    const editedDraft = applyEdit(initialDraft, editedText);

    const draft = applyDelivery(editedDraft, STORED_MESSAGE, 'second');

    expect(draft).toMatchObject({ text, isEarlierVersionSent });
  },
);

it('ignores a repeated delivery of the previous message', () => {
  const draft = applyEdit(createMessageDraft('second'), 'Hello');

  expect(applyDelivery(draft, STORED_MESSAGE, 'third')).toBe(draft);
});

it('ignores a failure of the previous message', () => {
  const draft = createMessageDraft('second');

  expect(applyFailure(draft, 'first', new Error('timeout'))).toBe(draft);
});
