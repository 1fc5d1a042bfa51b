import { getZonedDateTime, getZonedInstant, isDay, isInstant } from './dates.js';
import { parseDateText } from './dateText.js';

test.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['1900-02-29', false],
  ['2024-04-31', false],
  ['2024-13-01', false],
  ['2024-5-1', false],
  [20240501, false],
])('isDay(%j) is %s', (value, expected) => {
  expect(isDay(value)).toBe(expected);
});

test.each([
  ['2024-05-21T09:30:00.000Z', true],
  ['2024-05-21T09:30+02:00', true],
  ['2024-05-21T09:30:00', false],
  ['2024-02-30T09:30:00Z', false],
  ['2024-05-21T24:00:00Z', false],
])('isInstant(%j) is %s', (value, expected) => {
  expect(isInstant(value)).toBe(expected);
});

test('getZonedDateTime returns the wall clock of the time zone', () => {
  expect(getZonedDateTime('2024-05-21T10:00:00Z', 'Pacific/Kiritimati')).toEqual({
    day: '2024-05-22',
    time: '00:00',
  });
});

test('getZonedInstant uses the offset after a daylight-saving change', () => {
  expect(getZonedInstant({ day: '2024-03-10', time: '03:30' }, 'America/New_York')).toBe(
    '2024-03-10T07:30:00.000Z',
  );
});

test.each(['2024-05-21', '2024/5/21', '21.05.2024', '21/5/2024', '5/21/2024', 'May 21, 2024'])(
  'parseDateText reads "%s"',
  (text) => {
    expect(parseDateText(text)).toEqual({ day: '2024-05-21', time: null });
  },
);

test('parseDateText reads a time after the date', () => {
  expect(parseDateText('21 May 2024, 9:05')).toEqual({ day: '2024-05-21', time: '09:05' });
});

test.each(['03/04/2024', '21/05/24', '31.02.2024', 'next week'])(
  'parseDateText does not guess "%s"',
  (text) => {
    expect(parseDateText(text)).toBeNull();
  },
);
