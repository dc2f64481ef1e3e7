import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  dropResponses,
  restoreNetwork,
  suspendRequests,
} from '../../../__tests__/support/network';
import { readDocument } from '../../../__tests__/support/serverData';
import {
  createSignedInDevice,
  getUserId,
  launchApp,
  restartDevice,
} from '../../../__tests__/support/testDevice';
import {
  launchWithReferral,
  pressButton,
  pressSwitch,
  setIsOnline,
  typeText,
} from '../../../__tests__/support/userActions';

async function openSettings() {
  const device = await createSignedInDevice();
  launchApp(device);
  await pressButton('Settings');
  return device;
}

it('stores the daily check setting on the server', async () => {
  const device = await openSettings();

  await pressSwitch('Daily check');

  await waitFor(async () =>
    expect(await readDocument(`users/${getUserId(device)}`)).toMatchObject({
      autoCheck: false,
    }),
  );
  expect(screen.getByRole('switch', { name: 'Daily check' })).not.toBeChecked();
});

it('reverts the daily check setting when it cannot be saved', async () => {
  const device = await openSettings();
  setIsOnline(device, false);

  await pressSwitch('Daily check');

  expect(await screen.findByText(/^The change was not saved/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Daily check' })).toBeChecked();
});

it('keeps the chosen language after a restart', async () => {
  const device = await openSettings();
  await pressButton('Language');
  fireEvent.press(screen.getByRole('radio', { name: 'Polski' }));
  await screen.findByRole('heading', { name: 'Ustawienia' });

  launchApp(await restartDevice(device));

  expect(
    await screen.findByRole('heading', { name: 'Skierowania' }),
  ).toBeVisible();
});

it.each([
  [' Sosna ', 'Sosna'],
  ['Al', 'Use 3 to 20 characters'],
  ['N.F.Z.', /^This nickname could mislead/],
])('answers the nickname "%s" with %s', async (nickname, expectedText) => {
  await openSettings();
  await pressButton('Nickname');

  await typeText('Nickname', nickname);
  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^Turnus \d+\.\d+\.\d+$/)).toBeVisible();
});

describe('Delete all my data', () => {
  async function confirmDeletion() {
    await pressButton('Settings');
    await pressButton('Delete all my data');
    await pressButton('Delete everything');
  }

  it('shows progress', async () => {
    await launchWithReferral();
    suspendRequests('/deleteAllData');

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Deleting…' })).toBeBusy();
  });

  it('returns to Welcome with nothing left on the server', async () => {
    const { referral } = await launchWithReferral();

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Start' });
    expect(await readDocument(`users/${referral.ownerId}`)).toBeUndefined();
    expect(await readDocument(`referrals/${referral.id}`)).toBeUndefined();
  });

  it('leaves neither the user id nor the number on the device', async () => {
    const { device, referral } = await launchWithReferral();

    await confirmDeletion();
    await screen.findByRole('button', { name: 'Start' });

    const { storage } = await restartDevice(device);
    const storedText = JSON.stringify([...storage.items]);
    expect(storedText).not.toContain(referral.ownerId);
    expect(storedText).not.toContain(referral.referralNumber);
  });

  it('completes when repeated after its response was lost', async () => {
    await launchWithReferral();
    dropResponses('/deleteAllData');
    await confirmDeletion();
    await screen.findByText(/^Could not connect/);
    restoreNetwork();

    await pressButton('Delete everything');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('lets the user start a new, empty account', async () => {
    const { device, referral } = await launchWithReferral();
    await confirmDeletion();

    await pressButton('Start');

    expect(await screen.findByText('Add your first referral')).toBeVisible();
    expect(getUserId(device)).not.toBe(referral.ownerId);
  });
});
