const pageLength = 30;

/** Returns the pages that hold the visible rows, and one more on each side. */
export function getWindowRange(firstVisibleIndex, lastVisibleIndex) {
  const firstPage = Math.max(0, Math.floor(firstVisibleIndex / pageLength) - 1);
  const lastPage = Math.floor(Math.max(0, firstVisibleIndex, lastVisibleIndex) / pageLength) + 1;
  return { firstIndex: firstPage * pageLength, length: (lastPage - firstPage + 1) * pageLength };
}
