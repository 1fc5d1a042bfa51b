/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Returns where the item at `index` is after `moveItem(items, fromIndex, toIndex)`. */
export function getIndexAfterMove(index, fromIndex, toIndex) {
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/** Returns the ActionMenu actions that can move the item at `index`. They call `onMove(toIndex)`. */
export function listMoveActions({ index, itemCount, onMove }) {
  const lastIndex = itemCount - 1;
  const moves = [
    index > 0 && { label: 'Move up', icon: 'arrow-up', toIndex: index - 1 },
    index < lastIndex && { label: 'Move down', icon: 'arrow-down', toIndex: index + 1 },
    index > 1 && { label: 'Move to top', icon: 'arrow-collapse-up', toIndex: 0 },
    index < lastIndex - 1 && {
      label: 'Move to bottom',
      icon: 'arrow-collapse-down',
      toIndex: lastIndex,
    },
  ];
  return moves
    .filter(Boolean)
    .map(({ toIndex, ...action }) => ({ ...action, onPress: () => onMove(toIndex) }));
}
