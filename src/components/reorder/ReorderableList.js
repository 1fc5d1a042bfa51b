import { startTransition, useOptimistic } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLayout } from '../../theme/index.js';
import { getIndexAfterMove, listMoveActions, moveItem } from './ordering.js';
import { ReorderableRow } from './ReorderableRow.js';
import { useListScroll } from './useListScroll.js';
import { useRowDrag } from './useRowDrag.js';

const overscanCount = 8;

/**
 * A scrolling list of equally high rows, each with a drag handle. It mounts only the rows near the
 * viewport and the dragged one, which a recycling list would take from under the finger.
 *
 * @param {{ id: string }[]} props.items
 * @param {number} props.rowHeight At a font scale of 1.
 * @param {(item: object, moveActions: object[]) => React.ReactNode} props.renderItem The row's
 *   content. `moveActions` belong in its ActionMenu, and reorder without dragging.
 * @param {(items: object[]) => void | Promise<void>} [props.onReorder] The new order is shown until
 *   this settles. Without it the order is fixed.
 * @param {string} [props.revealedId] The item to scroll into view. Defaults to `selectedId`.
 * @param {number} [props.maximumRowCount] Limits the height, for a list in another scroll view.
 */
export function ReorderableList({
  items: savedItems,
  rowHeight: unscaledRowHeight,
  renderItem,
  onReorder,
  selectedId,
  revealedId = selectedId,
  maximumRowCount,
  accessibilityLabel,
  style,
}) {
  const { height: windowHeight, fontScale } = useLayout();
  const [items, showItems] = useOptimistic(savedItems);
  const rowHeight = Math.round(unscaledRowHeight * Math.max(1, fontScale));
  const itemCount = items.length;
  const findIndex = (id) => items.findIndex((item) => item.id === id);
  const scroll = useListScroll({ rowHeight, revealedId, revealedIndex: findIndex(revealedId) });
  const { scrollRef, onScroll, onLayout } = scroll;

  function moveItemTo(id, toIndex) {
    const fromIndex = findIndex(id);
    if (fromIndex === -1 || fromIndex === toIndex) return;
    const movedItems = moveItem(items, fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${itemCount}`);
    startTransition(async () => {
      showItems(movedItems);
      await onReorder(movedItems);
    });
  }

  const { drag, dragTop, createGesture } = useRowDrag({
    scroll,
    items,
    rowHeight,
    onDrop: moveItemTo,
  });
  const draggedIndex = drag ? findIndex(drag.id) : -1;
  const visibleCount = maximumRowCount ?? windowHeight / rowHeight;
  // After the list shrinks, the scroll position is out of range until the next scroll event.
  const firstIndex = Math.min(scroll.firstIndex, Math.max(0, itemCount - visibleCount));

  function renderRow(item, index) {
    const isDragged = index === draggedIndex;
    const isNearViewport =
      index >= firstIndex - overscanCount && index < firstIndex + visibleCount + overscanCount;
    if (!isDragged && !isNearViewport) return [];

    const restingIndex =
      draggedIndex === -1 ? index : getIndexAfterMove(index, draggedIndex, drag.toIndex);
    const onMove = (toIndex) => moveItemTo(item.id, toIndex);
    const canDrag = Boolean(onReorder) && (!drag || isDragged);
    return (
      <ReorderableRow
        key={item.id}
        restingTop={restingIndex * rowHeight}
        height={rowHeight}
        dragTop={dragTop}
        gesture={onReorder && createGesture(item.id, index).enabled(canDrag)}
        isDragged={isDragged}
        isSelected={item.id === selectedId}
      >
        {renderItem(item, onReorder ? listMoveActions({ index, itemCount, onMove }) : [])}
      </ReorderableRow>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={onScroll}
      onLayout={onLayout}
      scrollEventThrottle={16}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[maximumRowCount && { maxHeight: maximumRowCount * rowHeight }, style]}
    >
      <View
        role="list"
        accessibilityLabel={accessibilityLabel}
        style={{ height: itemCount * rowHeight }}
      >
        {items.flatMap(renderRow)}
      </View>
    </Animated.ScrollView>
  );
}
