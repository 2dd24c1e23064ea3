import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `selectionAsync` and `impactAsync` drive the vibrator directly, which expo-haptics
// advises against. The two AndroidHaptics types below exist on every API level.

export function playSelectionHaptic() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.selectionAsync();
}

export function playLongPressHaptic() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}
