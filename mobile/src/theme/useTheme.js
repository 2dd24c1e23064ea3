import { createContext, useContext } from 'react';
import { THEMES } from './themes';

export const ThemeContext = createContext(THEMES.light);

/** Returns `{ scheme, isDark, colors, tones, shadows, spacing, radii, sizes, fonts, text }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
