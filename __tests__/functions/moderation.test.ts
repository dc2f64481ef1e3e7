import {
  addMember,
  addReferral,
  createReview,
  reportMessage,
  reportReview,
  runMessageTrigger,
  seedMessage,
  setMessageHidden,
} from './support/actions';
import { backend, setUpBackend } from './support/backend';
import {
  findPathsContaining,
  readCollection,
  readDocument,
  updateDocument,
} from './support/database';
import { ASSIGNED_RECORD, REVIEW_BODY, START_TIME } from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

describe('reportContent', () => {
  it('stores the path, author and text of a message', async () => {
    const { ownerId } = await addMember();
    const message = await seedMessage('author');

    await reportMessage(ownerId, message);

    expect(await readCollection('reports')).toEqual([
      {
        targetType: 'message',
        targetId: message.messageId,
        targetPath: message.path,
        targetAuthorId: 'author',
        targetBody: 'Send me money',
        reporterId: ownerId,
        reason: 'Fraud',
        createdAt: START_TIME,
      },
    ]);
  });

  it('stores the text of a message that is already hidden', async () => {
    const { ownerId } = await addMember();
    const message = await seedMessage('author');
    await setMessageHidden(message, true);

    await reportMessage(ownerId, message);

    expect(await readCollection('reports')).toMatchObject([
      { targetBody: 'Send me money' },
    ]);
  });

  it('stores one report per reporter and target', async () => {
    const first = await addMember('Halina');
    const second = await addMember('Zbyszek');
    const message = await seedMessage('author');

    await reportMessage(first.ownerId, message, 'Fraud');
    await reportMessage(first.ownerId, message, 'Insult');
    await reportMessage(second.ownerId, message, 'Spam');

    expect(await readCollection('reports', 'reason')).toMatchObject([
      { reason: 'Fraud' },
      { reason: 'Spam' },
    ]);
  });

  it('stores the path, author and text of a review', async () => {
    const authorReferral = await addReferral(ASSIGNED_RECORD);
    const reviewId = await createReview(authorReferral);
    const { ownerId } = await addReferral(ASSIGNED_RECORD);

    await reportReview(ownerId, reviewId);

    expect(await readCollection('reports')).toMatchObject([
      {
        targetPath: `reviews/${reviewId}`,
        targetAuthorId: authorReferral.ownerId,
        targetBody: REVIEW_BODY,
      },
    ]);
  });

  it('refuses a review of a facility that the reporter cannot read', async () => {
    const reviewId = await createReview(await addReferral(ASSIGNED_RECORD));
    const { ownerId } = await addReferral({
      ...ASSIGNED_RECORD,
      facilityTown: 'Ustka',
    });

    await expectRefusal(reportReview(ownerId, reviewId), 'documentNotFound');
  });

  it('refuses a hidden review', async () => {
    const reviewId = await createReview(await addReferral(ASSIGNED_RECORD));
    await updateDocument(`reviews/${reviewId}`, { hidden: true });
    const { ownerId } = await addReferral(ASSIGNED_RECORD);

    await expectRefusal(reportReview(ownerId, reviewId), 'documentNotFound');
  });
});

describe('redactHiddenMessage', () => {
  it('moves the body once, also when the event repeats', async () => {
    const message = await seedMessage('author');

    await setMessageHidden(message, true);
    await runMessageTrigger(message);

    expect(await readDocument(message.path)).toMatchObject({
      hidden: true,
      body: '',
    });
    expect(await readCollection('hiddenMessageBodies')).toEqual([
      { userId: 'author', body: 'Send me money' },
    ]);
  });

  it('restores the body when hidden is cleared', async () => {
    const message = await seedMessage('author');
    await setMessageHidden(message, true);

    await setMessageHidden(message, false);

    expect(await readDocument(message.path)).toMatchObject({
      hidden: false,
      body: 'Send me money',
    });
    expect(await readCollection('hiddenMessageBodies')).toEqual([]);
  });

  it('separates messages with one id in two rooms', async () => {
    const first = await seedMessage('author', { body: 'First' });
    const second = await seedMessage('author', {
      roomId: 'other-room',
      messageId: first.messageId,
    });
    await setMessageHidden(first, true);
    await setMessageHidden(second, true);

    await setMessageHidden(first, false);

    expect(await readDocument(first.path)).toMatchObject({ body: 'First' });
  });

  it('stores nothing for a message that was deleted before the event', async () => {
    const message = await seedMessage('author');
    await updateDocument(message.path, { hidden: true });
    await backend.firestore.doc(message.path).delete();

    await runMessageTrigger(message);

    expect(await findPathsContaining('author')).toEqual([]);
  });
});
