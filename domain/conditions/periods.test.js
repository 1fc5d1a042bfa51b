import { getDayStart, getPeriodRange } from './periods.js';

// A Wednesday.
const context = { now: Date.parse('2024-01-03T12:00:00Z'), timeZone: 'UTC' };

test.each([
  ['today', '2024-01-03', '2024-01-03'],
  ['yesterday', '2024-01-02', '2024-01-02'],
  ['tomorrow', '2024-01-04', '2024-01-04'],
  ['overdue', undefined, '2024-01-02'],
  ['thisWeek', '2024-01-01', '2024-01-07'],
  ['lastWeek', '2023-12-25', '2023-12-31'],
  ['nextWeek', '2024-01-08', '2024-01-14'],
  ['last7Days', '2023-12-28', '2024-01-03'],
  ['next7Days', '2024-01-03', '2024-01-09'],
  ['last30Days', '2023-12-05', '2024-01-03'],
  ['thisMonth', '2024-01-01', '2024-01-31'],
  ['lastMonth', '2023-12-01', '2023-12-31'],
  ['thisYear', '2024-01-01', '2024-12-31'],
])('%s runs from %s to %s', (period, firstDay, lastDay) => {
  expect(getPeriodRange(period, context)).toEqual({ firstDay, lastDay });
});

test('a week starts on weekStartsOn', () => {
  expect(getPeriodRange('thisWeek', { ...context, weekStartsOn: 0 })).toEqual({
    firstDay: '2023-12-31',
    lastDay: '2024-01-06',
  });
});

test('today is the day in timeZone', () => {
  const range = getPeriodRange('today', { ...context, timeZone: 'Pacific/Kiritimati' });

  expect(range.firstDay).toBe('2024-01-04');
});

test('a context without a time zone is refused', () => {
  expect(() => getPeriodRange('today', { now: context.now })).toThrow('timeZone');
});

test.each([
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z'],
  ['Asia/Beirut', '2024-03-31', '2024-03-30T22:00:00Z'],
])('a day without a midnight in %s starts at 01:00', (timeZone, day, expectedInstant) => {
  expect(getDayStart(day, timeZone)).toBe(Date.parse(expectedInstant));
});
