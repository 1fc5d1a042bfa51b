import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '../../adapters/AdapterContext.js';

// Less than the distance at which the surrounding scroll view takes the touch.
const activationDistance = 2;
// Points per millisecond for each row height that the dragged row is into an edge.
const edgeScrollSpeed = 0.6;

/** Converts a row's offset in the viewport to one in the content, keeping the row inside both. */
function getContentTop(viewportTop, { scrollOffset, viewportHeight, contentHeight, rowHeight }) {
  'worklet';
  const visibleTop = clamp(viewportTop, 0, viewportHeight.get() - rowHeight);
  return clamp(visibleTop + scrollOffset.get(), 0, contentHeight - rowHeight);
}

/**
 * Drags one row of a list with equal row heights, and scrolls while it is at an edge.
 *
 * @returns `drag` is `{ id, toIndex }` during a drag, and `dragTop` the row's offset in the content.
 */
export function useRowDrag({ scroll, items, rowHeight, onDrop }) {
  const { haptics } = useAdapters();
  const { scrollRef, scrollOffset, viewportHeight } = scroll;
  const [drag, setDrag] = useState(null);
  const startTop = useSharedValue(0);
  const viewportTop = useSharedValue(0);
  const itemCount = items.length;
  const contentHeight = itemCount * rowHeight;
  const isDragging = drag !== null;
  // The gesture of a row that is removed while held never ends.
  if (isDragging && !items.some((item) => item.id === drag.id)) setDrag(null);

  const dragTop = useDerivedValue(() =>
    getContentTop(viewportTop.get(), { scrollOffset, viewportHeight, contentHeight, rowHeight }),
  );

  function changeTarget(toIndex) {
    setDrag((currentDrag) => currentDrag && { ...currentDrag, toIndex });
  }

  useAnimatedReaction(
    () => (isDragging ? Math.round(dragTop.get() / rowHeight) : null),
    (toIndex, previousIndex) => {
      if (toIndex !== null && toIndex !== previousIndex) scheduleOnRN(changeTarget, toIndex);
    },
  );

  // A new callback restarts the frame loop, so it must keep its identity while a drag renders.
  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const top = viewportTop.get();
      const edgeHeight = rowHeight / 2;
      const depth = top - clamp(top, edgeHeight, viewportHeight.get() - rowHeight - edgeHeight);
      if (depth === 0) return;
      const distance = (depth / rowHeight) * edgeScrollSpeed * (timeSincePreviousFrame ?? 0);
      const maximumOffset = Math.max(0, contentHeight - viewportHeight.get());
      const offset = clamp(scrollOffset.get() + distance, 0, maximumOffset);
      scrollOffset.set(offset);
      scrollTo(scrollRef, 0, offset, false);
    },
    [contentHeight, rowHeight, scrollOffset, scrollRef, viewportHeight, viewportTop],
  );
  const edgeScroll = useFrameCallback(scrollAtEdge, false);

  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  function startDrag(id, toIndex) {
    haptics.playLift();
    setDrag({ id, toIndex });
  }

  function endDrag(id, toIndex, isCompleted) {
    setDrag(null);
    if (!isCompleted) return;
    haptics.playDrop();
    onDrop(id, toIndex);
  }

  function createGesture(id, index) {
    return Gesture.Pan()
      .withTestId(`drag-${id}`)
      .activeOffsetY([-activationDistance, activationDistance])
      .onStart(() => {
        startTop.set(index * rowHeight - scrollOffset.get());
        viewportTop.set(startTop.get());
        scheduleOnRN(startDrag, id, index);
      })
      .onUpdate(({ translationY }) => {
        viewportTop.set(startTop.get() + translationY);
      })
      .onEnd(({ translationY }, isCompleted) => {
        const layout = { scrollOffset, viewportHeight, contentHeight, rowHeight };
        const toIndex = Math.round(
          getContentTop(startTop.get() + translationY, layout) / rowHeight,
        );
        scheduleOnRN(endDrag, id, toIndex, isCompleted);
      });
  }

  return { drag, dragTop, createGesture };
}
