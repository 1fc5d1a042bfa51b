import { useLayout, useTheme } from '../../theme/index.js';

const minimumTileWidths = { compact: 170, regular: 320 };

export function useTileColumnCount() {
  const { sizes } = useTheme();
  const { isCompact, width, fontScale } = useLayout();
  const availableWidth = isCompact ? width : width - sizes.rail;
  const tileWidth = minimumTileWidths[isCompact ? 'compact' : 'regular'] * fontScale;
  return Math.max(1, Math.floor(availableWidth / tileWidth));
}
