import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { normalizeNickname } from '../../domain/nickname';
import { joinRoom } from '../../src/services/api/chatApi';
import { findDocuments, writeDocument } from './serverData';
import {
  launchWithStay,
  openReferral,
  pressButton,
  typeText,
} from './userActions';

/** Launches the app as "Sosna", the only member of a room. */
export async function launchAsMember() {
  const stay = await launchWithStay();
  await joinRoom(stay.device.firebase, {
    referralId: stay.referral.id,
    nickname: 'Sosna',
  });
  return stay;
}

/** Adds a member without an account, and returns the user id. */
export async function seedMember(roomId, nickname) {
  const userId = randomUUID();
  await writeDocument(`chatRooms/${roomId}/members/${userId}`, {
    roomId,
    userId,
    nickname,
    normalizedNickname: normalizeNickname(nickname),
    joinedAt: new Date(),
    writableUntil: new Date(),
  });
  return userId;
}

/** Returns the path of the new message. */
export async function seedMessage(roomId, fields) {
  const path = `chatRooms/${roomId}/messages/${randomUUID()}`;
  await writeDocument(path, {
    roomId,
    userId: randomUUID(),
    createdAt: new Date(),
    hidden: false,
    ...fields,
  });
  return path;
}

/** Adds "Message 1" to "Message <messageCount>", oldest first. `getFields` receives each number. */
export function seedHistory(roomId, messageCount, getFields = () => ({})) {
  return Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      seedMessage(roomId, {
        body: `Message ${index + 1}`,
        createdAt: new Date(2025, 4, 20, 12, 0, index),
        ...getFields(index + 1),
      }),
    ),
  );
}

/** Oldest first. */
export async function readMessageBodies(roomId) {
  const messages = await findDocuments(
    `chatRooms/${roomId}/messages`,
    'roomId',
    roomId,
  );
  return messages
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(message => message.body);
}

export function setLastMessageAt(userId, lastMessageAt) {
  return writeDocument(`rateLimits/${userId}`, { lastMessageAt });
}

/** Opens the chat from the list. */
export async function openChat(app = screen) {
  await openReferral('Mum', app);
  await pressButton('Chat', app);
}

/** Waits for the first snapshots: the emulator can omit a write that commits while a listener starts. */
export async function openEmptyRoom() {
  const stay = await launchAsMember();
  await openChat();
  await screen.findByText('You are the first person here');
  return stay;
}

export async function submitNickname(nickname, app = screen) {
  await typeText('Nickname', nickname, app);
  await pressButton('Join the chat', app);
}

export async function sendText(text, app = screen) {
  await typeText('Message', text, app);
  await pressButton('Send', app);
}

export function expectInputText(text) {
  return waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text),
  );
}

/** FlashList's Jest setup measures each item as 100 dp and the list as 900 dp. */
export function scrollMessages({ offsetDp, itemCount }) {
  const list = screen.getByLabelText('Messages');
  fireEvent(list, 'scrollBeginDrag');
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetDp },
      contentSize: { width: 400, height: itemCount * 100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}
