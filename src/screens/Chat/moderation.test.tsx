import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectInputText,
  launchAsMember,
  openChat,
  openEmptyRoom,
  readMessageBodies,
  seedMember,
  seedMessage,
  sendText,
} from '../../../__tests__/support/chatData';
import {
  findDocuments,
  updateDocument,
} from '../../../__tests__/support/serverData';
import {
  expectToast,
  pressButton,
  typeText,
} from '../../../__tests__/support/userActions';

const ADVERT = 'Mattresses for sale';
const BANNED = 'A moderator has blocked you from writing';
const TOO_LATE = 'A message can be deleted only within 5 minutes';

async function openRoomWithAdvert() {
  const { device, roomId, userId } = await launchAsMember();
  const messagePath = await seedMessage(roomId, {
    userId: await seedMember(roomId, 'Ela'),
    body: ADVERT,
  });
  await openChat();
  const bubble = await screen.findByLabelText(/^Ela: Mattresses/);
  return { device, userId, messagePath, bubble };
}

it("deletes the user's own message after a tap and a confirmation", async () => {
  const { roomId } = await openEmptyRoom();
  await sendText('Hello');

  fireEvent.press(await screen.findByText('Hello'));
  await pressButton('Delete');

  await screen.findByText('You are the first person here');
  expect(await readMessageBodies(roomId)).toEqual([]);
});

it('does not offer Delete after 5 minutes', async () => {
  const { device } = await openEmptyRoom();
  await sendText('Hello');
  const bubble = await screen.findByText('Hello');
  device.clock.advanceTime(5 * 60 * 1000);

  fireEvent.press(bubble);

  await expectToast(device, TOO_LATE);
  expect(screen.queryByText('Delete')).toBeNull();
});

it('explains a deletion that is confirmed too late', async () => {
  const { device, roomId, userId } = await openEmptyRoom();
  const messagePath = await seedMessage(roomId, { userId, body: 'Hello' });
  fireEvent.press(await screen.findByText('Hello'));
  await updateDocument(messagePath, { createdAt: new Date(0) });

  await pressButton('Delete');

  await expectToast(device, TOO_LATE);
  expect(await readMessageBodies(roomId)).toEqual(['Hello']);
});

it('reports a message with a reason after a long press', async () => {
  const { device, userId, messagePath, bubble } = await openRoomWithAdvert();

  fireEvent(bubble, 'longPress');
  await pressButton('Report');
  fireEvent.press(screen.getByText('Advertising or spam'));
  await pressButton('Send report');

  await expectToast(device, 'Thank you, the report has been sent');
  expect(await findDocuments('reports', 'reporterId', userId)).toMatchObject([
    {
      targetPath: messagePath,
      targetBody: ADVERT,
      reason: 'Advertising or spam',
    },
  ]);
});

it('requires a description for a report of something else', async () => {
  const { device, userId, bubble } = await openRoomWithAdvert();
  fireEvent(bubble, 'accessibilityAction');
  await pressButton('Report');
  fireEvent.press(screen.getByText('Something else'));

  await pressButton('Send report');
  await screen.findByText('Give a reason');
  await typeText('Describe the problem', 'Posts this daily');
  await pressButton('Send report');

  await expectToast(device, 'Thank you, the report has been sent');
  const [report] = await findDocuments('reports', 'reporterId', userId);
  expect(report.reason).toBe('Posts this daily');
});

it("hides a blocked user's messages until Unblock in Settings", async () => {
  const { bubble } = await openRoomWithAdvert();

  fireEvent(bubble, 'longPress');
  await pressButton('Block');
  await screen.findByText('Block “Ela”?');
  await pressButton('Block');

  await waitFor(() => expect(screen.queryByText('Block “Ela”?')).toBeNull());
  expect(screen.queryByText(ADVERT)).toBeNull();
  for (const name of ['Back', 'Back', 'Settings', 'Blocked users', 'Unblock']) {
    await pressButton(name);
  }
  await pressButton('Back');
  await pressButton('Back');
  await openChat();
  expect(await screen.findByText(ADVERT)).toBeVisible();
});

it('shows "Message removed" while a moderator hides the message', async () => {
  const { messagePath } = await openRoomWithAdvert();

  await updateDocument(messagePath, { hidden: true });

  expect(await screen.findByText('Message removed')).toBeVisible();
  expect(screen.queryByText(ADVERT)).toBeNull();
  await updateDocument(messagePath, { hidden: false });
  expect(await screen.findByText(ADVERT)).toBeVisible();
});

it('replaces the input when a moderator bans the user, who can still read', async () => {
  const { userId } = await openRoomWithAdvert();

  await updateDocument(`users/${userId}`, { banned: true });

  expect(await screen.findByText(BANNED)).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.getByText(ADVERT)).toBeVisible();
});

it('keeps text that was typed before a ban', async () => {
  const { userId } = await openEmptyRoom();
  await typeText('Message', 'Hello');

  await updateDocument(`users/${userId}`, { banned: true });

  await screen.findByText(BANNED);
  await expectInputText('Hello');
});
