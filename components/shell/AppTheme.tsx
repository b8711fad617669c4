import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { Palettes } from '@/constants/theme/Palettes';
import { PaletteContext } from '@/context/PaletteContext';
import { useBrowserInput } from '@/hooks/useBrowserInput';
import { useSetting } from '@/hooks/useSetting';

/** Gives the chosen theme to the screens, the navigators and the system's own bars and dialogs. */
export function AppTheme({ children }: { children: ReactNode }) {
  const [theme] = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = Palettes[theme === 'system' ? system : theme];
  useBrowserInput(palette.text);

  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  const navigationTheme = useMemo(() => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    const { page: background, card, text, hairline: border } = palette;
    return { ...base, colors: { ...base.colors, background, card, text, border } };
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      {Platform.OS === 'android' && <NavigationBar />}
    </PaletteContext>
  );
}
