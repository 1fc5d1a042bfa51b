import { getBoardLayout, getColumnIndexAt, getColumnOffset, getEdgeDepth } from './boardLayout.js';

function createLayout(overrides) {
  const defaults = {
    width: 1_068,
    height: 600,
    columnCount: 8,
    gap: 12,
    endPadding: 0,
    fontScale: 1,
  };
  return getBoardLayout({ ...defaults, ...overrides });
}

test('columns that all fit share the width', () => {
  expect(createLayout({ columnCount: 4 })).toMatchObject({ contentWidth: 1_068, maximumOffset: 0 });
});

test('part of the next column shows when there are more', () => {
  const { visibleCount, stride, width } = createLayout();

  expect(visibleCount * stride).toBeLessThan(width);
});

test('large text leaves room for fewer columns', () => {
  expect(createLayout({ fontScale: 2 }).visibleCount).toBe(2);
});

test('the column at a point takes the scroll offset into account', () => {
  const layout = createLayout();

  expect(getColumnIndexAt(layout, { x: 10, y: 100 }, 3 * layout.stride)).toBe(3);
});

test('a paged board targets the column that fills it, also from its edge', () => {
  const layout = createLayout({ width: 369 });

  expect(getColumnIndexAt(layout, { x: 365, y: 100 }, layout.stride)).toBe(1);
});

test('the offset of the last column stops at the end of the content', () => {
  const layout = createLayout();

  expect(getColumnOffset(layout, 7)).toBe(layout.maximumOffset);
});

test.each([
  [-30, -1],
  [28, -0.5],
  [500, 0],
  [1_040, 0.5],
  [1_100, 1],
])('the edge depth at x = %d is %d', (x, expectedDepth) => {
  expect(getEdgeDepth(createLayout(), x)).toBe(expectedDepth);
});
