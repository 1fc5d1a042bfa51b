import { useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Tracks the board's horizontal position. `firstIndex` is the leftmost column in view. */
export function useBoardScroll({ stride, columnCount, visibleCount }) {
  const scrollRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
  });

  // A rotation changes `stride`, and with it the index, without a scroll event.
  useAnimatedReaction(
    () => Math.max(0, Math.floor(scrollOffset.get() / stride)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setScrolledIndex, index);
    },
  );

  // After columns are removed, the position is out of range until the next scroll event.
  const firstIndex = Math.min(scrolledIndex, columnCount - visibleCount);
  return { scrollRef, scrollOffset, firstIndex, onScroll };
}
