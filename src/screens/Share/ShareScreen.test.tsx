import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAssignedRecord,
  QUEUED_RECORD,
} from '../../../__tests__/support/referralData';
import { openReferralWithHistory } from '../../../__tests__/support/referralHistory';
import { getSvgTexts } from '../../../__tests__/support/svgText';
import { syncDevice } from '../../../__tests__/support/testDevice';
import {
  launchWithReferral,
  openReferral,
  pressButton,
} from '../../../__tests__/support/userActions';
import { ShareCard } from './ShareCard';

async function openDetail(options) {
  const launch = await launchWithReferral(options);
  await openReferral(launch.referral.label);
  return launch;
}

async function openCard() {
  await pressButton('Share');
  return screen.findByRole('img');
}

async function readCardText() {
  return getSvgTexts(await openCard()).join(' ');
}

function waitForIdleButton() {
  return screen.findByRole('button', { name: 'Share picture', busy: false });
}

describe('card', () => {
  it.each([
    ['registered', 'Registered Mum NFZ has received the referral'],
    [
      'medicalReview',
      'Medical review Mum An NFZ doctor is assessing the referral',
    ],
    ['queued', 'Queued Mum In the queue, but NFZ shows no place yet'],
    ['assigned', 'Assigned Mum NFZ has confirmed the referral'],
    ['rejected', 'Rejected Mum NFZ has refused to confirm the referral'],
    ['returned', 'Returned Mum The referral has been returned'],
  ])(
    'explains status=%s when there is no position or stay',
    async (status, expectedText) => {
      await openDetail({
        record: { ...QUEUED_RECORD, status, queuePosition: null },
      });

      expect(await readCardText()).toContain(expectedText);
    },
  );

  it.each([
    [2090, 'Assigned Mum 9 Feb – 2 Mar 2090'],
    [2025, 'Completed Mum 9 Feb – 2 Mar 2025'],
  ])(
    'shows the dates and the facility of a stay in %i',
    async (year, expectedText) => {
      await openDetail({
        record: createAssignedRecord({
          stayStart: `${year}-02-09`,
          stayEnd: `${year}-03-02`,
        }),
      });

      const text = await readCardText();

      expect(text).toContain(expectedText);
      expect(text).toMatch(/Sanatorium \w+, Ciechocinek/);
    },
  );

  it('shows no change and no estimate after one reading', async () => {
    await openDetail();

    expect(await readCardText()).toContain(
      '1843 place in the queue Not enough data yet',
    );
  });

  it('shows an unchanged position', async () => {
    await openReferralWithHistory([
      ['2025-03-03', 1800],
      ['2025-03-10', 1800],
    ]);

    expect(await readCardText()).toContain('No change since last week');
  });

  it('draws the figures of a queue that moves back', async () => {
    await openReferralWithHistory([
      ['2025-03-03', 28950],
      ['2025-03-17', 28760],
      ['2025-03-31', 28888],
    ]);

    const card = await openCard();

    expect(getSvgTexts(card).join(' ')).toContain(
      '128 back since 17 Mar More than 3 years at this pace',
    );
    expect(card).toHaveAccessibleName(
      /^Mum; Queued; place in the queue: 28888; 128 places back since 17 Mar;/,
    );
  });

  it('receives neither the number nor the birth date, even inside the label', async () => {
    const { referral } = await openDetail({ label: 'Mum 14.03.1954' });

    const text = await readCardText();

    const props = JSON.stringify(screen.UNSAFE_getByType(ShareCard).props);
    expect(props).not.toContain('1954');
    expect(props).not.toContain(referral.referralNumber);
    expect(text).toContain('Queued Referral 1843');
    expect(screen.getByText(/Your label could reveal them/)).toBeVisible();
  });
});

describe('share sheet', () => {
  afterEach(() => jest.useRealTimers());

  it('opens only after the push transition, however long that takes', async () => {
    const { device } = await openDetail();
    const shareTile = await screen.findByRole('button', { name: 'Share' });
    jest.useFakeTimers();
    fireEvent.press(shareTile);
    fireEvent(screen.getByRole('img'), 'willAppear');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await act(() => jest.advanceTimersByTimeAsync(0));
    jest.useRealTimers();
    expect(device.imageCapture.captureView).not.toHaveBeenCalled();

    fireEvent(screen.getByRole('img'), 'appear');

    await waitForIdleButton();
    expect(device.shareSheet.shareImage).toHaveBeenCalledTimes(1);
  });

  it('stays closed without an error after it is dismissed and the referral is synced', async () => {
    const { device } = await openDetail();
    await openCard();
    await waitForIdleButton();

    await act(() => syncDevice(device));

    expect(device.shareSheet.shareImage).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Could not share the picture')).toBeNull();
  });

  it('opens again from the button', async () => {
    const { device } = await openDetail();
    await openCard();

    await pressButton('Share picture');

    await waitFor(() =>
      expect(device.shareSheet.shareImage).toHaveBeenCalledTimes(2),
    );
  });

  it('does not open when the user leaves during the capture', async () => {
    const { device } = await openDetail();
    let resolveCapture;
    device.imageCapture.captureView.mockReturnValue(
      new Promise(resolve => (resolveCapture = resolve)),
    );
    await openCard();
    await waitFor(() =>
      expect(device.imageCapture.captureView).toHaveBeenCalled(),
    );

    await pressButton('Back');
    await act(async () => resolveCapture('file:///card.png'));

    expect(device.shareSheet.shareImage).not.toHaveBeenCalled();
  });

  it.each([
    ['imageCapture', 'captureView'],
    ['shareSheet', 'shareImage'],
  ])(
    'opens on a retry after a failure of %s',
    async (serviceName, methodName) => {
      const { device } = await openDetail();
      const error = new Error(`${methodName} failed`);
      device[serviceName][methodName].mockRejectedValueOnce(error);
      await openCard();
      expect(
        await screen.findByText('Could not share the picture'),
      ).toBeVisible();
      device.shareSheet.shareImage.mockClear();

      await pressButton('Try again');

      await waitForIdleButton();
      expect(device.shareSheet.shareImage).toHaveBeenCalledTimes(1);
      expect(screen.queryByText('Could not share the picture')).toBeNull();
    },
  );

  it('reports a failed capture', async () => {
    const { device } = await openDetail();
    const error = new Error('captureView failed');
    device.imageCapture.captureView.mockRejectedValueOnce(error);

    await openCard();

    await waitFor(() =>
      expect(device.crashReporter.reportError).toHaveBeenCalledWith(error),
    );
  });
});
