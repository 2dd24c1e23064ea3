import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;
const RESET_DELAY_MS = 400;

/** Returns a downward pan `gesture` that calls `onClose`, and the `dragStyle` that follows it. */
export function useDragToClose(onClose) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The offset is reset in both cases, since `onClose` may keep the view open.
      offsetY.set(withDelay(shouldClose ? RESET_DELAY_MS : 0, withTiming(0)));
    });

  return { gesture, dragStyle };
}
