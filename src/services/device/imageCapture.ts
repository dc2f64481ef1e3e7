import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture } from '../AppServices';

export const imageCapture: ImageCapture = {
  captureView(viewRef, { widthPx, heightPx }) {
    // captureRef reads `width` and `height` as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
  },
};
