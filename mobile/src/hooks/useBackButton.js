import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of closing the focused screen. */
export function useBackButton(isEnabled, onPress) {
  const isFocused = useIsFocused();
  // The newest listener runs first, so subscribing again on a render would preempt an open dialog.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
