import { screen } from '@testing-library/react-native';
import { interceptRequests } from '../support/network';
import {
  backdateLastCheck,
  registerAtInsurer,
  seedEarlierReadings,
  seedReferral,
} from '../support/referralData';
import { findDocuments } from '../support/serverData';
import {
  createDevice,
  createSignedInDevice,
  getUserId,
  launchApp,
} from '../support/testDevice';
import {
  expectToast,
  launchWithReferral,
  openReferral,
  pressButton,
  pullToRefresh,
  submitReferral,
} from '../support/userActions';

it('check 1: Start opens the empty list with an Add button', async () => {
  launchApp(createDevice());

  await pressButton('Start');

  expect(await screen.findByText('Add your first referral')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});

it('check 2: a valid referral gets a card with Queued and 1843', async () => {
  launchApp(await createSignedInDevice());

  await submitReferral({ label: 'Mum', referralNumber: '12-26-04817-3' });
  await screen.findByRole('heading', { name: 'Mum' });
  await pressButton('Back');

  const card = await screen.findByRole('button', { name: 'Mum' });
  expect(card).toHaveTextContent(/Queued.*1843/);
});

it('check 3: no match shows the error and creates no referral', async () => {
  const device = await createSignedInDevice();
  const referralNumber = await registerAtInsurer({ failure: 'notFound' });
  launchApp(device);

  await submitReferral({ referralNumber });

  expect(
    await screen.findByText(
      'No referral found for this number and date of birth',
    ),
  ).toBeVisible();
  expect(
    await findDocuments('referrals', 'ownerId', getUserId(device)),
  ).toEqual([]);
  await pressButton('Back');
  await pressButton('Leave');
  expect(await screen.findByText('Add your first referral')).toBeVisible();
});

it('check 4: a duplicate number shows Already added and leaves the list unchanged', async () => {
  const { referral } = await launchWithReferral({ label: 'Mum' });

  await submitReferral({
    label: 'Dad',
    referralNumber: referral.referralNumber,
  });

  expect(await screen.findByText('Already added')).toBeVisible();
  await pressButton('Back');
  await pressButton('Leave');
  expect(await screen.findByText('Mum')).toBeVisible();
  expect(screen.queryByText('Dad')).toBeNull();
});

it('check 7: a pull 5 minutes after a check shows Checked recently without a server call', async () => {
  const device = await createSignedInDevice();
  await backdateLastCheck(await seedReferral(device), 5);
  launchApp(device);
  await screen.findByText('1843');
  const functionRequests = interceptRequests('/europe-central2/');

  pullToRefresh();

  await expectToast(device, 'Checked recently');
  expect(functionRequests).not.toHaveBeenCalled();
});

describe('check 12: delete', () => {
  it('removes the referral from the list, and its readings from the server', async () => {
    const device = await createSignedInDevice();
    const referral = await seedReferral(device);
    await seedEarlierReadings(referral, [{ daysAgo: 7, queuePosition: 1900 }]);
    launchApp(device);
    await openReferral();

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete referral');

    expect(await screen.findByText('Add your first referral')).toBeVisible();
    expect(
      await findDocuments('referrals', 'ownerId', referral.ownerId),
    ).toEqual([]);
    expect(await findDocuments('readings', 'referralId', referral.id)).toEqual(
      [],
    );
  });

  it('restores nothing after a reinstall', async () => {
    const { referral, app } = await launchWithReferral();
    app.unmount();
    const reinstalledDevice = createDevice();
    launchApp(reinstalledDevice);

    await pressButton('Start');

    expect(await screen.findByText('Add your first referral')).toBeVisible();
    expect(getUserId(reinstalledDevice)).not.toBe(referral.ownerId);
  });
});
