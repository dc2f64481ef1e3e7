import { screen } from '@testing-library/react-native';
import {
  openChat,
  seedMember,
  submitNickname,
} from '../../../__tests__/support/chatData';
import {
  getRelativeDate,
  runServerCheck,
} from '../../../__tests__/support/referralData';
import { updateDocument } from '../../../__tests__/support/serverData';
import {
  launchWithStay,
  pressButton,
} from '../../../__tests__/support/userActions';
import { getAppRuntime } from '../../appRuntime';
import { setNickname } from '../../redux/slices/settingsSlice';

it('states the rules and that joining accepts them', async () => {
  await launchWithStay();

  await openChat();

  expect(
    await screen.findByText('By joining, you accept these rules.'),
  ).toBeVisible();
  expect(screen.getByText('Do not share your address')).toBeVisible();
  expect(screen.getByText('Never send money')).toBeVisible();
});

it('suggests the nickname from Settings', async () => {
  const { device } = await launchWithStay();
  getAppRuntime(device).store.dispatch(setNickname('Sosna'));

  await openChat();

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Sosna');
});

it('returns to the detail screen on Back', async () => {
  await launchWithStay();
  await openChat();
  await screen.findByLabelText('Nickname');

  await pressButton('Back');

  expect(await screen.findByText('Prepare for the stay')).toBeVisible();
});

it('makes the first nickname the default', async () => {
  await launchWithStay();
  await openChat();

  await submitNickname('  Sosna ');

  await screen.findByText('You are the first person here');
  await pressButton('Back');
  await screen.findByText('Prepare for the stay');
  await pressButton('Back');
  await pressButton('Settings');
  expect(await screen.findByText('Sosna')).toBeVisible();
});

it.each([
  ['Al', /^Use 3 to 20 characters/],
  ['Moderator', /^This nickname could mislead others/],
  ['lucja', /^Someone in this chat already has this nickname/],
])('refuses the nickname %s and keeps it', async (nickname, expectedError) => {
  const { roomId } = await launchWithStay();
  await seedMember(roomId, 'Łucja');
  await openChat();

  await submitNickname(nickname);

  expect(await screen.findByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(nickname);
});

it('offers no prompt to a banned user', async () => {
  const { userId } = await launchWithStay();
  await updateDocument(`users/${userId}`, { banned: true });

  await openChat();

  expect(await screen.findByText(/^A moderator has blocked you/)).toBeVisible();
  expect(screen.queryByLabelText('Nickname')).toBeNull();
});

it('offers no prompt after the deadline', async () => {
  await launchWithStay({
    stayStart: getRelativeDate(-61),
    stayEnd: getRelativeDate(-40),
  });

  await openChat();

  expect(
    await screen.findByText('This chat closed 30 days after the stay'),
  ).toBeVisible();
  expect(screen.queryByLabelText('Nickname')).toBeNull();
});

it('says so when the stay has moved since the last sync', async () => {
  const { device, referral, record } = await launchWithStay();
  await openChat();
  await screen.findByLabelText('Nickname');
  const movedRecord = { ...record, stayStart: getRelativeDate(40) };
  await runServerCheck(device, referral, movedRecord);

  await submitNickname('Sosna');

  expect(
    await screen.findByText('This chat is no longer available'),
  ).toBeVisible();
});
