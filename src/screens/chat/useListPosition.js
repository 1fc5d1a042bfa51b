import { useCallback, useEffect, useRef, useState } from 'react';

const highlightDuration = 2500;

/**
 * Moves the message list. A destination outside its loaded messages opens the list again there,
 * through a new `listKey` and `anchorMessageId`. `showMessage` also highlights the message briefly.
 */
export function useListPosition(initialAnchorId) {
  const listRef = useRef(null);
  const [opening, setOpening] = useState({ listKey: 0, anchorMessageId: initialAnchorId });
  const [highlight, setHighlight] = useState(null);

  const openListAt = useCallback((anchorMessageId) => {
    setOpening(({ listKey }) => ({ listKey: listKey + 1, anchorMessageId }));
  }, []);

  const showMessage = useCallback(
    (messageId) => {
      setHighlight({ messageId });
      if (!listRef.current?.scrollToMessage(messageId)) openListAt(messageId);
    },
    [openListAt],
  );

  function showLatest() {
    if (listRef.current && !listRef.current.scrollToLatest()) openListAt(null);
  }

  useEffect(() => {
    if (!highlight) return undefined;
    const timer = setTimeout(() => setHighlight(null), highlightDuration);
    return () => clearTimeout(timer);
  }, [highlight]);

  return {
    ...opening,
    listRef,
    highlightedId: highlight?.messageId,
    openListAt,
    showMessage,
    showLatest,
  };
}
