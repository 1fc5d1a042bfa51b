import {
  getColumnLayout,
  getMountedRowIndexes,
  getRowHeight,
  getRowsPerSection,
} from './gridLayout.js';

const fields = ['a', 'b', 'c'].map((id) => ({ id, name: id, type: 'text', options: {} }));

function layOutColumns(overrides) {
  return getColumnLayout({
    fields,
    columnWidths: { a: 200, b: 100, c: 150 },
    hiddenFieldIds: [],
    viewportWidth: 1000,
    fontScale: 1,
    ...overrides,
  });
}

test('a hidden column leaves no gap', () => {
  const { columns } = layOutColumns({ hiddenFieldIds: ['b'] });

  expect(columns).toMatchObject([{ field: { id: 'c' }, left: 0, width: 150 }]);
});

test('a hidden field that became the first one is shown', () => {
  expect(layOutColumns({ hiddenFieldIds: ['a'] }).frozenColumn.field.id).toBe('a');
});

test('columns grow with the font', () => {
  const { columns } = layOutColumns({ fontScale: 2 });

  expect(columns.map((column) => column.width)).toEqual([200, 300]);
});

test('the frozen column leaves room to scroll on a phone with a large font', () => {
  expect(layOutColumns({ viewportWidth: 360, fontScale: 2 }).frozenColumn.width).toBe(198);
});

test('the number of mounted rows does not depend on the row count', () => {
  const viewport = { topIndex: 50_000, visibleCount: 2, overscanCount: 1 };

  expect(getMountedRowIndexes({ ...viewport, rowCount: 100_000 })).toEqual([
    49_999, 50_000, 50_001, 50_002,
  ]);
});

test('the last rows are mounted when the list has shrunk under the scroll offset', () => {
  const viewport = { topIndex: 500, visibleCount: 2, overscanCount: 0 };

  expect(getMountedRowIndexes({ ...viewport, rowCount: 5 })).toEqual([3, 4]);
});

test.each([
  { fontScale: 1, pixelRatio: 3, expectedCount: 100_000 },
  { fontScale: 1, pixelRatio: 4, expectedCount: 90_000 },
  { fontScale: 2, pixelRatio: 3, expectedCount: 80_000 },
])(
  'a section stays under 2^24 pixels at font scale $fontScale and pixel ratio $pixelRatio',
  ({ fontScale, pixelRatio, expectedCount }) => {
    expect(getRowsPerSection(getRowHeight(fontScale), pixelRatio)).toBe(expectedCount);
  },
);
