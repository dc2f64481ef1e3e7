import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ImageCapture, KeyValueStorage } from '../AppServices';

// The receiving app reads the file after the share sheet has closed, so it can only be deleted later.
const CAPTURE_URI_KEY = 'captureUri';

export function createImageCapture(storage: KeyValueStorage): ImageCapture {
  async function deleteCapture(): Promise<void> {
    const uri = await storage.getItem(CAPTURE_URI_KEY);
    if (uri !== null) {
      releaseCapture(uri);
      await storage.removeItem(CAPTURE_URI_KEY);
    }
  }

  return {
    deleteCapture,
    async captureView(viewRef, { widthPx, heightPx }) {
      await deleteCapture();
      // captureRef reads `width` and `height` as points on iOS and as pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const uri = await captureRef(viewRef, {
        format: 'png',
        result: 'tmpfile',
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      });
      await storage.setItem(CAPTURE_URI_KEY, uri);
      return uri;
    },
  };
}
