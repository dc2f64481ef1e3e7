import { screen } from '@testing-library/react-native';
import { seedReferral } from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
} from '../../../__tests__/support/testDevice';
import { pressButton } from '../../../__tests__/support/userActions';

const RENDER_ERROR = new Error('render failed');

async function launchAndCrash() {
  const device = await createSignedInDevice();
  device.DatePicker = () => {
    throw RENDER_ERROR;
  };
  await seedReferral(device);
  launchApp(device);
  await pressButton('Add referral');
  await screen.findByText(/^The app ran into an error/);
  return device;
}

let consoleErrorSpy;

beforeEach(() => {
  // React logs every error that a boundary catches.
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => consoleErrorSpy.mockRestore());

it('reports a render error', async () => {
  const device = await launchAndCrash();

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('recovers to the list with its referrals', async () => {
  await launchAndCrash();

  await pressButton('Try again');

  expect(await screen.findByText('1843')).toBeVisible();
});
