import { useEffect, useRef } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles, useLayout, useTheme } from '../../../theme/index.js';
import { useStableCallback } from '../useStableCallback.js';
import { GridFooter } from './GridFooter.js';
import { GridHeader } from './GridHeader.js';
import { getRowHeight, getRowsPerSection } from './gridLayout.js';
import { FrozenRow, ScrollingRow } from './GridRow.js';
import { ResizeGuide } from './ResizeHandle.js';
import { SectionPager } from './SectionPager.js';
import { useGridViewport } from './useGridViewport.js';
import { useRowScroll } from './useRowScroll.js';

function FrozenEdgeShadow({ left, scrollX }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: scrollX.get() > 0 ? 1 : 0 }));
  return <Animated.View style={[styles.shadow, { left }, fadeStyle]} />;
}

/**
 * A table that mounts only the cells near the viewport. One vertical scroll view holds the frozen
 * column beside a horizontal scroll view of the other columns, so the platform aligns the rows.
 *
 * @param {object} props.rowWindow The result of `useRowWindow`.
 * @param {string} props.scrollResetKey The grid returns to the first row when it changes.
 * @param {Set<string> | null} props.checkedRowIds Null unless rows are being selected.
 * @param {Function} [props.onEditCell] Takes `{ row, rowTitle, field, frame }`, with the cell's frame
 *   in the window. Without it, a press on any cell goes to `onPressRow`.
 */
export function Grid({
  fields,
  view,
  rowWindow,
  summary,
  scrollResetKey,
  addedRow,
  isScreenFocused,
  openRowId,
  checkedRowIds,
  onViewChange,
  onEditField,
  onPressRow,
  onLongPressRow,
  onEditCell,
}) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { fontScale, isShort } = useLayout();
  const bodyRef = useRef(null);
  const guideX = useSharedValue(null);

  const rowHeight = getRowHeight(fontScale);
  const rowsPerSection = getRowsPerSection(rowHeight, PixelRatio.get());
  const { rowCount } = rowWindow;
  const { scrollRef, firstIndex, sectionRowCount, scrollToIndex } = useRowScroll({
    rowCount,
    rowHeight,
    rowsPerSection,
    scrollResetKey,
    addedRow,
    isScreenFocused,
  });
  const viewport = useGridViewport({ fields, view, rowHeight, rowCount: sectionRowCount });
  const { rowIndexes, frozenColumn, mountedColumns, contentWidth, scrollX } = viewport;

  const { setVisibleRange } = rowWindow;
  const firstMountedIndex = firstIndex + (rowIndexes[0] ?? 0);
  const lastMountedIndex = firstIndex + (rowIndexes.at(-1) ?? 0);
  useEffect(() => {
    setVisibleRange(firstMountedIndex, lastMountedIndex);
  }, [setVisibleRange, firstMountedIndex, lastMountedIndex]);

  const pressRow = useStableCallback(onPressRow);
  const longPressRow = useStableCallback(onLongPressRow);
  const pressCell = useStableCallback(({ row, rowTitle, index, column }) => {
    if (!onEditCell || column.field.type === 'file') return onPressRow(row);
    const frame = viewport.getCellFrame(index, column);
    return bodyRef.current.measureInWindow((x, y) =>
      onEditCell({
        row,
        rowTitle,
        field: column.field,
        frame: { ...frame, x: x + frame.x, y: y + frame.y },
      }),
    );
  });

  const mountedRows = rowIndexes.map((index) => {
    const row = rowWindow.getRow(firstIndex + index);
    const isHighlighted = Boolean(row && (row.id === openRowId || checkedRowIds?.has(row.id)));
    const onLongPress = onLongPressRow && longPressRow;
    return { row, index, height: rowHeight, isHighlighted, onLongPress };
  });
  const bandProps = {
    frozenColumn,
    columns: mountedColumns,
    contentWidth,
    followScrollStyle: viewport.followScrollStyle,
  };

  return (
    <View style={styles.fill}>
      <GridHeader
        {...bandProps}
        {...{ view, scrollX, guideX, onViewChange, onEditField }}
        height={rowHeight}
      />
      <View ref={bodyRef} collapsable={false} onLayout={viewport.onLayout} style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          testID="grid-rows"
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={viewport.onVerticalScroll}
          contentContainerStyle={[styles.content, { minHeight: sectionRowCount * rowHeight }]}
        >
          <View style={{ width: frozenColumn.width }}>
            {mountedRows.map((rowProps) => (
              <FrozenRow
                key={viewport.getRowKey(rowProps.index)}
                {...rowProps}
                column={frozenColumn}
                fields={fields}
                hiddenFieldIds={view.hiddenFieldIds}
                isChecked={checkedRowIds?.has(rowProps.row?.id)}
                onPress={pressRow}
              />
            ))}
          </View>
          <Animated.ScrollView
            horizontal
            testID="grid-columns"
            bounces={false}
            overScrollMode="never"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={viewport.onHorizontalScroll}
            style={styles.fill}
            contentContainerStyle={{ width: contentWidth }}
          >
            {mountedRows.map((rowProps) => (
              <ScrollingRow
                key={viewport.getRowKey(rowProps.index)}
                {...rowProps}
                columns={mountedColumns}
                titleField={frozenColumn.field}
                onPress={pressCell}
              />
            ))}
          </Animated.ScrollView>
        </ScrollView>
        <FrozenEdgeShadow left={frozenColumn.width} scrollX={scrollX} />
      </View>
      {!isShort && <GridFooter {...bandProps} summary={summary} height={rowHeight - spacing.sm} />}
      {rowCount > rowsPerSection && (
        <SectionPager {...{ firstIndex, rowCount, rowsPerSection }} onChange={scrollToIndex} />
      )}
      <ResizeGuide guideX={guideX} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, flexDirection: 'row' },
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.md,
    boxShadow: `inset 8px 0 8px -10px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
}));
