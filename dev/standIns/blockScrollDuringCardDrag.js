/**
 * On a phone an active gesture takes the touch from the scroll views. A browser instead starts to
 * scroll and cancels the gesture, unless the first `touchmove` is prevented.
 */
export function blockScrollDuringCardDrag() {
  function preventScroll(event) {
    const isDragging = document.querySelector('[data-testid="lifted-card"]') !== null;
    if (isDragging && event.cancelable) event.preventDefault();
  }
  document.addEventListener('touchmove', preventScroll, { capture: true, passive: false });
}
