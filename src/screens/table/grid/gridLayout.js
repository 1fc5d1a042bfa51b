// Column widths are stored at a font scale of 1. Everything returned here is in layout points.

export const columnWidthLimits = { minimum: 72, maximum: 640, step: 40 };

// Android keeps a view's measured height in 24 bits, and 32-bit floats skip pixels beyond that.
const maximumPixelHeight = 2 ** 24 - 1;
const maximumSectionLength = 100_000;
const sectionLengthStep = 10_000;

const baseRowHeight = 46;
const lineHeight = 22;
const narrowViewportWidth = 500;
const maximumFrozenShare = 0.55;
const headerCharacterWidth = 7;
const headerPadding = 52;
const maximumDefaultWidth = 220;

const defaultWidthGetters = {
  text: ({ multiline }) => (multiline ? 260 : 176),
  number: () => 120,
  date: ({ includeTime }) => (includeTime ? 200 : 132),
  list({ multiple, choices = [] }) {
    const labelLength = Math.max(0, ...choices.map((choice) => choice.label.length));
    return multiple ? 220 : clamp(labelLength * headerCharacterWidth + 44, 104, 200);
  },
  checkbox: () => 88,
  file: () => 156,
};

export function clamp(value, minimum, maximum) {
  return Math.max(minimum, Math.min(value, maximum));
}

export function getRowHeight(fontScale) {
  return Math.round(baseRowHeight + lineHeight * Math.max(0, fontScale - 1));
}

/** Returns the most rows that one scroll view can hold on a display with `pixelRatio`. */
export function getRowsPerSection(rowHeight, pixelRatio) {
  const stepCount = Math.floor(maximumPixelHeight / (rowHeight * pixelRatio * sectionLengthStep));
  return Math.min(stepCount * sectionLengthStep, maximumSectionLength);
}

function getDefaultWidth(field) {
  const headerWidth = field.name.length * headerCharacterWidth + headerPadding;
  const contentWidth = defaultWidthGetters[field.type](field.options);
  return Math.max(contentWidth, Math.min(headerWidth, maximumDefaultWidth));
}

/**
 * Lays out the first field as the frozen column, which cannot be hidden, and the other visible
 * fields as `columns`, whose `left` is measured from the frozen column's right edge.
 */
export function getColumnLayout({
  fields,
  columnWidths,
  hiddenFieldIds,
  viewportWidth,
  fontScale,
}) {
  const [firstField, ...otherFields] = fields;
  const minimumWidth = columnWidthLimits.minimum * fontScale;
  const maximumWidth = columnWidthLimits.maximum * fontScale;
  const createColumn = (field, left, defaultWidth, widthLimit) => ({
    field,
    left,
    minimumWidth,
    maximumWidth: widthLimit,
    width: Math.round(
      clamp((columnWidths[field.id] ?? defaultWidth) * fontScale, minimumWidth, widthLimit),
    ),
  });

  let columnsWidth = 0;
  const columns = otherFields
    .filter((field) => !hiddenFieldIds.includes(field.id))
    .map((field) => {
      const column = createColumn(field, columnsWidth, getDefaultWidth(field), maximumWidth);
      columnsWidth += column.width;
      return column;
    });

  const frozenLimit = viewportWidth * (columns.length > 0 ? maximumFrozenShare : 1);
  const frozenDefault = viewportWidth < narrowViewportWidth ? 168 : 216;
  const frozenColumn = createColumn(
    firstField,
    0,
    columns.length > 0 ? frozenDefault : viewportWidth,
    Math.floor(frozenLimit),
  );
  const contentWidth = Math.max(columnsWidth, Math.floor(viewportWidth - frozenColumn.width));
  return { frozenColumn, columns, contentWidth };
}

/** Returns the indexes `[start, end)` of the columns that intersect `left` to `right`. */
export function getColumnRange(columns, left, right) {
  return [
    columns.filter((column) => column.left + column.width <= left).length,
    columns.filter((column) => column.left < right).length,
  ];
}

/** Returns the indexes of the rows to mount, given the index of the top row in the viewport. */
export function getMountedRowIndexes({ topIndex, visibleCount, overscanCount, rowCount }) {
  // The scroll offset is stale for a moment after the list has become shorter.
  const firstVisibleIndex = clamp(topIndex, 0, rowCount - visibleCount);
  const start = Math.max(0, firstVisibleIndex - overscanCount);
  const end = Math.min(rowCount, firstVisibleIndex + visibleCount + overscanCount);
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}
