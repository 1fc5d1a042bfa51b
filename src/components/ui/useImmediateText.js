import { startTransition, useOptimistic } from 'react';

/**
 * Returns `[text, changeText]` for a controlled TextInput. Inside a Portal the new `value` arrives
 * one render after the keystroke, and TextInput would restore the old text and move the cursor.
 * The typed text therefore stands in for `value` until that render has happened.
 */
export function useImmediateText(value, onChangeText) {
  const [text, setTypedText] = useOptimistic(value);

  function changeText(typedText) {
    startTransition(() => setTypedText(typedText));
    onChangeText?.(typedText);
  }

  return [text, changeText];
}
