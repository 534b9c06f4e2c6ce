import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { panBy, UNZOOMED, zoomAt } from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Zooms children by pinch or double tap. Unzoomed, a swipe calls onSwipe(1) or onSwipe(-1). */
export function ZoomView({ onSwipe, children }) {
  const [zoom, setZoom] = useState(UNZOOMED);
  const frame = useRef({ width: 0, height: 0 });
  const hasPinched = useRef(false);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      hasPinched.current = true;
      setZoom(current => zoomAt(current, scaleChange, { x, y }, frame.current));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      hasPinched.current = false;
    },
    onUpdate: ({ changeX: x, changeY: y }) =>
      setZoom(current => panBy(current, { x, y }, frame.current)),
    onDeactivate: ({ translationX }) => {
      const canSwipe = zoom.scale === 1 && !hasPinched.current;
      if (canSwipe && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: ({ x, y }) =>
      setZoom(current =>
        current.scale > 1
          ? UNZOOMED
          : zoomAt(current, DOUBLE_TAP_SCALE, { x, y }, frame.current),
      ),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => {
          frame.current = event.nativeEvent.layout;
        }}
        style={styles.frame}
      >
        <View style={[styles.content, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
