import { screen } from '@testing-library/react-native';
import {
  readDocument,
  updateDocument,
} from '../../../__tests__/support/serverData';
import {
  launchApp,
  restartDevice,
  syncDevice,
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
  await screen.findByText('This account no longer exists');

  await pressButton('Start again');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

it('appears when a request finds the account gone', async () => {
  const { device } = await launchWithReferral();
  await syncDevice(device);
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
