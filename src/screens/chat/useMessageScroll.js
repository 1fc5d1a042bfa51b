import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { getLatestSequence } from './listMessageItems.js';

const endTolerance = 24;
const preloadCount = 10;
// Content counts as seen once the list has been still for this many milliseconds.
const settleDelay = 250;
// After the list is resized, FlashList measures again and corrects the offset for about this long.
const resizeDuration = 600;
// A larger batch is a backlog. The list moves only to its start, so that none is marked read unseen.
const maximumFollowedCount = 3;

/** The fraction of the free height that lies above the first unread message. */
export const unreadViewPosition = 0.12;

/** Returns the index of the last item whose end is above the list's bottom edge, or -1. */
function findLastSeenIndex(list) {
  const { endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(endIndex);
  if (!layout) return -1;
  const visibleEnd =
    list.getAbsoluteLastScrollOffset() + list.getWindowSize().height - list.getFirstItemOffset();
  return layout.y + layout.height <= visibleEnd + endTolerance ? endIndex : endIndex - 1;
}

/**
 * Keeps a FlashList of `items` at its end while the user is there, and calls `onSeen(sequence)` with
 * the latest message that has been in view while `isViewing`.
 */
export function useMessageScroll({
  items,
  thread: { hasNewer, loadOlder, loadNewer },
  isViewing,
  startsAtEnd,
  onSeen,
  onAtEndChange,
  onUserScroll,
}) {
  const listRef = useRef(null);
  const isFollowingRef = useRef(startsAtEnd);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0, height: 0 });
  const resizedAtRef = useRef(-Infinity);
  const latestSequenceRef = useRef(getLatestSequence(items));
  const backlogStartIdRef = useRef(null);
  const settleTimerRef = useRef(null);
  const settleRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  function setFollowing(isFollowing) {
    isFollowingRef.current = isFollowing;
    onAtEndChange(isFollowing);
  }

  function scrollToIndex(index, options) {
    setFollowing(false);
    listRef.current?.scrollToIndex({ index, ...options });
    scheduleSettle();
  }

  function settle() {
    if (!isLoaded || !listRef.current) return;
    const backlogIndex = items.findIndex(({ message }) => message.id === backlogStartIdRef.current);
    backlogStartIdRef.current = null;
    if (backlogIndex !== -1) {
      scrollToIndex(backlogIndex, { viewPosition: unreadViewPosition, animated: true });
      return;
    }
    const lastSeenIndex = findLastSeenIndex(listRef.current);
    const isAtEnd = lastSeenIndex === items.length - 1 && !hasNewer;
    if (isAtEnd || !isFollowingRef.current) setFollowing(isAtEnd);
    if (isViewing) onSeen(getLatestSequence(items.slice(0, lastSeenIndex + 1)));
    // FlashList reports reaching an edge once, and the thread ignores that during another read.
    if (listRef.current.getFirstVisibleIndex() < preloadCount) loadOlder();
    else if (lastSeenIndex >= items.length - preloadCount) loadNewer();
  }

  function scheduleSettle() {
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => settleRef.current(), settleDelay);
  }

  useLayoutEffect(() => {
    settleRef.current = settle;
    const arrivedItems = items.filter(
      ({ message }) => !message.isOwn && message.sequence > latestSequenceRef.current,
    );
    latestSequenceRef.current = getLatestSequence(items);
    if (arrivedItems.length <= (isViewing ? maximumFollowedCount : 0)) return;
    if (isViewing && isFollowingRef.current)
      backlogStartIdRef.current ??= arrivedItems[0].message.id;
    setFollowing(false);
  });

  useEffect(() => {
    scheduleSettle();
    return () => clearTimeout(settleTimerRef.current);
  }, [items, isViewing, isLoaded]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { offset, contentHeight, height } = lastScrollRef.current;
    lastScrollRef.current = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      height: layoutMeasurement.height,
    };
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // FlashList also changes the offset, to compensate for a change in size.
    const isUserScroll =
      contentSize.height === contentHeight &&
      layoutMeasurement.height === height &&
      performance.now() - resizedAtRef.current > resizeDuration;

    if (distanceToEnd <= endTolerance && !hasNewer) setFollowing(true);
    else if (isUserScroll && contentOffset.y < offset) setFollowing(false);
    if (isUserScroll && !isFollowingRef.current) {
      onUserScroll(items[listRef.current.getFirstVisibleIndex()]);
    }
    scheduleSettle();
  }

  function handleResize({ animated }) {
    if (isFollowingRef.current) listRef.current?.scrollToEnd({ animated });
    scheduleSettle();
  }

  return {
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScroll: handleScroll,
      onScrollBeginDrag() {
        resizedAtRef.current = -Infinity;
      },
      onLayout() {
        if (isLoaded) resizedAtRef.current = performance.now();
        handleResize({ animated: false });
      },
      onContentSizeChange: () => handleResize({ animated: isLoaded }),
    },
    isLoaded,
    scrollToEnd() {
      backlogStartIdRef.current = null;
      setFollowing(true);
      listRef.current?.scrollToEnd({ animated: true });
    },
    scrollToIndex,
  };
}
