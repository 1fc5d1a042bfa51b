import { describeActivity, getAxisMaximum } from './activitySummary.js';

const timeContext = { languageTag: 'en-GB' };
const createDay = (date, changeCount, messageCount) => ({ date, changeCount, messageCount });

test.each([
  [0, 10],
  [11, 20],
  [100, 100],
  [701, 800],
  [999, 1000],
])('a peak of %i gives an axis up to %i', (peak, expectedMaximum) => {
  expect(getAxisMaximum([createDay('2024-05-21', peak, 0)])).toBe(expectedMaximum);
});

test('the text alternative gives the totals and the busiest day', () => {
  const days = [createDay('2024-05-20', 5, 0), createDay('2024-05-21', 4, 2)];

  expect(describeActivity(days, timeContext)).toBe(
    '9 changes and 2 messages in the last 2 days. The busiest day was 21 May.',
  );
});

test('a period without activity has no busiest day', () => {
  const days = [createDay('2024-05-20', 0, 0), createDay('2024-05-21', 0, 0)];

  expect(describeActivity(days, timeContext)).toBe('No activity in the last 2 days.');
});
