import { useCallback, useRef, useState } from 'react';

/**
 * Tells whether the current touch began outside every card of the view that takes `touchProps`.
 * Each card passes its own `onTouchStart` event to `recordCardTouch`.
 */
export function useTouchOutsideCards() {
  const cardEventRef = useRef(null);
  const [isTouchOutsideCards, setIsTouchOutsideCards] = useState(false);

  const recordCardTouch = useCallback(({ nativeEvent }) => {
    cardEventRef.current = nativeEvent;
  }, []);

  const endTouch = () => setIsTouchOutsideCards(false);
  const touchProps = {
    // The event bubbles, so a card receives it first.
    onTouchStart: ({ nativeEvent }) => setIsTouchOutsideCards(nativeEvent !== cardEventRef.current),
    onTouchEnd: endTouch,
    onTouchCancel: endTouch,
  };
  return { isTouchOutsideCards, touchProps, recordCardTouch };
}
