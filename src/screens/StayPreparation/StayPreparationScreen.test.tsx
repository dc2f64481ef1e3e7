import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAssignedRecord,
  QUEUED_RECORD,
  runServerCheck,
  seedReferral,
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
  typeText,
} from '../../../__tests__/support/userActions';

const NEXT_YEAR = new Date().getFullYear() + 1;
const TWO_SEASON_STAY = {
  stayStart: `${NEXT_YEAR}-04-20`,
  stayEnd: `${NEXT_YEAR}-05-11`,
};

async function openStayPreparation(label) {
  await openReferral(label);
  await pressButton('Prepare for the stay');
}

async function launchStayPreparation(recordFields) {
  const launch = await launchWithReferral({
    record: createAssignedRecord(recordFields),
  });
  await openStayPreparation();
  return launch;
}

async function pressOption(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function addItem(name) {
  await pressButton('Add your own item');
  await typeText('What to pack', name);
  await pressButton('Add');
}

it('counts down to the stay', async () => {
  await launchStayPreparation();

  expect(await screen.findByText(/^Stay starts in 3[01] days$/)).toBeVisible();
});

it('removes the cost when the stay is cancelled', async () => {
  const { device, referral } = await launchStayPreparation();

  await runServerCheck(device, referral, QUEUED_RECORD);
  await syncDevice(device);

  expect(await screen.findByText(/has no stay assigned/)).toBeVisible();
  expect(screen.queryByText('Cost of the stay')).toBeNull();
});

describe('cost', () => {
  it('is 487.50 PLN for a double room with a bathroom from 20 April to 11 May', async () => {
    await launchStayPreparation(TWO_SEASON_STAY);

    expect(await screen.findByText('487.50 PLN')).toBeVisible();
    expect(screen.getByText('11 days × 19.50 PLN')).toBeVisible();
    expect(screen.getByText('10 days × 27.30 PLN')).toBeVisible();
    expect(screen.getByText('up to 140.07 PLN')).toBeVisible();
    expect(
      screen.getByText('With the spa fee: up to 627.57 PLN'),
    ).toBeVisible();
  });

  it('gives the year of the rates, the exemptions and who allocates the room', async () => {
    await launchStayPreparation();

    expect(await screen.findByText(/2026 rates.*may differ/)).toBeVisible();
    expect(screen.getByText(/children and outpatients do not/)).toBeVisible();
    expect(screen.getByText(/sanatorium allocates the room/)).toBeVisible();
  });

  it('follows the chosen room type', async () => {
    await launchStayPreparation(TWO_SEASON_STAY);

    await pressButton('Double room');
    await pressOption('radio', 'Single room');
    await pressOption('radio', 'In a studio');
    await pressButton('Done');

    expect(await screen.findByText('661.10 PLN')).toBeVisible();
  });

  it('is given per day for a stay without dates', async () => {
    await launchStayPreparation({ stayStart: null, stayEnd: null });

    expect(await screen.findByText(/^The total appears when/)).toBeVisible();
    expect(screen.getByText('19.50 PLN')).toBeVisible();
    expect(screen.getByText('27.30 PLN')).toBeVisible();
    expect(screen.getByText('up to 6.67 PLN')).toBeVisible();
  });

  it('is not shown to an outpatient', async () => {
    await launchStayPreparation({ referralType: 'outpatient' });

    expect(await screen.findByText('0 of 4 packed')).toBeVisible();
    expect(screen.queryByText(/PLN/)).toBeNull();
  });
});

describe('packing list', () => {
  it('shows the progress as items are checked and unchecked', async () => {
    await launchStayPreparation();

    screen.getAllByRole('checkbox').forEach(item => fireEvent.press(item));
    expect(await screen.findByText('Everything is packed')).toBeVisible();

    await pressOption('checkbox', 'Identity card');
    expect(await screen.findByText('3 of 4 packed')).toBeVisible();
  });

  it('moves a pressed suggestion to the list', async () => {
    await launchStayPreparation();

    await pressButton('Add: Towel');

    expect(
      await screen.findByRole('checkbox', { name: 'Towel' }),
    ).toBeVisible();
    expect(screen.queryByLabelText('Add: Towel')).toBeNull();
  });

  it.each([
    ['blank', ' \u200b ', 'Enter what to pack'],
    ['duplicate', ' identity   CARD ', 'This is already on the list'],
    ['oversized', 'a'.repeat(61), 'Use at most 60 characters'],
  ])('refuses %s input and keeps it', async (_, name, expectedMessage) => {
    await launchStayPreparation();

    await addItem(name);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('What to pack')).toHaveProp('value', name);
  });

  it('removes a custom item after confirmation', async () => {
    await launchStayPreparation();
    await addItem('Kettle');

    await pressButton('Remove: Kettle');
    await pressButton('Remove');

    expect(await screen.findByText('0 of 4 packed')).toBeVisible();
    expect(screen.queryByText('Kettle')).toBeNull();
  });

  it('is separate for each referral', async () => {
    const { device } = await launchStayPreparation();
    await seedReferral(device, {
      label: 'Dad',
      record: createAssignedRecord(),
    });
    await syncDevice(device);
    await addItem('Kettle');
    await pressOption('checkbox', 'Kettle');
    await pressButton('Back');
    await pressButton('Back');

    await openStayPreparation('Dad');

    expect(await screen.findByText('0 of 4 packed')).toBeVisible();
  });

  it('survives a restart without a connection', async () => {
    const { device } = await launchStayPreparation();
    await addItem('Kettle');
    await pressOption('checkbox', 'Kettle');

    launchApp(await restartDevice(device, { isOnline: false }));
    await openStayPreparation();

    expect(await screen.findByText('1 of 5 packed')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Kettle' })).toBeChecked();
  });
});
