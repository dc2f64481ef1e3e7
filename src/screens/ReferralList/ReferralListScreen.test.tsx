import { screen } from '@testing-library/react-native';
import { interceptRequests } from '../../../__tests__/support/network';
import {
  backdateLastCheck,
  createAssignedRecord,
  MOVED_RECORD,
  QUEUED_RECORD,
  seedEarlierReadings,
  seedReferral,
  setInsurerResponse,
} from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
} from '../../../__tests__/support/testDevice';
import {
  expectToast,
  launchWithReferral,
  pressButton,
  pullToRefresh,
} from '../../../__tests__/support/userActions';

describe('card', () => {
  it.each([
    [1905, '62 places forward'],
    [1839, '4 places back'],
    [1843, 'No change'],
  ])(
    'describes a move from %i to 1843 as "%s"',
    async (queuePosition, expectedLabel) => {
      const device = await createSignedInDevice();
      await seedEarlierReadings(await seedReferral(device), [
        { daysAgo: 7, queuePosition },
      ]);

      launchApp(device);

      expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
      expect(screen.getByText('since last week')).toBeVisible();
    },
  );

  it('shows no change and no estimate for one reading', async () => {
    await launchWithReferral();

    expect(screen.queryByText(/^since/)).toBeNull();
    expect(screen.getByText('Not enough data yet')).toBeVisible();
  });

  it('shows the countdown and the facility once assigned', async () => {
    await launchWithReferral({
      record: createAssignedRecord({ facilityName: 'Sanatorium Sosna' }),
    });

    expect(screen.getByText(/^Stay starts in 3[01] days$/)).toBeVisible();
    expect(screen.getByText('Sanatorium Sosna, Ciechocinek')).toBeVisible();
  });
});

it('lists an assigned referral before an older queued one', async () => {
  const device = await createSignedInDevice();
  await seedReferral(device, { label: 'Mum' });
  await seedReferral(device, { label: 'Dad', record: createAssignedRecord() });

  launchApp(device);

  const [firstLabel] = await screen.findAllByText(/^(Mum|Dad)$/);
  expect(firstLabel).toHaveTextContent('Dad');
});

it('refuses an eleventh referral before the form opens', async () => {
  const device = await createSignedInDevice();
  for (let index = 0; index < 10; index++) {
    await seedReferral(device, { label: `Relative ${index}` });
  }
  launchApp(device);
  await screen.findByText('Relative 0');

  await pressButton('Add referral');

  await expectToast(
    device,
    'You can follow up to 10 referrals. Delete one first.',
  );
});

describe('pull to refresh', () => {
  async function launchWithDueReferral(record) {
    const device = await createSignedInDevice();
    const referral = await seedReferral(device, { record });
    await backdateLastCheck(referral, 20);
    launchApp(device);
    await screen.findByText('Mum');
    return { device, referral };
  }

  it('shows the new position', async () => {
    const { referral } = await launchWithDueReferral(QUEUED_RECORD);
    await setInsurerResponse(referral, { record: MOVED_RECORD });

    pullToRefresh();

    expect(await screen.findByText('1800')).toBeVisible();
    expect(await screen.findByLabelText('43 places forward')).toBeVisible();
  });

  it('has a button as an alternative to the gesture', async () => {
    const { referral } = await launchWithDueReferral(QUEUED_RECORD);
    await setInsurerResponse(referral, { record: MOVED_RECORD });

    await pressButton('Check for changes');

    expect(await screen.findByText('1800')).toBeVisible();
  });

  it('keeps the data when the insurer fails', async () => {
    const { device, referral } = await launchWithDueReferral(QUEUED_RECORD);
    await setInsurerResponse(referral, { failure: 'serverError' });

    pullToRefresh();

    await expectToast(
      device,
      "The insurer's site is not responding, try later",
    );
    expect(await screen.findByText(/This is the earlier result/)).toBeVisible();
    expect(screen.getByText('1843')).toBeVisible();
  });

  it('skips a referral with a final status', async () => {
    const { device } = await launchWithDueReferral({
      ...QUEUED_RECORD,
      status: 'rejected',
      queuePosition: null,
    });
    await seedReferral(device, { label: 'Dad' });
    const checkRequests = interceptRequests('/checkReferral');

    pullToRefresh();

    await screen.findByText('Dad');
    expect(checkRequests).not.toHaveBeenCalled();
  });
});
