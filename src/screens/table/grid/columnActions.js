import { clamp, columnWidthLimits } from './gridLayout.js';

/** Returns the change to `view` that gives `column` this `width` in layout points. */
export function getResizeChange({ column, width, fontScale, view }) {
  const storedWidth = Math.round(
    clamp(width, column.minimumWidth, column.maximumWidth) / fontScale,
  );
  return { columnWidths: { ...view.columnWidths, [column.field.id]: storedWidth } };
}

/** Returns the items of a column header's menu. `onEditField` is absent for all but owners. */
export function getColumnActions({ column, isFrozen, fontScale, view, onViewChange, onEditField }) {
  const { field } = column;
  const currentDirection = view.sorts.find((sort) => sort.fieldId === field.id)?.direction;
  const otherSorts = view.sorts.filter((sort) => sort.fieldId !== field.id);

  function createSortAction(direction) {
    return {
      label: `Sort ${direction}`,
      icon: `sort-${direction}`,
      isSelected: direction === currentDirection,
      onPress: () => onViewChange({ sorts: [{ fieldId: field.id, direction }] }),
    };
  }

  function resizeBy(stepCount) {
    const width = column.width + stepCount * columnWidthLimits.step * fontScale;
    onViewChange(getResizeChange({ column, width, fontScale, view }));
  }

  return [
    createSortAction('ascending'),
    createSortAction('descending'),
    currentDirection && {
      label: 'Stop sorting',
      icon: 'sort-variant-remove',
      onPress: () => onViewChange({ sorts: otherSorts }),
    },
    {
      label: 'Make wider',
      icon: 'arrow-expand-horizontal',
      disabled: column.width >= column.maximumWidth,
      onPress: () => resizeBy(1),
    },
    {
      label: 'Make narrower',
      icon: 'arrow-collapse-horizontal',
      disabled: column.width <= column.minimumWidth,
      onPress: () => resizeBy(-1),
    },
    !isFrozen && {
      label: 'Hide column',
      icon: 'eye-off-outline',
      onPress: () => onViewChange({ hiddenFieldIds: [...view.hiddenFieldIds, field.id] }),
    },
    onEditField && {
      label: 'Edit field',
      icon: 'pencil-outline',
      onPress: () => onEditField(field.id),
    },
  ];
}
