import { useEffect } from 'react';
import { clamp, scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getColumnOffset, getEdgeDepth } from './boardLayout.js';

// Points per millisecond at the very edge.
const maximumSpeed = 0.9;
const maximumFrameDuration = 100;
// Milliseconds at the edge before the first page turn, and between later ones.
const firstPageDelay = 300;
const nextPageDelay = 900;
// A card that is lifted within an edge zone scrolls only after it has moved this far.
const minimumTravel = 12;

/**
 * Scrolls the board while the `pointer` is near its left or right edge. A board that shows one
 * column turns by whole columns, since continuous scrolling would pass the target too quickly.
 */
export function useEdgeScroll({ isActive, isAnimated, layout, scroll, pointer, startPoint }) {
  const { scrollRef, scrollOffset } = scroll;
  const timeUntilPageTurn = useSharedValue(firstPageDelay);
  const hasLeftStart = useSharedValue(false);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const duration = Math.min(timeSincePreviousFrame ?? 0, maximumFrameDuration);
    const { x } = pointer.get();
    if (Math.abs(x - startPoint.get().x) > minimumTravel) hasLeftStart.set(true);
    const depth = hasLeftStart.get() ? getEdgeDepth(layout, x) : 0;

    if (depth === 0) {
      timeUntilPageTurn.set(firstPageDelay);
    } else if (layout.isPaged) {
      timeUntilPageTurn.set(timeUntilPageTurn.get() - duration);
      if (timeUntilPageTurn.get() > 0) return;
      timeUntilPageTurn.set(nextPageDelay);
      const index = Math.round(scrollOffset.get() / layout.stride) + Math.sign(depth);
      scrollTo(scrollRef, getColumnOffset(layout, index), 0, isAnimated);
    } else {
      const offset = scrollOffset.get() + depth * maximumSpeed * duration;
      scrollOffset.set(clamp(offset, 0, layout.maximumOffset));
      scrollTo(scrollRef, scrollOffset.get(), 0, false);
    }
  }, false);

  useEffect(() => {
    hasLeftStart.set(false);
    frameCallback.setActive(isActive);
  }, [frameCallback, hasLeftStart, isActive]);
}
