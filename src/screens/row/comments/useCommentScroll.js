import { useCallback, useEffect, useRef, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsScrolledToEnd } from './useIsScrolledToEnd.js';

const highlightDuration = 4_000;

/**
 * Scrolls Row detail to its comments. The comment with `linkedCommentId` takes `linkedCommentRef`
 * and stays in view while it is highlighted, because the fields above it may still change height.
 */
export function useCommentScroll({ scrollRef, scrollToView, linkedCommentId }) {
  const sectionRef = useRef(null);
  const linkedViewRef = useRef(null);
  const [mountedId, setMountedId] = useState(null);
  const [expiredId, setExpiredId] = useState(null);
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isAtEnd, endProps] = useIsScrolledToEnd();
  const highlightedId = linkedCommentId === expiredId ? null : linkedCommentId;

  const linkedCommentRef = useCallback(
    (view) => {
      linkedViewRef.current = view;
      if (view) setMountedId(linkedCommentId);
    },
    [linkedCommentId],
  );

  useEffect(() => {
    if (!mountedId) return undefined;
    const timer = setTimeout(() => setExpiredId(mountedId), highlightDuration);
    return () => clearTimeout(timer);
  }, [mountedId]);

  function revealComposer() {
    if (isKeyboardVisible) scrollRef.current?.assureFocusedInputVisible();
    else scrollRef.current?.scrollToEnd();
  }

  function handleContentSizeChange(width, height) {
    endProps.onContentSizeChange(width, height);
    if (isComposerFocused) revealComposer();
    else if (highlightedId) scrollToView(linkedViewRef.current);
  }

  return {
    sectionRef,
    linkedCommentRef,
    highlightedId,
    isAtEnd,
    revealComposer,
    revealSection: () => scrollToView(sectionRef.current),
    isTypingComment: isComposerFocused && isKeyboardVisible,
    // Focus events bubble, so these go on a View around the composer.
    composerProps: {
      onFocus: () => setIsComposerFocused(true),
      onBlur: () => setIsComposerFocused(false),
    },
    scrollProps: {
      ...endProps,
      onContentSizeChange: handleContentSizeChange,
      onScrollBeginDrag: () => setExpiredId(linkedCommentId),
    },
  };
}
