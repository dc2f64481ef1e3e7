import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { suspendRequests } from '../../__tests__/support/network';
import {
  MOVED_RECORD,
  runServerCheck,
  seedEarlierReadings,
} from '../../__tests__/support/referralData';
import {
  readDocument,
  updateDocument,
} from '../../__tests__/support/serverData';
import {
  createSignedInDevice,
  getUserId,
  launchApp,
  restartDevice,
} from '../../__tests__/support/testDevice';
import {
  launchWithReferral,
  returnToForeground,
  setIsOnline,
} from '../../__tests__/support/userActions';
import { deleteReferral } from '../services/api/referralApi';

it('syncs on return to the foreground', async () => {
  const { device, referral } = await launchWithReferral();
  await runServerCheck(device, referral, MOVED_RECORD);

  returnToForeground();

  expect(await screen.findByText('1800')).toBeVisible();
});

it('syncs on reconnection', async () => {
  const { device, referral } = await launchWithReferral();
  setIsOnline(device, false);
  await runServerCheck(device, referral, MOVED_RECORD);

  setIsOnline(device, true);

  expect(await screen.findByText('1800')).toBeVisible();
});

it('renders the device copy while no request is answered', async () => {
  const { device } = await launchWithReferral();
  suspendRequests('127.0.0.1');

  launchApp(await restartDevice(device));

  expect(await screen.findByText('1843')).toBeVisible();
});

it('removes nothing when a read fails', async () => {
  const { device } = await launchWithReferral();
  await disableNetwork(device.firebase.firestore);

  returnToForeground();

  expect(await screen.findByText(/^Offline – last checked/)).toBeVisible();
  expect(screen.getByText('1843')).toBeVisible();
});

it('removes a referral that a successful read no longer returns', async () => {
  const { device, referral } = await launchWithReferral();
  await deleteReferral(device.firebase, referral.id);

  returnToForeground();

  expect(await screen.findByText('Add your first referral')).toBeVisible();
});

it('fetches only the readings that it lacks', async () => {
  const { device, referral } = await launchWithReferral();
  // Older than the device's last reading: only a full download would include it.
  await seedEarlierReadings(referral, [{ daysAgo: 7, queuePosition: 5000 }]);
  await runServerCheck(device, referral, MOVED_RECORD);

  returnToForeground();

  expect(await screen.findByLabelText('43 places forward')).toBeVisible();
});

it.each([
  ['truncated', '{"entries":"{'],
  ['of the wrong shape', '{"entries":"[1]","isLoaded":"true"}'],
])('rebuilds a device copy that is %s', async (_description, storedText) => {
  const { device } = await launchWithReferral();
  const restartedDevice = await restartDevice(device);
  await restartedDevice.storage.setItem('persist:deviceCopy', storedText);

  launchApp(restartedDevice);

  expect(await screen.findByText('1843')).toBeVisible();
});

it('does not call an account empty when its list could not be loaded', async () => {
  const device = await createSignedInDevice();
  await disableNetwork(device.firebase.firestore);

  launchApp(device);

  expect(
    await screen.findByText('Could not load your referrals'),
  ).toBeVisible();
});

it('records the visit that postpones the retention deadline', async () => {
  const device = await createSignedInDevice();
  const userPath = `users/${getUserId(device)}`;
  await updateDocument(userPath, { lastSeenAt: new Date('2025-01-01') });

  launchApp(device);

  await waitFor(async () => {
    const { lastSeenAt, createdAt } = await readDocument(userPath);
    expect(lastSeenAt.toMillis()).toBeGreaterThan(createdAt.toMillis());
  });
});
