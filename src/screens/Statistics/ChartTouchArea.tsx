import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';

const MIN_DRAG_DISTANCE_DP = 6;

interface ChartTouchAreaProps {
  /** `x` is measured from the left edge of the area. */
  onSelect(x: number): void;
}

/**
 * Covers its parent and reports taps and horizontal drags. The inner view takes the touch without
 * blocking the list's scrolling; the outer view takes it over once it moves sideways.
 */
export function ChartTouchArea({ onSelect }: ChartTouchAreaProps): ReactNode {
  const touchStart = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  function storeTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX } = nativeEvent;
    touchStart.current = { pageX, pageY, locationX };
  }

  function isHorizontalDrag({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - touchStart.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - touchStart.current.pageY);
    return distanceX > Math.max(distanceY, MIN_DRAG_DISTANCE_DP);
  }

  // On Android, locationX is relative to whichever view is under the finger, so pageX is used.
  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, locationX } = touchStart.current;
    onSelect(locationX + nativeEvent.pageX - pageX);
  }

  return (
    <View
      testID="chart-drag-area"
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponderCapture={isHorizontalDrag}
      // Returning true stops Android's scroll view from intercepting a drag that drifts vertically.
      onResponderGrant={() => true}
      onResponderMove={reportTouch}
      onResponderRelease={reportTouch}
    >
      <View
        testID="chart-tap-area"
        style={layout.fill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={storeTouchStart}
        onResponderRelease={reportTouch}
      />
    </View>
  );
}
