import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { seedReferral } from '../../../__tests__/support/referralData';
import { openReferralWithHistory } from '../../../__tests__/support/referralHistory';
import {
  createSignedInDevice,
  launchApp,
  syncDevice,
} from '../../../__tests__/support/testDevice';
import {
  openReferral,
  pressButton,
  setIsOnline,
} from '../../../__tests__/support/userActions';
import { getAppRuntime } from '../../appRuntime';
import { storeReferral } from '../../redux/slices/deviceCopySlice';
import { setHasSyncFailed } from '../../redux/slices/sessionSlice';

const HISTORY = [
  ['2025-12-15', 2000],
  ['2025-12-21', 1952],
  ['2026-01-02', 1956],
  ['2026-01-05', 1850],
];

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

async function openStatistics(entries) {
  const device = await openReferralWithHistory(entries);
  await pressButton('Statistics');
  await screen.findByRole('heading', { name: 'Statistics' });
  return device;
}

function getTexts(element) {
  return element
    .findAll(node => node.type === 'Text')
    .map(node => node.children.join(''));
}

async function findTextsByRole(role) {
  return (await screen.findAllByRole(role)).map(getTexts);
}

beforeEach(() => setFontScale(1));

describe('table', () => {
  it('lists the weeks newest first, with a move back and an unchecked week', async () => {
    await openStatistics(HISTORY);

    expect(await findTextsByRole('listitem')).toEqual([
      ['5–11 Jan', '1956', '1850', '106'],
      ['29 Dec 2025 – 4 Jan 2026', '1952', '1956', '4 back'],
      ['22–28 Dec', '1952', '1952', 'Not checked'],
      ['15–21 Dec', '2000', '1952', '48'],
    ]);
  });

  it('has a header for each year', async () => {
    await openStatistics(HISTORY);

    const options = { includeHiddenElements: true };
    expect(await screen.findAllByText('2026', options)).not.toEqual([]);
    expect(screen.getByText('2025', options)).toBeOnTheScreen();
  });

  it('lists the months on the Month tab', async () => {
    await openStatistics(HISTORY);

    fireEvent.press(screen.getByRole('tab', { name: 'Month' }));

    await screen.findByRole('tab', { name: 'Month', selected: true });
    expect(await findTextsByRole('listitem')).toEqual([
      ['Jan 2026', '1952', '1850', '102'],
      ['Dec 2025', '2000', '1952', '48'],
    ]);
  });

  it('replaces the position columns with a sentence under large text', async () => {
    setFontScale(2);

    await openStatistics([
      ['2025-03-31', 2000],
      ['2025-04-02', 1990],
    ]);

    expect(await findTextsByRole('listitem')).toEqual([
      ['31 Mar–6 Apr', '10', 'From 2000 to 1990'],
    ]);
  });

  it('names the year and the values of a row for a screen reader', async () => {
    await openStatistics(HISTORY);

    expect(
      await screen.findByLabelText(
        '15 Dec – 21 Dec 2025. From 2000 to 1952. 48 places forward',
      ),
    ).toBeVisible();
    expect(
      screen.getByLabelText('22 Dec – 28 Dec 2025. Not checked'),
    ).toBeVisible();
  });

  it('renders only the rows near the viewport of a 3-year history', async () => {
    await openStatistics([
      ['2023-01-02', 2000],
      ['2026-01-05', 1850],
    ]);

    expect((await screen.findAllByRole('listitem')).length).toBeLessThan(30);
  });
});

describe('summary', () => {
  it('shows a net move back as one', async () => {
    await openStatistics([
      ['2025-03-03', 1800],
      ['2025-03-17', 1809],
    ]);

    expect(await findTextsByRole('group')).toEqual([
      ['4.5 back', 'Average a week'],
      ['9 back', 'Total advance'],
    ]);
  });

  it('shows no average with under 7 days of history', async () => {
    await openStatistics([
      ['2025-03-03', 1800],
      ['2025-03-03', 1797],
    ]);

    expect(await findTextsByRole('group')).toEqual([
      ['After 7 days', 'Average a week'],
      ['3', 'Total advance'],
    ]);
  });
});

describe('with checks but no positions', () => {
  it('says that the insurer shows no position yet', async () => {
    await openStatistics([
      ['2025-03-03', null, 'registered'],
      ['2025-03-04', null, 'medicalReview'],
    ]);

    expect(screen.getByText('No queue history')).toBeVisible();
    expect(screen.getByText(/NFZ shows no place in the queue/)).toBeVisible();
  });

  it('promises no statistics for a rejected referral', async () => {
    await openStatistics([
      ['2025-03-03', null, 'medicalReview'],
      ['2025-03-04', null, 'rejected'],
    ]);

    expect(screen.getByText(/this referral is not in the queue/)).toBeVisible();
  });
});

describe('before the readings reach the device', () => {
  async function openUnloadedStatistics() {
    const device = await createSignedInDevice();
    const { store } = getAppRuntime(device);
    launchApp(device);
    await screen.findByText('Add your first referral');
    await syncDevice(device);
    store.dispatch(storeReferral(await seedReferral(device)));
    await openReferral();
    await pressButton('Statistics');
    return { device, store };
  }

  it('shows a skeleton instead of the placeholder', async () => {
    await openUnloadedStatistics();

    expect(await screen.findByRole('progressbar')).toBeVisible();
    expect(screen.queryByText(/after the second check/)).toBeNull();
  });

  it('asks for a connection when offline', async () => {
    const { device } = await openUnloadedStatistics();

    setIsOnline(device, false);

    expect(await screen.findByText('Needs connection')).toBeVisible();
  });

  it('loads them on retry after a failed sync', async () => {
    const { store } = await openUnloadedStatistics();
    act(() => store.dispatch(setHasSyncFailed(true)));

    await pressButton('Try again');

    expect(await screen.findByText(/after the second check/)).toBeVisible();
  });
});

it('keeps the statistics under the offline banner', async () => {
  const device = await openStatistics(HISTORY);

  setIsOnline(device, false);

  expect(await screen.findByText(/^Offline – last checked/)).toBeVisible();
  expect(await screen.findAllByRole('listitem')).toHaveLength(4);
});
