export { getAccentColorForKey } from './accents.js';
export { createStyles } from './createStyles.js';
export { mediaColors } from './mediaColors.js';
export { durations, fastTiming, standardTiming, useAnimatedTarget } from './motion.js';
export { ThemeProvider, useTheme } from './ThemeProvider.js';
export { useLayout } from './useLayout.js';
