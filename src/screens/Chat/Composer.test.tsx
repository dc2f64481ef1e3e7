import { screen } from '@testing-library/react-native';
import { waitForPendingWrites } from 'firebase/firestore';
import { disableNetwork } from 'firebase/firestore';
import {
  expectInputText,
  openEmptyRoom,
  readMessageBodies,
  sendText,
  setLastMessageAt,
} from '../../../__tests__/support/chatData';
import { interceptNextCommit } from '../../../__tests__/support/firestoreCommits';
import { syncDevice } from '../../../__tests__/support/testDevice';
import { captureTimeouts } from '../../../__tests__/support/timers';
import {
  pressButton,
  setIsOnline,
  typeText,
} from '../../../__tests__/support/userActions';

const NO_CONNECTION = /^Could not connect/;
const EARLIER_VERSION_SENT = /^The earlier text was delivered/;

async function startSuspendedSend(text) {
  const commit = interceptNextCommit(text);
  await sendText(text);
  return commit;
}

/** Stores `text` on the server while the app sees only a failed request. */
async function sendWithLostResponse(device, text) {
  // Stops the listeners; transactions do not use their connection.
  await disableNetwork(device.firebase.firestore);
  const commit = await startSuspendedSend(text);
  await commit.deliverWithoutResponse();
  commit.dropConnection();
  await screen.findByText(NO_CONNECTION);
}

it('sends the trimmed text and clears the input', async () => {
  const { roomId } = await openEmptyRoom();

  await sendText(' Hello\n');

  expect(await screen.findByLabelText(/^You: Hello/)).toBeVisible();
  await expectInputText('');
  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});

it('shows no countdown far from the limit', async () => {
  await openEmptyRoom();

  await typeText('Message', 'a'.repeat(899));

  expect(screen.queryByText(/characters left/)).toBeNull();
});

it.each([
  [990, '🙂', '10 characters left'],
  [1001, 'a', '1 character too many'],
])(
  'counts %i times "%s" as %s',
  async (characterCount, character, expectedText) => {
    await openEmptyRoom();

    await typeText('Message', character.repeat(characterCount));

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it.each([
  ['Write a message first', ' \n'],
  ['A message can have at most 1000 characters', 'a'.repeat(1001)],
])('refuses invalid text with "%s"', async (expectedError, text) => {
  await openEmptyRoom();

  await sendText(text);

  expect(await screen.findByText(expectedError)).toBeVisible();
  await expectInputText(text);
});

it('explains the rate limit and keeps the text', async () => {
  const { userId } = await openEmptyRoom();
  await setLastMessageAt(userId, new Date(Date.now() + 60000));

  await sendText('Hello');

  expect(await screen.findByText(/^Too fast/)).toBeVisible();
  await expectInputText('Hello');
});

it('asks before leaving with unsent text', async () => {
  await openEmptyRoom();
  await typeText('Message', 'Hello');

  await pressButton('Back');

  await pressButton('Keep editing');
  await expectInputText('Hello');
});

it('keeps text that is typed while a send is in flight', async () => {
  const { roomId } = await openEmptyRoom();
  const commit = await startSuspendedSend('Hello');

  await typeText('Message', 'Hello Who is here?');
  commit.resumeRequest();

  await expectInputText('Who is here?');
  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});

it('queues nothing offline, and keeps the text after reconnection', async () => {
  const { device, roomId } = await openEmptyRoom();
  setIsOnline(device, false);

  await sendText('Hello');
  await screen.findByText(NO_CONNECTION);
  setIsOnline(device, true);
  await waitForPendingWrites(device.firebase.firestore);
  await syncDevice(device);

  expect(await readMessageBodies(roomId)).toEqual([]);
  await expectInputText('Hello');
});

it('stores only the edited text when the dropped attempt arrives after the retry', async () => {
  const { roomId, userId } = await openEmptyRoom();
  const commit = await startSuspendedSend('Helo');
  commit.dropConnection();
  await screen.findByText(NO_CONNECTION);
  await expectInputText('Helo');

  await sendText('Hello');
  await expectInputText('');
  await setLastMessageAt(userId, new Date(0));
  await commit.deliverWithoutResponse();

  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});

it('does not duplicate a message whose response was lost', async () => {
  const { device, roomId, userId } = await openEmptyRoom();
  await sendWithLostResponse(device, 'Hello');
  await setLastMessageAt(userId, new Date(0));

  await pressButton('Send');

  await expectInputText('');
  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});

it('keeps text that was edited after a lost response, for a message of its own', async () => {
  const { device, roomId, userId } = await openEmptyRoom();
  await sendWithLostResponse(device, 'At 9');
  await setLastMessageAt(userId, new Date(0));

  await sendText('At 9:30');

  expect(await screen.findByText(EARLIER_VERSION_SENT)).toBeVisible();
  await expectInputText('At 9:30');
  await pressButton('Send');
  await expectInputText('');
  expect(await readMessageBodies(roomId)).toEqual(['At 9', 'At 9:30']);
});

it('clears the input and the error when the server finishes after the timeout', async () => {
  const { roomId } = await openEmptyRoom();
  const fireTimeouts = captureTimeouts(15000);
  const commit = await startSuspendedSend('Hello');
  fireTimeouts();
  await screen.findByText(/^This is taking too long/);
  await expectInputText('Hello');

  commit.resumeRequest();

  await expectInputText('');
  expect(screen.queryByText(/^This is taking too long/)).toBeNull();
  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});
