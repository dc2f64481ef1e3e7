import { fireEvent, screen } from '@testing-library/react-native';
import { interceptRequests } from '../../../__tests__/support/network';
import { registerAtInsurer } from '../../../__tests__/support/referralData';
import {
  createSignedInDevice,
  launchApp,
} from '../../../__tests__/support/testDevice';
import {
  fillReferralForm,
  pressButton,
  submitReferral,
  typeText,
} from '../../../__tests__/support/userActions';

it('shows a message at each empty field', async () => {
  launchApp(await createSignedInDevice());
  await pressButton('Add referral');

  await pressButton('Check and save');

  expect(await screen.findByText(/^Enter whose referral it is/)).toBeVisible();
  expect(screen.getByText('Enter the referral number')).toBeVisible();
  expect(screen.getByText('Choose the date of birth')).toBeVisible();
});

it.each([
  [{ label: 'x'.repeat(31) }, 'Use at most 30 characters'],
  [{ referralNumber: '12 26 04817 3' }, /^The number has spaces/],
  [{ referralNumber: '12.26.04817' }, /^The number can contain only/],
  [{ referralNumber: '1234' }, 'The number has 5 to 30 characters'],
  [{ birthDate: '1900-12-31' }, 'The date of birth must be after 1900'],
  [{ birthDate: '2999-01-01' }, 'The date of birth must be in the past'],
])('refuses %j at its field', async (fields, expectedMessage) => {
  launchApp(await createSignedInDevice());

  await submitReferral({ referralNumber: '12-26-04817-3', ...fields });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('accepts a number typed with spaces around it and en dashes', async () => {
  launchApp(await createSignedInDevice());

  await submitReferral({ referralNumber: ' 12–26–04817–3 ' });

  expect(await screen.findByText('1843')).toBeVisible();
  expect(screen.getByText('12-26-04817-3')).toBeVisible();
});

it.each([
  ['serverError', "The insurer's site is not responding, try later"],
  ['changedPage', /^The insurer's site has changed/],
])(
  'explains the insurer failure %s and keeps the input',
  async (failure, expectedMessage) => {
    const referralNumber = await registerAtInsurer({ failure });
    launchApp(await createSignedInDevice());

    await submitReferral({ referralNumber });

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Referral number')).toHaveDisplayValue(
      referralNumber,
    );
    expect(screen.getByText('14 March 1954')).toBeVisible();
  },
);

it('sends one request after a double tap', async () => {
  launchApp(await createSignedInDevice());
  const addRequests = interceptRequests('/addReferral');
  await pressButton('Add referral');
  await fillReferralForm({ referralNumber: '12-26-04817-3' });
  const submitButton = screen.getByRole('button', { name: 'Check and save' });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await screen.findByText('1843');
  expect(addRequests).toHaveBeenCalledTimes(1);
});

it('explains where to find the number', async () => {
  launchApp(await createSignedInDevice());
  await pressButton('Add referral');

  await pressButton('Where do I find the number?');

  expect(await screen.findByText('In the letter from NFZ')).toBeVisible();
});

it('keeps the input when the user decides not to leave', async () => {
  launchApp(await createSignedInDevice());
  await pressButton('Add referral');
  await typeText('Whose referral is it?', 'Mum');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Whose referral is it?')).toHaveDisplayValue(
    'Mum',
  );
});
