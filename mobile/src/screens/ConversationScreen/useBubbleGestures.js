import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playLongPressHaptic } from '../../components/ui/haptics';

const LONG_PRESS_MS = 320;
const PRESSED_SCALE = 0.96;

/** `onOpenActions(anchor)` receives the bubble's rectangle in the window. `onTap` is optional. */
export function useBubbleGestures({ onTap, onOpenActions }) {
  const bubbleRef = useRef(null);
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function openActions() {
    bubbleRef.current.measureInWindow((x, y, width, height) => {
      playLongPressHaptic();
      Keyboard.dismiss();
      onOpenActions({ x, y, width, height });
    });
  }

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .onBegin(() => scale.set(withTiming(PRESSED_SCALE, { duration: LONG_PRESS_MS })))
    .onStart(() => openActions())
    .onFinalize(() => scale.set(withTiming(1)));
  const tap =
    onTap &&
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => onTap());

  return {
    bubbleRef,
    gesture: tap ? Gesture.Race(longPress, tap) : longPress,
    pressStyle,
    openActions,
  };
}
