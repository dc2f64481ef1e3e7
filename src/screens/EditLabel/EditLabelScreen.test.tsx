import { screen } from '@testing-library/react-native';
import { readDocument } from '../../../__tests__/support/serverData';
import {
  launchWithReferral,
  openReferral,
  pressButton,
  setIsOnline,
  typeText,
} from '../../../__tests__/support/userActions';

async function submitLabel(label) {
  await openReferral('Mum');
  await pressButton('More options');
  await pressButton('Edit');
  await typeText('Whose referral is it?', label);
  await pressButton('Save');
}

it('saves the trimmed label on the server and shows it', async () => {
  const { referral } = await launchWithReferral();

  await submitLabel('  Grandma  Zofia ');

  expect(
    await screen.findByRole('heading', { name: 'Grandma Zofia' }),
  ).toBeVisible();
  expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
    label: 'Grandma Zofia',
  });
});

it('refuses a blank label', async () => {
  await launchWithReferral();

  await submitLabel('   ');

  expect(await screen.findByText(/^Enter whose referral it is/)).toBeVisible();
});

it('keeps the input when offline', async () => {
  const { device } = await launchWithReferral();
  setIsOnline(device, false);

  await submitLabel('Grandma');

  expect(await screen.findByText(/^Could not connect/)).toBeVisible();
  expect(screen.getByDisplayValue('Grandma')).toBeVisible();
});
