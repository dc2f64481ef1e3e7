import { screen, waitFor } from '@testing-library/react-native';
import {
  failRequests,
  restoreNetwork,
  suspendRequests,
} from '../../../__tests__/support/network';
import { registerAtInsurer } from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
  restartDevice,
} from '../../../__tests__/support/testDevice';
import { captureTimeouts } from '../../../__tests__/support/timers';
import {
  expectToast,
  pressButton,
  returnToForeground,
  setIsOnline,
  submitReferral,
  typeText,
} from '../../../__tests__/support/userActions';

async function launchWithDraft(insurerResponse) {
  const device = await createSignedInDevice();
  const referralNumber = await registerAtInsurer(insurerResponse);
  launchApp(device);
  await screen.findByText('Add your first referral');
  setIsOnline(device, false);
  await submitReferral({ label: 'Aunt', referralNumber });
  await screen.findByText('Pending');
  return { device, referralNumber };
}

it('keeps a referral added offline as pending', async () => {
  const { device } = await launchWithDraft();

  expect(screen.getByText('Saved, will check when online')).toBeVisible();
  await expectToast(device, 'Saved, will check when online');
});

it('survives a restart', async () => {
  const { device } = await launchWithDraft();

  launchApp(await restartDevice(device, { isOnline: false }));

  expect(await screen.findByText('Aunt')).toBeVisible();
});

it('becomes a referral on reconnection', async () => {
  const { device } = await launchWithDraft();

  setIsOnline(device, true);

  expect(await screen.findByText('1843')).toBeVisible();
  expect(screen.queryByText('Pending')).toBeNull();
});

it('counts in the duplicate check', async () => {
  const { referralNumber } = await launchWithDraft();

  await submitReferral({
    label: 'Uncle',
    referralNumber: referralNumber.replace(/-/g, '/'),
  });

  expect(await screen.findByText('Already added')).toBeVisible();
});

it('can be corrected after the insurer finds no match', async () => {
  const { device } = await launchWithDraft({ failure: 'notFound' });
  setIsOnline(device, true);
  await screen.findByText('Not found');

  await pressButton('Correct the details');
  await typeText('Referral number', '12-26-04817-3');
  await pressButton('Check and save');
  await screen.findByRole('heading', { name: 'Aunt' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Aunt' })).toHaveTextContent(
    /1843/,
  );
  expect(screen.queryByText('Not found')).toBeNull();
});

it('is kept when its correction is refused', async () => {
  const { device } = await launchWithDraft({ failure: 'notFound' });
  setIsOnline(device, true);
  await screen.findByText('Not found');

  await pressButton('Correct the details');
  await typeText('Referral number', '12-26-99993-3');
  await pressButton('Check and save');
  await screen.findByText(/not responding/);
  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText('Not found')).toBeVisible();
});

it('stays pending while the insurer is unavailable', async () => {
  const { device } = await launchWithDraft({ failure: 'serverError' });

  setIsOnline(device, true);

  expect(
    await screen.findByText("The insurer's site is not responding, try later"),
  ).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});

it('can be deleted offline', async () => {
  await launchWithDraft();

  await pressButton('Delete');
  await pressButton('Delete referral');

  expect(await screen.findByText('Add your first referral')).toBeVisible();
});

describe('interrupted add', () => {
  it('keeps a draft when the connection drops', async () => {
    launchApp(await createSignedInDevice());
    failRequests('/addReferral');

    await submitReferral({ referralNumber: '12-26-04817-3' });

    expect(
      await screen.findByText('Saved, will check when online'),
    ).toBeVisible();
  });

  it('completes at the next launch when the app is killed', async () => {
    const device = await createSignedInDevice();
    launchApp(device);
    const addRequests = suspendRequests('/addReferral');
    await submitReferral({ referralNumber: '12-26-04817-3' });
    await waitFor(() => expect(addRequests).toHaveBeenCalled());
    restoreNetwork();

    launchApp(await restartDevice(device));

    expect(await screen.findByText('1843')).toBeVisible();
  });

  it('ends with one referral when the server finishes after the app has timed out', async () => {
    const device = await createSignedInDevice();
    launchApp(device);
    await screen.findByText('Add your first referral');
    const fireTimeouts = captureTimeouts(35000);
    const addRequests = suspendRequests('/addReferral');
    await submitReferral({ label: 'Mum', referralNumber: '12-26-04817-3' });
    await waitFor(() => expect(addRequests).toHaveBeenCalled());
    fireTimeouts();
    await screen.findByText('Saved, will check when online');
    const [forwardRequest] = addRequests.mock.lastCall;
    await forwardRequest();
    restoreNetwork();

    returnToForeground();

    await expectToast(device, 'Already added');
    await waitFor(() => expect(screen.getAllByText('Mum')).toHaveLength(1));
    expect(screen.getByText('1843')).toBeVisible();
  });
});
