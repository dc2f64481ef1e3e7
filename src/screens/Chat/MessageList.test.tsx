import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAsMember,
  openChat,
  scrollMessages,
  seedHistory,
  seedMessage,
  sendText,
} from '../../../__tests__/support/chatData';
import { pressButton } from '../../../__tests__/support/userActions';
import { getAppRuntime } from '../../appRuntime';
import { blockUser } from '../../redux/slices/blockedUsersSlice';

async function openHistory(messageCount, isBlocked = () => false) {
  const { device, roomId } = await launchAsMember();
  const blockedUser = { userId: `blocked-${roomId}`, nickname: 'Ela' };
  getAppRuntime(device).store.dispatch(blockUser(blockedUser));
  await seedHistory(roomId, messageCount, messageNumber =>
    isBlocked(messageNumber) ? { userId: blockedUser.userId } : {},
  );
  await openChat();
  return roomId;
}

function expectItemCount(itemCount) {
  return waitFor(() =>
    expect(
      screen.UNSAFE_getByProps({ 'aria-label': 'Messages' }).props.data,
    ).toHaveLength(itemCount),
  );
}

it('opens at the newest message and loads only the newest 50', async () => {
  await openHistory(120);

  expect(await screen.findByText('Message 120')).toBeVisible();
  await expectItemCount(50);
});

it('loads older messages on scrolling up', async () => {
  await openHistory(120);
  await screen.findByText('Message 120');

  scrollMessages({ offsetDp: 0, itemCount: 50 });

  await expectItemCount(100);
});

it('offers earlier messages by a button until the first is loaded', async () => {
  await openHistory(60);

  await pressButton('Earlier messages');

  await expectItemCount(60);
  expect(screen.queryByText('Earlier messages')).toBeNull();
});

it('opens past a page that a blocked user wrote', async () => {
  await openHistory(110, messageNumber => messageNumber > 2);

  expect(await screen.findByText('Message 2')).toBeVisible();
  await expectItemCount(2);
});

it('scrolls up past a page that a blocked user wrote most of', async () => {
  await openHistory(
    130,
    messageNumber => messageNumber > 32 && messageNumber <= 100,
  );
  await screen.findByText('Message 130');

  scrollMessages({ offsetDp: 0, itemCount: 30 });

  await expectItemCount(62);
});

it('counts the messages that arrive while scrolled up, and scrolls to them', async () => {
  const roomId = await openHistory(40);
  await screen.findByText('Message 40');
  scrollMessages({ offsetDp: 1000, itemCount: 40 });

  await seedMessage(roomId, { body: 'First new' });
  await seedMessage(roomId, { body: 'Second new' });

  await pressButton('2 new messages');
  expect(await screen.findByText('Second new')).toBeVisible();
  expect(screen.queryByText('2 new messages')).toBeNull();
});

it("scrolls to the user's own new message", async () => {
  await openHistory(40);
  await screen.findByText('Message 40');
  scrollMessages({ offsetDp: 1000, itemCount: 40 });
  await screen.findByLabelText('Go to the newest message');

  await sendText('Hello');

  expect(await screen.findByLabelText(/^You: Hello/)).toBeVisible();
  await waitFor(() =>
    expect(screen.queryByLabelText(/new(est)? message/)).toBeNull(),
  );
});
