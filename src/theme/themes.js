import { getAccent } from './accents.js';
import { brandColors, darkColors, lightColors } from './colors.js';
import { iconSizes, opacities, radii, sizes, spacing } from './metrics.js';
import { typography } from './typography.js';

const lightShadows = {
  bubble: '0 1px 1px rgba(16, 39, 68, 0.1)',
  card: '0 2px 10px rgba(16, 39, 68, 0.05)',
  control: '0 1px 3px rgba(16, 39, 68, 0.14)',
  floating: '0 6px 22px rgba(16, 39, 68, 0.16)',
};

const darkShadows = {
  bubble: '0 1px 1px rgba(0, 0, 0, 0.3)',
  card: '0 2px 10px rgba(0, 0, 0, 0.12)',
  control: '0 1px 3px rgba(0, 0, 0, 0.3)',
  floating: '0 6px 22px rgba(0, 0, 0, 0.5)',
};

function createTheme(scheme, colors, shadows) {
  return {
    scheme,
    isDark: scheme === 'dark',
    colors,
    brand: brandColors,
    shadows,
    typography,
    spacing,
    radii,
    sizes,
    iconSizes,
    opacities,
    tones: {
      neutral: { tint: colors.inset, text: colors.textSecondary },
      info: { tint: colors.selected, text: colors.accentText },
      success: { tint: colors.successFill, text: colors.success },
      warning: { tint: colors.warningFill, text: colors.warning },
      error: { tint: colors.errorFill, text: colors.error },
    },
    getAccent: (storedColor) => getAccent(storedColor, scheme),
    /** Resolves a key of `colors`; any other value is returned unchanged. */
    getColor: (color) => colors[color] ?? color,
  };
}

export const themes = {
  light: createTheme('light', lightColors, lightShadows),
  dark: createTheme('dark', darkColors, darkShadows),
};
