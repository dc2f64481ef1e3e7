import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import {
  launchAsMember,
  openChat,
  openEmptyRoom,
  seedMember,
  seedMessage,
} from '../../../__tests__/support/chatData';
import {
  getRelativeDate,
  QUEUED_RECORD,
  runServerCheck,
} from '../../../__tests__/support/referralData';
import { updateDocument } from '../../../__tests__/support/serverData';
import { captureTimeouts } from '../../../__tests__/support/timers';
import {
  pressButton,
  setIsOnline,
} from '../../../__tests__/support/userActions';
import { deleteReferral } from '../../services/api/referralApi';

it('names the facility, the start date and the participant count', async () => {
  const { roomId, record } = await openEmptyRoom();

  await seedMember(roomId, 'Basia');

  expect(
    await screen.findByText(/^From \d+ \w+ \d{4} · 2 participants$/),
  ).toBeVisible();
  expect(
    screen.getByRole('heading', { name: record.facilityName }),
  ).toBeVisible();
  expect(screen.getByText('No messages yet')).toBeVisible();
});

it('lists the participants and the rules in a sheet', async () => {
  const { roomId } = await launchAsMember();
  await seedMember(roomId, 'Basia');
  await openChat();

  await pressButton('About this chat');

  expect(screen.getByText('Basia, Sosna (you)')).toBeVisible();
  expect(screen.getByText('Never send money')).toBeVisible();
});

it('shows the time and the nickname, or "former participant"', async () => {
  const { roomId } = await launchAsMember();
  const userId = await seedMember(roomId, 'Basia');
  const createdAt = new Date(2025, 4, 20, 9, 14);
  await seedMessage(roomId, { userId, body: 'Hello', createdAt });
  await seedMessage(roomId, { body: 'Goodbye', createdAt });

  await openChat();

  expect(await screen.findByLabelText(/Hello/)).toHaveTextContent(
    'BasiaHello09:14',
  );
  expect(screen.getByLabelText(/Goodbye/)).toHaveTextContent(
    'former participantGoodbye09:14',
  );
});

it('starts each day with one separator', async () => {
  const { device, roomId } = await launchAsMember();
  const today = '2025-06-10';
  device.clock.advanceTime(Date.parse(`${today}T12:00`) - Date.now());
  for (const date of ['2025-05-20', '2025-06-09', today, today]) {
    const createdAt = new Date(`${date}T00:00`);
    await seedMessage(roomId, { body: 'Hello', createdAt });
  }

  await openChat();

  expect(await screen.findByText('20 May 2025')).toBeVisible();
  expect(screen.getByText('Yesterday')).toBeVisible();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

it('is read-only after the deadline', async () => {
  const { roomId, userId } = await launchAsMember();
  await seedMessage(roomId, { body: 'Hello' });
  await updateDocument(`chatRooms/${roomId}/members/${userId}`, {
    writableUntil: new Date(0),
  });

  await openChat();

  expect(await screen.findByText('Hello')).toBeVisible();
  expect(screen.getByText(/closed 30 days after the stay/)).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('keeps loaded messages offline, and catches up on reconnection', async () => {
  const { device, roomId } = await openEmptyRoom();
  await seedMessage(roomId, { body: 'Before' });
  await screen.findByText('Before');

  setIsOnline(device, false);
  await seedMessage(roomId, { body: 'Meanwhile' });

  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.getByText('Before')).toBeVisible();
  setIsOnline(device, true);
  expect(await screen.findByText('Meanwhile')).toBeVisible();
  expect(screen.queryByText('Needs connection')).toBeNull();
});

it('shows "Needs connection" while the listeners are dropped on an online device', async () => {
  const { device, roomId } = await openEmptyRoom();
  const fireTimeouts = captureTimeouts(8000);

  await disableNetwork(device.firebase.firestore);

  await waitFor(() => {
    fireTimeouts();
    expect(screen.getByText('Needs connection')).toBeVisible();
  });
  await seedMessage(roomId, { body: 'Meanwhile' });
  await enableNetwork(device.firebase.firestore);
  expect(await screen.findByText('Meanwhile')).toBeVisible();
});

it('shows an error for a malformed document until it is corrected', async () => {
  const { roomId } = await launchAsMember();
  const messagePath = await seedMessage(roomId, { body: 7 });

  await openChat();

  expect(await screen.findByText('Could not load the chat')).toBeVisible();
  await pressButton('Try again');
  expect(screen.getByLabelText('Loading')).toBeVisible();
  await screen.findByText('Could not load the chat');
  await updateDocument(messagePath, { body: 'Hello' });
  expect(await screen.findByText('Hello')).toBeVisible();
});

it('ends access when the stay moves, and then offers the new room', async () => {
  const { device, referral, record } = await openEmptyRoom();

  await runServerCheck(device, referral, {
    ...record,
    stayStart: getRelativeDate(40),
  });

  await screen.findByText('This chat is no longer available');
  await pressButton('See the referral');
  expect(await screen.findByText(/^New dates/)).toBeVisible();
  await pressButton('Chat');
  expect(await screen.findByLabelText('Nickname')).toBeVisible();
});

it('ends access when the stay is cancelled', async () => {
  const { device, referral } = await openEmptyRoom();

  await runServerCheck(device, referral, QUEUED_RECORD);

  await pressButton('See the referral');
  expect(await screen.findByText(/^The stay has been cancelled/)).toBeVisible();
  expect(screen.queryByText('Chat')).toBeNull();
});

it('returns to the list when the referral is deleted', async () => {
  const { device, referral } = await openEmptyRoom();

  await deleteReferral(device.firebase, referral.id);

  expect(await screen.findByText('Add your first referral')).toBeVisible();
});
