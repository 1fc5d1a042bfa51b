import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { ThemeProvider, useTheme } from '../../theme/index.js';
import { OverlayProvider } from '../ui/index.js';

function SystemTheme({ children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);

  // The root view shows during rotation and behind the keyboard.
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}

/** Applies the theme to the app, the navigator and the system bars, and hosts the overlays. */
export function AppTheme({ appearance, children }) {
  return (
    <ThemeProvider appearance={appearance}>
      <SystemTheme>
        <OverlayProvider>{children}</OverlayProvider>
      </SystemTheme>
    </ThemeProvider>
  );
}
