import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '../../../adapters/AdapterContext.js';
import { fastTiming, useTheme } from '../../../theme/index.js';
import { useStableCallback } from '../useStableCallback.js';
import { getColumnIndexAt, getColumnOffset } from './boardLayout.js';
import { useEdgeScroll } from './useEdgeScroll.js';
import { usePressedCard } from './usePressedCard.js';
import { useTouchOutsideCards } from './useTouchOutsideCards.js';

export const liftDelay = 300;

/**
 * Drags a card between columns. The gesture belongs to the board and not to a card, so it
 * continues when the card's view is recycled or its column is unmounted.
 *
 * @param {(card: object, columnIndex: number) => Promise<void>} options.onDrop The card stays
 *   lifted until this settles.
 * @param {(card: object, columnIndex: number) => boolean} options.isMove Whether a drop there
 *   changes the card's column.
 * @returns `card` is `{ row, title, frame, targetIndex, isReleased }` while one is lifted.
 */
export function useCardDrag({ isEnabled, layout, scroll, isMove, onDrop }) {
  const { haptics } = useAdapters();
  const { sizes, spacing } = useTheme();
  const isAnimated = !useReducedMotion();
  const { scrollRef, scrollOffset } = scroll;
  const { boardProps, recordPress, takePressedCard } = usePressedCard();
  const { isTouchOutsideCards, touchProps, recordCardTouch } = useTouchOutsideCards();
  const [card, setCard] = useState(null);
  // The gesture can end before the lift has rendered.
  const heldCardRef = useRef(null);
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const pointer = useSharedValue({ x: 0, y: 0 });
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const isHeld = card !== null && !card.isReleased;
  // An active gesture takes the touch from the scroll views and buttons, even with no card to lift.
  const isGestureEnabled = isEnabled && (isHeld || !isTouchOutsideCards);

  useEdgeScroll({ isActive: isHeld, isAnimated, layout, scroll, pointer, startPoint });

  const changeTarget = useStableCallback((targetIndex) => {
    if (heldCardRef.current) setCard({ ...heldCardRef.current, targetIndex });
  });

  useAnimatedReaction(
    () => (isHeld ? getColumnIndexAt(layout, pointer.get(), scrollOffset.get()) : null),
    (targetIndex, previousIndex) => {
      if (targetIndex !== null && targetIndex !== previousIndex) {
        scheduleOnRN(changeTarget, targetIndex);
      }
    },
  );

  const liftCard = useStableCallback(() => {
    heldCardRef.current = takePressedCard();
    if (!heldCardRef.current) return;
    haptics.playLift();
    changeTarget(-1);
  });

  /** Eases the lifted card by `x` and `y` from where it was lifted, and resolves when it rests. */
  function settleCard(x, y) {
    return new Promise((resolve) => {
      translationX.set(withTiming(x, fastTiming));
      translationY.set(withTiming(y, fastTiming, () => scheduleOnRN(resolve)));
    });
  }

  const releaseCard = useStableCallback(async (targetIndex) => {
    const heldCard = heldCardRef.current;
    if (!heldCard) return;
    heldCardRef.current = null;
    const releasedCard = { ...heldCard, targetIndex, isReleased: true };
    setCard(releasedCard);

    let offset = scrollOffset.get();
    if (layout.isPaged && targetIndex !== -1) {
      offset = getColumnOffset(layout, targetIndex);
      scrollRef.current.scrollTo({ x: offset, animated: isAnimated });
    }

    const { left, top } = heldCard.frame;
    const placeholderLeft = targetIndex * layout.stride - offset + spacing.sm;
    const settling = isMove(heldCard, targetIndex)
      ? settleCard(placeholderLeft - left, sizes.control + spacing.xxs - top)
      : settleCard(0, 0);
    await Promise.all([settling, onDrop(heldCard, targetIndex)]);
    setCard((currentCard) => (currentCard === releasedCard ? null : currentCard));
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('card-drag')
        .enabled(isGestureEnabled)
        .activateAfterLongPress(liftDelay)
        // A slow press on a button of the column headers must stay a press.
        .hitSlop({ top: -sizes.control })
        .onStart(({ x, y }) => {
          startPoint.set({ x, y });
          pointer.set({ x, y });
          translationX.set(0);
          translationY.set(0);
          scheduleOnRN(liftCard);
        })
        .onUpdate(({ x, y }) => {
          pointer.set({ x, y });
          translationX.set(x - startPoint.get().x);
          translationY.set(y - startPoint.get().y);
        })
        .onEnd((event, isCompleted) => {
          const index = getColumnIndexAt(layout, pointer.get(), scrollOffset.get());
          scheduleOnRN(releaseCard, isCompleted ? index : -1);
        }),
    [
      isGestureEnabled,
      layout,
      sizes,
      scrollOffset,
      startPoint,
      pointer,
      translationX,
      translationY,
      liftCard,
      releaseCard,
    ],
  );

  return {
    card,
    gesture,
    boardProps: { ...boardProps, ...touchProps },
    recordCardTouch,
    recordPress,
    translation: { x: translationX, y: translationY },
  };
}
