import { getWidthClass } from './useLayout.js';

test.each([
  [759, 1, 'compact'],
  [760, 1, 'medium'],
  [999, 1, 'medium'],
  [1000, 1, 'wide'],
  [1180, 2, 'compact'],
])('width %d at font scale %d is %s', (width, fontScale, expected) => {
  expect(getWidthClass({ width, fontScale })).toBe(expected);
});
