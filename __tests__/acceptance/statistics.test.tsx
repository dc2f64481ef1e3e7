import { screen } from '@testing-library/react-native';
import moment from 'moment';
import {
  QUEUED_RECORD,
  seedEarlierReadings,
  seedReferral,
} from '../support/referralData';
import { findDocuments } from '../support/serverData';
import { createSignedInDevice, launchApp } from '../support/testDevice';
import {
  launchWithReferral,
  openReferral,
  pressButton,
} from '../support/userActions';

it('check 5: 2000 and 1800 over 28 days give 50 a week, today + 36 weeks and a filled weekly table', async () => {
  const device = await createSignedInDevice();
  const referral = await seedReferral(device, {
    record: { ...QUEUED_RECORD, queuePosition: 1800 },
  });
  const [{ readingDate: today }] = await findDocuments(
    'readings',
    'referralId',
    referral.id,
  );
  await seedEarlierReadings(referral, [{ daysAgo: 28, queuePosition: 2000 }]);
  const expectedDate = moment(today)
    .add(36, 'weeks')
    .locale('en')
    .format('D MMMM YYYY');
  launchApp(device);

  await openReferral();

  expect(await screen.findByText(expectedDate)).toBeVisible();
  expect(screen.getByText(/36 weeks, at 50 places a week/)).toBeVisible();

  await pressButton('Statistics');

  const rows = await screen.findAllByRole('listitem');
  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveAccessibleName(/From 2000 to 1800. 200 places forward/);
  expect(rows[4]).toHaveAccessibleName(/From 2000 to 2000. No change/);
  expect(
    screen.getByRole('group', { name: 'Average a week' }),
  ).toHaveTextContent('50Average a week');
  expect(
    screen.getByRole('group', { name: 'Total advance' }),
  ).toHaveTextContent('200Total advance');
  expect(
    screen.getByLabelText('Chart of the place in the queue'),
  ).toBeVisible();
});

it('check 6: a single reading shows the placeholder and no chart', async () => {
  await launchWithReferral();
  await openReferral();

  await pressButton('Statistics');

  expect(
    await screen.findByText('Statistics appear after the second check'),
  ).toBeVisible();
  expect(screen.queryByLabelText('Chart of the place in the queue')).toBeNull();
});
