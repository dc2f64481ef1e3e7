import { screen } from '@testing-library/react-native';
import {
  createAssignedRecord,
  QUEUED_RECORD,
  runServerCheck,
} from '../../../__tests__/support/referralData';
import {
  launchApp,
  restartDevice,
  syncDevice,
} from '../../../__tests__/support/testDevice';
import {
  launchWithReferral,
  openReferral,
  pressButton,
} from '../../../__tests__/support/userActions';

const STAY = createAssignedRecord({
  stayStart: '2099-02-10',
  stayEnd: '2099-03-03',
});

async function launchWithChange(previousRecord, currentRecord) {
  const { device, referral } = await launchWithReferral({
    record: previousRecord,
  });
  await runServerCheck(device, referral, currentRecord);
  await syncDevice(device);
  return device;
}

it('marks an assignment on the card', async () => {
  await launchWithChange(QUEUED_RECORD, STAY);

  expect(
    await screen.findByText('New: a stay has been assigned'),
  ).toBeVisible();
});

it('gives the old and the new dates', async () => {
  await launchWithChange(STAY, {
    ...STAY,
    stayStart: '2099-03-10',
    stayEnd: '2099-03-31',
  });

  expect(
    await screen.findByText(
      'New dates: was 10 Feb – 3 Mar 2099, now 10 Mar – 31 Mar 2099',
    ),
  ).toBeVisible();
});

it('says that a stay was cancelled', async () => {
  await launchWithChange(STAY, QUEUED_RECORD);

  expect(await screen.findByText(/^The stay has been cancelled/)).toBeVisible();
});

it('stays on the detail screen after a restart and a later check', async () => {
  const { device, referral } = await launchWithReferral({
    record: { ...QUEUED_RECORD, status: 'medicalReview', queuePosition: null },
  });
  await runServerCheck(device, referral, QUEUED_RECORD);
  await syncDevice(device);
  await runServerCheck(device, referral, {
    ...QUEUED_RECORD,
    queuePosition: 1800,
  });

  launchApp(await restartDevice(device));
  await screen.findByText('1800');
  await openReferral();

  expect(
    await screen.findByText('New status: was “Medical review”, now “Queued”'),
  ).toBeVisible();
});

it('leaves the card once dismissed', async () => {
  await launchWithChange(QUEUED_RECORD, STAY);
  await openReferral();

  await pressButton('Dismiss');
  await pressButton('Back');

  await screen.findByRole('heading', { name: 'Referrals' });
  expect(screen.queryByText('New: a stay has been assigned')).toBeNull();
});

it('keeps an undismissed new facility when the dates change too', async () => {
  const { device, referral } = await launchWithReferral({ record: STAY });
  const movedStay = { ...STAY, facilityName: 'Sanatorium Sosna' };
  await runServerCheck(device, referral, movedStay);
  await syncDevice(device);

  await runServerCheck(device, referral, {
    ...movedStay,
    stayEnd: '2099-03-10',
  });
  await syncDevice(device);

  expect(
    await screen.findByText(/^New sanatorium: .* New dates: /),
  ).toBeVisible();
});
