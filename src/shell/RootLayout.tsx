import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { useSetting, useStoreValue } from '../hooks/useStoreValue';
import { ignoreRejection } from '../services/runtime/ignoreRejection';
import { AlertAnnouncer } from './AlertAnnouncer';
import { useAppFonts } from './useAppFonts';

/** The splash screen stays until the stored theme and the fonts are ready, so nothing flashes. */
export function RootLayout(): ReactElement | null {
  const { scheme, screenColor } = usePalette();
  const theme = useSetting('theme');
  const areFontsReady = useAppFonts();
  const isReady = useStoreValue('app', ({ isRestored }) => isRestored) && areFontsReady;

  useEffect(() => ignoreRejection(setBackgroundColorAsync(screenColor)), [screenColor]);
  useEffect(() => {
    // Android's navigation bar takes its colors from this.
    if (Platform.OS === 'android')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: screenColor, card: screenColor };
  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <AlertAnnouncer />
      {/* Since iOS 26 a swipe anywhere goes back by default, and competes with the replay scrubber. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}
