import { screen, waitFor } from '@testing-library/react-native';
import {
  failRequests,
  restoreNetwork,
  suspendRequests,
} from '../../../__tests__/support/network';
import { seedReferral } from '../../../__tests__/support/referralData';
import {
  createDevice,
  createSignedInDevice,
  getUserId,
  launchApp,
  restartDevice,
} from '../../../__tests__/support/testDevice';
import { captureTimeouts } from '../../../__tests__/support/timers';
import { pressButton } from '../../../__tests__/support/userActions';

it('is in Polish on a Polish phone', async () => {
  launchApp(createDevice({ languageCode: 'pl' }));

  expect(
    await screen.findByRole('button', { name: 'Rozpocznij' }),
  ).toBeVisible();
});

it('is in English on a phone in another language', async () => {
  launchApp(createDevice({ languageCode: 'de' }));

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

it('hides the splash screen', async () => {
  const device = createDevice();

  launchApp(device);

  await waitFor(() => expect(device.splashScreen.hide).toHaveBeenCalled());
});

it('offers a retry and signs nobody in when sign-in fails', async () => {
  const device = createDevice();
  launchApp(device);
  failRequests('accounts:signUp');

  await pressButton('Start');

  expect(await screen.findByText(/^Could not connect/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(device.firebase.auth.currentUser).toBeNull();
});

it('offers a retry when sign-in is slow', async () => {
  launchApp(createDevice());
  const signUpRequests = suspendRequests('accounts:signUp');
  const fireTimeouts = captureTimeouts(15000);
  await pressButton('Start');
  await waitFor(() => expect(signUpRequests).toHaveBeenCalled());

  fireTimeouts();

  expect(await screen.findByText(/^This is taking too long/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('reuses the sign-in when a retry follows a failed account creation', async () => {
  const device = createDevice();
  launchApp(device);
  failRequests('/createAccount');
  await pressButton('Start');
  await screen.findByText(/^Could not connect/);
  const firstUserId = getUserId(device);
  restoreNetwork();

  await pressButton('Try again');

  expect(await screen.findByText('Add your first referral')).toBeVisible();
  expect(getUserId(device)).toBe(firstUserId);
});

it('is skipped after a restart, which keeps the sign-in', async () => {
  const device = await createSignedInDevice();
  await seedReferral(device, { label: 'Mum' });

  launchApp(await restartDevice(device));

  expect(await screen.findByText('Mum')).toBeVisible();
});
