import { useEffect, useRef, useState } from 'react';

/**
 * Decides which section of the rows the scroll view holds, and scrolls it: to the top when
 * `scrollResetKey` or the section changes, and to `addedRow` (see `useAddedRow`) when it appears.
 * A row added while Row detail covers the screen waits for `isScreenFocused`, because a covered
 * scroll view may be detached.
 */
export function useRowScroll({
  rowCount,
  rowHeight,
  rowsPerSection,
  scrollResetKey,
  addedRow,
  isScreenFocused,
}) {
  const scrollRef = useRef(null);
  const [target, setTarget] = useState({ scrollResetKey, addedRow, index: 0 });

  if (target.scrollResetKey !== scrollResetKey) {
    setTarget({ scrollResetKey, addedRow, index: 0 });
  } else if (isScreenFocused && target.addedRow !== addedRow && addedRow.index >= 0) {
    setTarget({ scrollResetKey, addedRow, index: addedRow.index });
  }

  const targetIndex = Math.max(0, Math.min(target.index, rowCount - 1));
  const firstIndex = targetIndex - (targetIndex % rowsPerSection);

  useEffect(() => {
    // One row of context stays above the target. The scroll view stops at its end.
    const y = Math.max(0, (target.index % rowsPerSection) - 1) * rowHeight;
    scrollRef.current.scrollTo({ y, animated: false });
  }, [target, rowHeight, rowsPerSection]);

  return {
    scrollRef,
    firstIndex,
    sectionRowCount: Math.min(rowCount - firstIndex, rowsPerSection),
    scrollToIndex: (index) => setTarget({ scrollResetKey, addedRow, index }),
  };
}
