import { Pressable, StyleSheet } from 'react-native';

/** Fills its parent and catches presses outside an overlay. Hidden from screen readers. */
export function DismissArea({ onPress }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
