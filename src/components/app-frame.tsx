import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/device/services';
import { loadAppearance, useAppearance, useScheme } from '@/theme/appearance';
import { useColors } from '@/theme/look';

import { ToastHost } from './toast';

/** Carries light or dark to the navigator, the status bar and the window behind the app. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { applyAppearance } = useServices();
  const choice = useAppearance((state) => state.choice);
  const dark = useScheme() === 'dark';
  const { page } = useColors();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(() => void loadAppearance(), []);
  useEffect(() => applyAppearance(choice), [applyAppearance, choice]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
