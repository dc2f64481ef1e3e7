import { screen } from '@testing-library/react-native';
import {
  QUEUED_RECORD,
  seedEarlierReadings,
  seedReferral,
} from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
} from '../../../__tests__/support/testDevice';
import { openReferral } from '../../../__tests__/support/userActions';
import { DAY_MS } from '../../../domain/calendarDate';

async function openEstimate({ baselinePosition = 2000, elapsedDays = 0 }) {
  const device = await createSignedInDevice();
  const referral = await seedReferral(device, {
    record: { ...QUEUED_RECORD, queuePosition: 1800 },
  });
  await seedEarlierReadings(referral, [
    { daysAgo: 28, queuePosition: baselinePosition },
  ]);
  device.clock.advanceTime(elapsedDays * DAY_MS);
  launchApp(device);
  await openReferral();
}

it('counts the remaining weeks from today when the last check is old', async () => {
  await openEstimate({ elapsedDays: 70 });

  expect(await screen.findByText(/^In about 26 weeks/)).toBeVisible();
});

it('asks for a check once the estimated date has passed', async () => {
  await openEstimate({ elapsedDays: 300 });

  expect(await screen.findByText(/^This date has passed/)).toBeVisible();
});

it('gives no date beyond three years', async () => {
  await openEstimate({ baselinePosition: 1802 });

  await screen.findByText(/moved by 0.5 places a week/);
  expect(screen.getByText('More than 3 years at this pace')).toBeVisible();
  expect(screen.queryByText('If it speeds up')).toBeNull();
});
