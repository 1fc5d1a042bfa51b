import { useEffect, useRef, useState } from 'react';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The mounted range moves in steps of this many rows, so that scrolling rarely renders.
const rowsPerStep = 4;

/**
 * Tracks the scroll position of a list with equal row heights, and scrolls each new `revealedId`
 * into view once. `firstIndex` is at or shortly before the first visible row.
 */
export function useListScroll({ rowHeight, revealedId, revealedIndex }) {
  const scrollRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const reportedIndex = useSharedValue(0);
  const [firstIndex, setFirstIndex] = useState(0);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const lastRevealedId = useRef(null);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
    const index = Math.floor(contentOffset.y / rowHeight / rowsPerStep) * rowsPerStep;
    if (index === reportedIndex.get()) return;
    reportedIndex.set(index);
    scheduleOnRN(setFirstIndex, index);
  });

  function onLayout({ nativeEvent: { layout } }) {
    viewportHeight.set(layout.height);
    setMeasuredHeight(layout.height);
  }

  useEffect(() => {
    if (revealedIndex < 0 || measuredHeight === 0 || revealedId === lastRevealedId.current) return;
    lastRevealedId.current = revealedId;
    const top = revealedIndex * rowHeight;
    const offset = Math.min(top, Math.max(scrollOffset.get(), top + rowHeight - measuredHeight));
    // A row that was just added is not part of the native content size until the next frame.
    if (offset !== scrollOffset.get())
      requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: offset }));
  }, [revealedId, revealedIndex, rowHeight, measuredHeight, scrollOffset, scrollRef]);

  return { scrollRef, scrollOffset, viewportHeight, firstIndex, onScroll, onLayout };
}
