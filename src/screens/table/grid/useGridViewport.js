import { useMemo, useRef, useState } from 'react';
import {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayout } from '../../../theme/index.js';
import { getColumnLayout, getColumnRange, getMountedRowIndexes } from './gridLayout.js';

// The mounted window moves in steps, so that most scroll events cause no render.
const rowStep = 4;
const overscanCount = 12;
const horizontalStep = 160;
const horizontalOverscan = 480;

/**
 * Tracks the grid's size and scroll offsets, and returns the rows and columns to mount.
 * `followScrollStyle` moves the header and footer with the columns, on the UI thread.
 */
export function useGridViewport({
  fields,
  view: { columnWidths, hiddenFieldIds },
  rowCount,
  rowHeight,
}) {
  const { width: windowWidth, height: windowHeight, fontScale } = useLayout();
  const [size, setSize] = useState({ width: windowWidth, height: windowHeight });
  const [topIndex, setTopIndex] = useState(0);
  const [steppedScrollX, setSteppedScrollX] = useState(0);
  const scrollY = useRef(0);
  const scrollX = useSharedValue(0);

  const { frozenColumn, columns, contentWidth } = useMemo(
    () =>
      getColumnLayout({
        fields,
        columnWidths,
        hiddenFieldIds,
        viewportWidth: size.width,
        fontScale,
      }),
    [fields, columnWidths, hiddenFieldIds, size.width, fontScale],
  );

  const columnsViewportWidth = size.width - frozenColumn.width;
  const left = Math.min(steppedScrollX, contentWidth - columnsViewportWidth);
  const [start, end] = getColumnRange(
    columns,
    left - horizontalOverscan,
    left + columnsViewportWidth + horizontalOverscan,
  );
  const mountedColumns = useMemo(() => columns.slice(start, end), [columns, start, end]);

  const onHorizontalScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    const step = Math.round(x / horizontalStep);
    if (step !== Math.round(scrollX.get() / horizontalStep)) {
      scheduleOnRN(setSteppedScrollX, step * horizontalStep);
    }
    scrollX.set(x);
  });
  const followScrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));

  function onVerticalScroll({ nativeEvent: { contentOffset } }) {
    scrollY.current = contentOffset.y;
    setTopIndex(Math.round(contentOffset.y / rowHeight / rowStep) * rowStep);
  }

  function onLayout({ nativeEvent: { layout } }) {
    // A screen that is covered in the navigation stack can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  /** Returns a cell's rectangle relative to the viewport. */
  function getCellFrame(rowIndex, column) {
    return {
      x: frozenColumn.width + column.left - scrollX.get(),
      y: rowIndex * rowHeight - scrollY.current,
      width: column.width,
      height: rowHeight,
    };
  }

  const visibleCount = Math.ceil(size.height / rowHeight);
  return {
    contentWidth,
    frozenColumn,
    mountedColumns,
    rowIndexes: getMountedRowIndexes({ topIndex, visibleCount, overscanCount, rowCount }),
    // A row that enters the window takes the key, and so the native views, of one that leaves it.
    getRowKey: (index) => index % (visibleCount + 2 * overscanCount),
    scrollX,
    followScrollStyle,
    getCellFrame,
    onLayout,
    onHorizontalScroll,
    onVerticalScroll,
  };
}
