import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { imageCapture } from './imageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  { platform: 'ios', width: 360, height: 450 },
  { platform: 'android', width: 1080, height: 1350 },
])(
  'requests width $width on $platform for 1080 px at pixel ratio 3',
  async ({ platform, width, height }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const viewRef = { current: {} };

    await imageCapture.captureView(viewRef, { widthPx: 1080, heightPx: 1350 });

    expect(captureRef).toHaveBeenLastCalledWith(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
    });
  },
);
