import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSessionStore } from '../session/sessionStore';
import { useTheme } from '../theme/useTheme';
import { deferCurrentLink, linking, navigationRef } from './linking';

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.accent,
    },
  };
}

export function NavigationRoot({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // A link's first request can be the one that finds the session expired.
  useEffect(
    () =>
      useSessionStore.subscribe(({ hasExpired }) => {
        if (hasExpired) deferCurrentLink();
      }),
    [],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
