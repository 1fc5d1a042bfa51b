import { groupByDay } from './groupByDay.js';

const createNotification = (id, day, hour) => ({
  id,
  at: new Date(2024, 4, day, hour).toISOString(),
});

const notifications = [
  createNotification('late', 21, 23),
  createNotification('early', 21, 0),
  createNotification('previous', 20, 23),
];

test('starts a group at each local midnight', () => {
  const labels = groupByDay(notifications).map(({ type, key, day }) =>
    type === 'day' ? new Date(day).getDate() : key,
  );

  expect(labels).toEqual([21, 'late', 'early', 20, 'previous']);
});

test('marks the first and last notification of each day', () => {
  expect(groupByDay(notifications).filter(({ type }) => type === 'notification')).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
