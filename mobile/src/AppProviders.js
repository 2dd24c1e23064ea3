import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from './api/QueryProvider';
import { Banner } from './components/notifications/Banner';
import { OverlayHost } from './components/overlay/OverlayHost';
import { DialogProvider } from './components/overlay/useDialog';
import { CrashBoundary } from './CrashBoundary';
import { NavigationRoot } from './navigation/NavigationRoot';
import { PlatformContext, usePlatform } from './platform/usePlatform';
import { restoreSession, useCurrentUserId } from './session/sessionStore';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

SplashScreen.preventAutoHideAsync();

export function AppProviders({ platform, children }) {
  const isReady = useStartup(platform.tokenStore);
  if (!isReady) return null;

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <CrashBoundary>
                <NavigationRoot>
                  <SessionScope>{children}</SessionScope>
                </NavigationRoot>
              </CrashBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

/** Keeps the splash screen up until the fonts and the saved session have loaded. */
function useStartup(tokenStore) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    restoreSession(tokenStore).then(() => setIsSessionRestored(true));
  }, [tokenStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return isReady;
}

/** Remounts on each change of user, so that no cache, screen or dialog outlives its session. */
function SessionScope({ children }) {
  const userId = useCurrentUserId();
  const { deleteSharedFiles } = usePlatform();

  // Data exports and receipts hold personal data, so none outlives its session or a restart.
  useEffect(() => {
    deleteSharedFiles();
  }, [deleteSharedFiles, userId]);

  return (
    <QueryProvider key={userId} userId={userId}>
      <DialogProvider>
        <OverlayHost banner={<Banner />}>{children}</OverlayHost>
      </DialogProvider>
    </QueryProvider>
  );
}
