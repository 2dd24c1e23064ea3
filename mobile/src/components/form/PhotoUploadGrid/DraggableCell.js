import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/** A Pressable in the cell takes this `delayLongPress`, so that a drop does not count as a press. */
export const LONG_PRESS_MS = 220;

const DRAG_ACTIVATION_MS = 300;
const DRAG_SCALE = 1.06;

/** A grid cell that a long press picks up. Dropping it calls `onMove(fromIndex, toIndex)`. */
export function DraggableCell({
  index,
  itemCount,
  columnCount,
  isEnabled,
  onMove,
  style,
  children,
}) {
  const [cellSize, setCellSize] = useState();
  const dragOffset = useSharedValue(null);

  function handleDrop({ translationX, translationY }, isCompleted) {
    const column = (index % columnCount) + Math.round(translationX / cellSize.width);
    const row = Math.floor(index / columnCount) + Math.round(translationY / cellSize.height);
    const cellIndex = Math.max(0, row) * columnCount + clampIndex(column, columnCount);
    if (isCompleted) onMove(index, clampIndex(cellIndex, itemCount));
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_ACTIVATION_MS)
    .runOnJS(true)
    .onStart(() => dragOffset.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) =>
      dragOffset.set({ x: translationX, y: translationY }),
    )
    .onEnd(handleDrop)
    .onFinalize(() => dragOffset.set(null));

  const dragStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: offset ? DRAG_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        onLayout={({ nativeEvent }) => setCellSize(nativeEvent.layout)}
        style={[style, dragStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

function clampIndex(index, count) {
  return Math.max(0, Math.min(count - 1, index));
}
