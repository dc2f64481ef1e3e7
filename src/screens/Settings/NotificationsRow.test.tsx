import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createAssignedRecord,
  MOVED_RECORD,
  QUEUED_RECORD,
  runServerCheck,
} from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
  restartDevice,
  syncDevice,
} from '../../../__tests__/support/testDevice';
import {
  launchWithReferral,
  pressButton,
  pressSwitch,
  returnToForeground,
} from '../../../__tests__/support/userActions';
import { runBackgroundSync } from '../../backgroundSync';

async function launchWithNotifications(options) {
  const launch = await launchWithReferral(options);
  await pressButton('Settings');
  await pressSwitch('Notifications');
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
  return launch;
}

async function launchWithDeniedPermission() {
  const device = await createSignedInDevice();
  device.notifications.requestPermission.mockResolvedValue(false);
  device.notifications.hasPermission.mockResolvedValue(false);
  launchApp(device);
  await pressButton('Settings');
  await pressSwitch('Notifications');
  await screen.findByText(/^Your phone blocks notifications/);
  return device;
}

it('neither notifies nor asks for permission by default', async () => {
  const { device, referral } = await launchWithReferral();
  await runServerCheck(device, referral, MOVED_RECORD);

  await syncDevice(device);

  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  expect(device.notifications.showNotification).not.toHaveBeenCalled();
});

it('notifies once about a new position', async () => {
  const { device, referral } = await launchWithNotifications();
  await runServerCheck(device, referral, MOVED_RECORD);

  await Promise.all([syncDevice(device), syncDevice(device)]);

  expect(device.notifications.showNotification.mock.calls).toEqual([
    [
      {
        referralId: referral.id,
        title: 'Mum',
        body: 'Place in the queue: was 1843, now 1800',
        channelName: 'Referral changes',
      },
    ],
  ]);
});

it('does not notify about a check that changed nothing', async () => {
  const { device, referral } = await launchWithNotifications();
  await runServerCheck(device, referral, QUEUED_RECORD);

  await syncDevice(device);

  expect(device.notifications.showNotification).not.toHaveBeenCalled();
});

it('replaces a label that holds a date of birth', async () => {
  const { device, referral } = await launchWithNotifications({
    label: 'Mum 14.03.1954',
  });
  await runServerCheck(device, referral, MOVED_RECORD);

  await syncDevice(device);

  expect(device.notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Referral' }),
  );
});

it('notifies from the background fetch that it registers', async () => {
  const { device, referral } = await launchWithNotifications();
  await runServerCheck(device, referral, MOVED_RECORD);
  const [runTask] = device.backgroundFetch.startFetching.mock.lastCall;

  await runTask();

  expect(device.notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('notifies from a background fetch while the app is closed', async () => {
  const { device, referral } = await launchWithNotifications();
  await runServerCheck(device, referral, createAssignedRecord());
  const closedDevice = await restartDevice(device);

  await runBackgroundSync(closedDevice);

  expect(closedDevice.notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'New: a stay has been assigned' }),
  );
});

it('opens the referral of a pressed notification', async () => {
  const { device, referral } = await launchWithNotifications();

  act(() => device.notifications.pressNotification(referral.id));

  expect(await screen.findByRole('heading', { name: 'Mum' })).toBeVisible();
});

it('opens the list when the referral of a pressed notification is gone', async () => {
  const { device } = await launchWithNotifications();

  act(() => device.notifications.pressNotification('deleted-referral'));

  expect(
    await screen.findByRole('heading', { name: 'Referrals' }),
  ).toBeVisible();
});

it('points to the phone settings after a denied permission', async () => {
  await launchWithDeniedPermission();

  expect(
    screen.getByRole('button', { name: 'Open phone settings' }),
  ).toBeVisible();
});

it('drops the warning once the permission is granted in the phone settings', async () => {
  const device = await launchWithDeniedPermission();
  device.notifications.hasPermission.mockResolvedValue(true);

  returnToForeground();

  await waitFor(() =>
    expect(
      screen.queryByText(/^Your phone blocks notifications/),
    ).not.toBeOnTheScreen(),
  );
});
