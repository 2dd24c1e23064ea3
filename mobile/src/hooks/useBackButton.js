import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of closing the focused screen. */
export function useBackButton(isEnabled, onPress) {
  // Unlike `useIsFocused`, this does not re-render the screen while another opens over it.
  const navigation = useNavigation();
  // The newest listener runs first, so subscribing again on a render would preempt an open dialog.
  const handlePress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
