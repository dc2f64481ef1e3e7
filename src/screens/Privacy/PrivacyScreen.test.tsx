import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createDevice,
  createSignedInDevice,
  launchApp,
} from '../../../__tests__/support/testDevice';
import {
  expectToast,
  pressButton,
} from '../../../__tests__/support/userActions';

it('opens from Welcome, before an account exists', async () => {
  launchApp(createDevice());

  await pressButton('Privacy');

  expect(await screen.findByText('Turnus is not an NFZ app')).toBeVisible();
});

it('opens from Settings and states the retention period', async () => {
  launchApp(await createSignedInDevice());
  await pressButton('Settings');

  await pressButton('About and privacy');

  expect(
    await screen.findByText(/do not open the app for 24 months/),
  ).toBeVisible();
});

it('links to the official page', async () => {
  launchApp(createDevice());
  await pressButton('Privacy');

  await pressButton('Official NFZ page');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://skierowania.nfz.gov.pl/',
  );
});

it('says so when no app can open the link', async () => {
  const device = createDevice();
  launchApp(device);
  await pressButton('Privacy');
  Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

  await pressButton('Official NFZ page');

  await expectToast(device, 'This device has no app that can open this');
});
