import { useWindowDimensions } from 'react-native';
import { spacing } from './metrics.js';

const mediumMinimumWidth = 760;
const wideMinimumWidth = 1000;
const shortWindowHeight = 500;

export function getWidthClass({ width, fontScale }) {
  const effectiveWidth = width / fontScale;
  if (effectiveWidth >= wideMinimumWidth) return 'wide';
  return effectiveWidth >= mediumMinimumWidth ? 'medium' : 'compact';
}

/**
 * Classifies the window by width divided by font scale. `isShort` is true for a phone in landscape.
 * `gap` is the space between cards.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const widthClass = getWidthClass({ width, fontScale });
  const isCompact = widthClass === 'compact';
  return {
    widthClass,
    isCompact,
    isMedium: widthClass === 'medium',
    isWide: widthClass === 'wide',
    isShort: height < shortWindowHeight,
    width,
    height,
    fontScale,
    gap: isCompact ? spacing.sm : spacing.md,
  };
}
