import { groupByDay } from './groupByDay.js';

const createEntry = (id, day, hour) => ({
  id,
  at: new Date(2024, 4, day, hour).toISOString(),
});

const entries = [
  createEntry('late', 21, 23),
  createEntry('early', 21, 0),
  createEntry('previous', 20, 23),
];

test('starts a group at each local midnight', () => {
  const labels = groupByDay(entries).map(({ type, key, day }) =>
    type === 'day' ? new Date(day).getDate() : key,
  );

  expect(labels).toEqual([21, 'late', 'early', 20, 'previous']);
});

test('marks the first and last entry of each day', () => {
  expect(groupByDay(entries).filter(({ type }) => type === 'entry')).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
