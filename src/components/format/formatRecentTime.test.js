import { formatElapsedTime, formatRecentTime } from './formatRecentTime.js';

const context = { now: new Date(2027, 2, 15, 10), languageTag: 'en-GB', uses24HourClock: true };

test.each([
  [new Date(2027, 2, 15, 0, 5), '00:05'],
  [new Date(2027, 2, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 12), 'Friday'],
  [new Date(2027, 2, 8), '8 Mar'],
  [new Date(2026, 11, 14), '14 Dec 2026'],
])('formats %s as %s', (time, expected) => {
  expect(formatRecentTime(time, context)).toBe(expected);
});

test.each([
  [new Date(2027, 2, 15, 10, 2), 'Now'],
  [new Date(2027, 2, 15, 9, 1), '59 min ago'],
  [new Date(2027, 2, 14, 10, 1), '23 h ago'],
  [new Date(2027, 2, 14, 10), 'Yesterday'],
])('formats the time since %s as %s', (time, expected) => {
  expect(formatElapsedTime(time, context)).toBe(expected);
});
