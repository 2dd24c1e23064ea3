import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { usePlatform } from '../platform/usePlatform';
import { THEMES } from './themes';
import { useColorSchemePreference } from './useColorSchemePreference';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }) {
  const { setColorScheme } = usePlatform();
  const systemScheme = useColorScheme();
  const { preference } = useColorSchemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => {
    // System controls, such as the share sheet and Android's calendar, follow this setting.
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setColorScheme]);

  useEffect(() => {
    // The native root view is visible during screen transitions.
    SystemUI.setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
