import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import {
  failRequests,
  interceptRequests,
} from '../../../__tests__/support/network';
import {
  backdateLastCheck,
  createAssignedRecord,
  QUEUED_RECORD,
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
  openReferral,
  pressButton,
} from '../../../__tests__/support/userActions';

function createRecord(status) {
  return { ...QUEUED_RECORD, status, queuePosition: null };
}

async function openDetail(record, label = 'Mum') {
  const launch = await launchWithReferral({ record, label });
  await openReferral(label);
  await screen.findByText('What happens next');
  return launch;
}

it('shows the type and the branch', async () => {
  await openDetail(QUEUED_RECORD);

  expect(screen.getByText('Inpatient')).toBeVisible();
  expect(screen.getByText('Śląski')).toBeVisible();
});

it.each([
  ['registered', 'Step 1 of 4: Registered', /will assess the referral/],
  ['medicalReview', 'Step 2 of 4: Medical review', /up to 14 more/],
  ['queued', 'Step 3 of 4: Queued', /a place that someone has returned/],
  ['rejected', 'Step 3 of 3: Rejected', /ask what you can do now/],
  ['returned', 'Step 4 of 4: Returned', /often assigns a new date/],
])(
  'shows the progress and the next steps when %s',
  async (status, expectedStep, expectedAdvice) => {
    await openDetail(
      status === 'queued' ? QUEUED_RECORD : createRecord(status),
    );

    expect(screen.getByLabelText(expectedStep)).toBeVisible();
    expect(screen.getByText(expectedAdvice)).toBeVisible();
  },
);

it("gives the branch's typical wait, with its date, on the first day", async () => {
  await openDetail(QUEUED_RECORD);

  expect(screen.getByText('Typical wait: 11 months')).toBeVisible();
  expect(
    screen.getByText('Śląski branch. Source: NFZ, January 2026'),
  ).toBeVisible();
});

it('gives the national wait when the branch is unknown', async () => {
  await openDetail({ ...QUEUED_RECORD, branchCode: null });

  expect(screen.getByText('Typical wait: 9 months')).toBeVisible();
});

it('replaces the estimate with the stay dates once assigned', async () => {
  await openDetail(
    createAssignedRecord({ stayStart: '2099-02-10', stayEnd: '2099-03-03' }),
  );

  expect(screen.getByText('10 Feb – 3 Mar 2099')).toBeVisible();
  expect(screen.getByText('Tuesday to Tuesday, 21 days')).toBeVisible();
  expect(screen.queryByText('Estimated date')).toBeNull();
});

it('tells an outpatient without dates to agree the start', async () => {
  await openDetail(
    createAssignedRecord({
      referralType: 'outpatient',
      stayStart: null,
      stayEnd: null,
    }),
  );

  expect(screen.getByText(/^Contact the facility/)).toBeVisible();
});

it('gives the earliest date of a new referral and invites a review after the stay', async () => {
  await openDetail(
    createAssignedRecord({
      status: 'completed',
      stayStart: '2026-10-20',
      stayEnd: '2026-11-10',
    }),
  );

  expect(screen.getByText('10 November 2027')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'How was the stay?' }),
  ).toBeVisible();
});

it('dials the helpline in one tap', async () => {
  await openDetail(createRecord('rejected'));

  await pressButton('Call the NFZ helpline');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:800190590');
});

it('answers Check now with Checked recently inside 15 minutes', async () => {
  const { device } = await openDetail(QUEUED_RECORD);

  await pressButton('More options');
  await pressButton('Check now');

  await expectToast(device, 'Checked recently');
});

it('resumes a returned referral with Check again', async () => {
  const device = await createSignedInDevice();
  const referral = await seedReferral(device, {
    record: createRecord('returned'),
  });
  await backdateLastCheck(referral, 20);
  await setInsurerResponse(referral, { record: QUEUED_RECORD });
  launchApp(device);
  await openReferral();

  await pressButton('Check again');

  expect(await screen.findByText('1843')).toBeVisible();
});

it('closes the menu, not the screen, on Android Back', async () => {
  await openDetail(QUEUED_RECORD);
  await pressButton('More options');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Check now')).toBeNull();
  expect(screen.getByText('What happens next')).toBeVisible();
});

it.each(['Mum', '<b>&{{label}}', '$t(common.add)'])(
  'names %s literally before deleting it',
  async label => {
    await openDetail(QUEUED_RECORD, label);

    await pressButton('More options');
    await pressButton('Delete');

    expect(await screen.findByText(`Delete “${label}”?`)).toBeVisible();
  },
);

it('keeps the referral when its deletion fails', async () => {
  await openDetail(QUEUED_RECORD);
  failRequests('/deleteReferral');

  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete referral');
  await screen.findByText(/^Could not connect/);
  await pressButton('Cancel');

  expect(screen.getByText('1843')).toBeVisible();
});

it('reports a deletion that fails after its dialog was closed', async () => {
  const { device } = await openDetail(QUEUED_RECORD);
  let rejectRequest;
  interceptRequests(
    '/deleteReferral',
    () => new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete referral');
  await waitFor(() => expect(rejectRequest).toBeDefined());
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  rejectRequest(new TypeError('Network request failed'));

  await expectToast(device, expect.stringMatching(/^Could not connect/));
});
