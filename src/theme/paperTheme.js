import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: colors.selected,
      onPrimaryContainer: colors.accentText,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.accentText,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.error,
      errorContainer: colors.errorFill,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inverseAccentText,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.raised,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}
