import { useCallback, useRef } from 'react';

/**
 * Remembers the card under the current touch, with its `frame` relative to the view that takes
 * `boardProps`. A card reports its own touch with `recordPress(card, view)`.
 */
export function usePressedCard() {
  const boardRef = useRef(null);
  const pressedCardRef = useRef(null);

  const recordPress = useCallback((card, cardView) => {
    boardRef.current.measureInWindow((boardX, boardY) => {
      cardView.measureInWindow((x, y, width, height) => {
        const frame = { left: x - boardX, top: y - boardY, width, height };
        pressedCardRef.current = { ...card, frame };
      });
    });
  }, []);

  function takePressedCard() {
    const pressedCard = pressedCardRef.current;
    pressedCardRef.current = null;
    return pressedCard;
  }

  // Runs for every touch before a card receives it, so a touch beside the cards lifts nothing.
  function forgetPressedCard() {
    pressedCardRef.current = null;
    return false;
  }

  const boardProps = { ref: boardRef, onStartShouldSetResponderCapture: forgetPressedCard };
  return { boardProps, recordPress, takePressedCard };
}
