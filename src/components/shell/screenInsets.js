import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTheme } from '../../theme/index.js';

export const bottomBarMaximumFontScale = 1.3;

/** True inside the layout that draws the navigation rail. */
export const RailContext = createContext(false);

/** True inside a screen over which the bottom bar floats on compact widths. */
export const BottomBarContext = createContext(false);

export function useBottomBarMetrics() {
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return { height: sizes.bottomBar, bottom: Math.max(insets.bottom, spacing.md) };
}

/** Returns the padding between a screen's content and each edge of its container. */
export function useScreenPadding() {
  const { spacing } = useTheme();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const hasRail = useContext(RailContext);
  const gutter = isCompact ? spacing.md : spacing.lg;
  return {
    paddingTop: insets.top + spacing.md,
    paddingLeft: hasRail ? 0 : insets.left + gutter,
    paddingRight: insets.right + gutter,
    paddingBottom: isCompact ? 0 : Math.max(insets.bottom, gutter),
  };
}

/**
 * Returns the bottom padding that a screen's own list needs so that its last row clears the bottom
 * bar and the home bar. It is zero on tablets, where Screen ends above the home bar. Call it in a
 * child of the scaffold.
 */
export function useBottomInset() {
  const { isCompact, gap } = useLayout();
  const { height, bottom } = useBottomBarMetrics();
  const hasBottomBar = useContext(BottomBarContext);
  if (!isCompact) return 0;
  return hasBottomBar ? bottom + height + gap : bottom;
}
