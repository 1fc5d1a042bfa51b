const minimumColumnWidth = 244;
const maximumColumnWidth = 380;
// The visible part of the next column, which shows that the board scrolls.
const previewWidth = 28;
const edgeWidth = 56;

/**
 * Divides the board's `width` among whole columns. `stride` is the distance between their left
 * edges, and `isPaged` is true when only one fits. The last `endPadding` points of `width` lie in
 * the screen's gutter, where columns show only while they scroll by.
 */
export function getBoardLayout({ width, height, columnCount, gap, endPadding, fontScale }) {
  const scale = Math.max(1, fontScale);
  const minimumStride = minimumColumnWidth * scale + gap;
  const innerWidth = width - endPadding;
  const areAllVisible = columnCount === 1 || columnCount * minimumStride <= innerWidth + gap;
  const visibleCount = areAllVisible
    ? columnCount
    : Math.max(1, Math.floor((innerWidth - previewWidth) / minimumStride));
  const usableWidth = areAllVisible ? innerWidth + gap : innerWidth - previewWidth;
  const stride = Math.floor(Math.min(usableWidth / visibleCount, maximumColumnWidth * scale + gap));
  const contentWidth = columnCount * stride - gap + endPadding;
  return {
    width,
    height,
    columnCount,
    visibleCount,
    stride,
    contentWidth,
    columnWidth: stride - gap,
    maximumOffset: Math.max(0, contentWidth - width),
    isPaged: visibleCount === 1,
  };
}

/**
 * Returns the index of the column nearest to `point`, or -1 above and below the board. A paged
 * board answers with the column that fills it, never with the barely visible next one.
 */
export function getColumnIndexAt(layout, point, scrollOffset) {
  'worklet';
  if (point.y < 0 || point.y > layout.height) return -1;
  const x = layout.isPaged ? layout.width / 2 : point.x;
  const index = Math.floor((x + scrollOffset) / layout.stride);
  return Math.max(0, Math.min(index, layout.columnCount - 1));
}

/** Returns the scroll offset that is closest to putting the column at the left edge. */
export function getColumnOffset(layout, index) {
  'worklet';
  return Math.max(0, Math.min(index * layout.stride, layout.maximumOffset));
}

/** Returns how deep `x` is in an edge zone: from -1 at the left edge to 1 at the right, else 0. */
export function getEdgeDepth(layout, x) {
  'worklet';
  if (x < edgeWidth) return Math.max(-1, (x - edgeWidth) / edgeWidth);
  return Math.max(0, Math.min(1, (x - layout.width + edgeWidth) / edgeWidth));
}
