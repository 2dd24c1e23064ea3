import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once per color scheme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const theme = useTheme();
    stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
    return stylesByScheme[theme.scheme];
  };
}
