import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useAdapters } from '../adapters/adapters';
import { useSetting, useSettingsStatus } from '../data/settings/use-settings';
import { Theme } from '../ui/theme';
import { COLORS, type Colors } from '../ui/tokens';

const FONTS = { Inter_300Light, Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function buildNavigationTheme(
  base: NavigationTheme,
  { accent, background, surface, text, border }: Colors,
): NavigationTheme {
  return { ...base, colors: { ...base.colors, primary: accent, background, card: surface, text, border } };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLORS.light),
  dark: buildNavigationTheme(DarkTheme, COLORS.dark),
};

/** Keeps the splash screen up until the first frame can have the right fonts and color scheme. */
export function AppTheme({ children }: PropsWithChildren) {
  const { systemInterface } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isPending: areSettingsPending } = useSettingsStatus();
  const isReady = (areFontsLoaded || fontError !== null) && !areSettingsPending;

  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemInterface.setAppearance(appearance), [systemInterface, appearance]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Theme scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
    </Theme>
  );
}
