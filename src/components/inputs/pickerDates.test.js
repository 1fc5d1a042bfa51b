import { fromPickerDate, toPickerDate } from './pickerDates.js';

const dayField = { options: {} };
const instantField = { options: { includeTime: true } };

test('opens a day at local noon', () => {
  expect(toPickerDate(dayField, '2024-05-21')).toEqual(new Date(2024, 4, 21, 12));
});

test('opens an empty value at the current time', () => {
  expect(toPickerDate(dayField, null, 1_716_280_000_000)).toEqual(new Date(1_716_280_000_000));
});

test.each([
  [0, 0],
  [23, 59],
])('stores the local day of a date picked at %i:%i', (hour, minute) => {
  expect(fromPickerDate(dayField, new Date(2024, 4, 21, hour, minute))).toBe('2024-05-21');
});

test('stores a date with time as an instant without seconds', () => {
  const date = new Date('2024-05-21T14:30:45.678Z');

  expect(fromPickerDate(instantField, date)).toBe('2024-05-21T14:30:00.000Z');
});
