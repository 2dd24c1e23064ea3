import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Zooms `children` of `width` × `height` by pinch or double tap, and pans them while `isZoomed`. */
export function Zoomable({ width, height, isZoomed, onZoomChange, children }) {
  const scale = useSharedValue(1);
  // From -1 to 1 across the range that keeps the content's edges outside the frame.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const overflowRatio = (scale.get() - 1) / 2;
      if (overflowRatio === 0) return;
      offsetX.set(clamp(offsetX.get() + changeX / (width * overflowRatio), -1, 1));
      offsetY.set(clamp(offsetY.get() + changeY / (height * overflowRatio), -1, 1));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      offsetX.set(1 - (2 * x) / width);
      offsetY.set(1 - (2 * y) / height);
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * width * overflowRatio },
        { translateY: offsetY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ pointerEvents: 'none' }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
