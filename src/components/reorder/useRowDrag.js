import { useEffect, useState } from 'react';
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
// Points per millisecond for each row height that the dragged row is beyond the edge.
const edgeScrollSpeed = 0.6;

/**
 * Drags one row of a list with equal row heights, and scrolls while it is beyond an edge.
 *
 * @returns `drag` is `{ id, toIndex }` during a drag, and `dragTop` the row's offset in the content.
 */
export function useRowDrag({ scroll, itemCount, rowHeight, onDrop }) {
  const { haptics } = useAdapters();
  const { scrollRef, scrollOffset, viewportHeight } = scroll;
  const [drag, setDrag] = useState(null);
  const startTop = useSharedValue(0);
  const viewportTop = useSharedValue(0);
  const contentHeight = itemCount * rowHeight;
  const isDragging = drag !== null;

  const dragTop = useDerivedValue(() =>
    clamp(viewportTop.get() + scrollOffset.get(), 0, contentHeight - rowHeight),
  );

  function changeTarget(toIndex) {
    setDrag((currentDrag) => currentDrag && { ...currentDrag, toIndex });
  }

  useAnimatedReaction(
    () => Math.round(dragTop.get() / rowHeight),
    (toIndex, previousIndex) => {
      if (isDragging && toIndex !== previousIndex) scheduleOnRN(changeTarget, toIndex);
    },
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const top = viewportTop.get();
    const overshoot = top - clamp(top, 0, viewportHeight.get() - rowHeight);
    if (overshoot === 0) return;
    const distance = (overshoot / rowHeight) * edgeScrollSpeed * (timeSincePreviousFrame ?? 0);
    const maximumOffset = Math.max(0, contentHeight - viewportHeight.get());
    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, maximumOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  }, false);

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
        const top = startTop.get() + translationY + scrollOffset.get();
        const toIndex = clamp(Math.round(top / rowHeight), 0, itemCount - 1);
        scheduleOnRN(endDrag, id, toIndex, isCompleted);
      });
  }

  return { drag, dragTop, createGesture };
}
