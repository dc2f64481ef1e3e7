import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createMemoryStorage } from '../../../__tests__/support/fakeServices';
import { createImageCapture } from './imageCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///card.png'),
  releaseCapture: jest.fn(),
}));

const IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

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

    await createImageCapture(createMemoryStorage()).captureView(
      viewRef,
      IMAGE_SIZE,
    );

    expect(captureRef).toHaveBeenLastCalledWith(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
    });
  },
);

it('deletes the file of an earlier launch', async () => {
  const storage = createMemoryStorage();
  await createImageCapture(storage).captureView({ current: {} }, IMAGE_SIZE);

  await createImageCapture(storage).deleteCapture();

  expect(releaseCapture).toHaveBeenCalledWith('file:///card.png');
});
