import { screen, waitFor } from '@testing-library/react-native';
import { openReferralWithHistory } from '../support/referralHistory';
import { getSvgTexts } from '../support/svgText';
import { pressButton } from '../support/userActions';

it('check 11: Share opens the share sheet with an image that has no referral number or date of birth', async () => {
  const { imageCapture, shareSheet } = await openReferralWithHistory([
    ['2025-03-03', 1850],
    ['2025-03-10', 1800],
  ]);

  await pressButton('Share');

  await waitFor(() =>
    expect(shareSheet.shareImage.mock.calls).toEqual([['file:///card.png']]),
  );
  const [viewRef, size] = imageCapture.captureView.mock.lastCall;
  const capturedView = screen.UNSAFE_root.find(
    node => node.instance === viewRef.current,
  );
  expect(size).toEqual({ widthPx: 1080, heightPx: 1200 });
  expect(capturedView.props.collapsable).toBe(false);
  expect(getSvgTexts(capturedView)).toEqual([
    'Turnus',
    'Queued',
    'Mum',
    '1800',
    'place in the queue',
    '50',
    'since last week',
    '17 Nov 2025',
    'estimated decision date',
    expect.stringMatching(/^As of \d{1,2} \w+ 20\d\d$/),
  ]);
});
