import { screen } from '@testing-library/react-native';
import {
  interceptRequests,
  restoreNetwork,
} from '../../../__tests__/support/network';
import {
  readDocument,
  updateDocument,
} from '../../../__tests__/support/serverData';
import {
  launchApp,
  restartDevice,
} from '../../../__tests__/support/testDevice';
import {
  launchWithReferral,
  pressButton,
  submitReferral,
} from '../../../__tests__/support/userActions';
import { callFunction } from '../../services/api/callFunction';

it('offers to start again when the account no longer exists', async () => {
  const { device } = await launchWithReferral();
  await callFunction(device.firebase, 'deleteAllData', null);
  launchApp(await restartDevice(device));
  await screen.findByText(/the account no longer exists/);

  await pressButton('Start again');
  await pressButton('Remove and start again');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

it('appears when a request finds the account gone', async () => {
  const { device } = await launchWithReferral();
  await callFunction(device.firebase, 'deleteAllData', null);

  await submitReferral({ label: 'Dad', referralNumber: '12-26-04817-3' });

  expect(
    await screen.findByRole('button', { name: 'Start again' }),
  ).toBeVisible();
});

it('finishes an interrupted deletion', async () => {
  const { device, referral } = await launchWithReferral();
  await updateDocument(`users/${referral.ownerId}`, {
    deletionStartedAt: new Date(),
  });
  launchApp(await restartDevice(device));

  await pressButton('Finish deleting');

  await screen.findByRole('button', { name: 'Start' });
  expect(await readDocument(`referrals/${referral.id}`)).toBeUndefined();
});

it('restores the account at the next launch after an Auth server error', async () => {
  const { device, referral } = await launchWithReferral();
  interceptRequests('accounts:lookup', async () =>
    Response.json({ error: { message: 'UNAVAILABLE' } }, { status: 503 }),
  );
  const failedDevice = await restartDevice(device);
  launchApp(failedDevice);
  await screen.findByText('Your account cannot be opened');
  restoreNetwork();
  await updateDocument(`referrals/${referral.id}`, { label: 'Grandma' });

  launchApp(await restartDevice(failedDevice));

  expect(await screen.findByText('Grandma')).toBeVisible();
});
