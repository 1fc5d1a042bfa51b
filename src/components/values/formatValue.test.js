import { formatValue } from './formatValue.js';

const settings = { languageTag: 'en-GB', timeZone: 'UTC', uses24HourClock: true };
const createField = (type, options = {}) => ({ type, options });

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('a day is the same in %s', (timeZone) => {
  expect(formatValue(createField('date'), '2024-05-21', { ...settings, timeZone })).toBe(
    '21 May 2024',
  );
});

test('a date with a time is shown in the device’s time zone', () => {
  const field = createField('date', { includeTime: true });

  const text = formatValue(field, '2024-05-21T22:30:00Z', { ...settings, timeZone: 'Europe/Rome' });

  expect(text).toBe('22 May 2024, 00:30');
});

test('a number has its field’s decimals and unit, in the device’s locale', () => {
  const field = createField('number', { decimals: 1, unit: 'kWh' });

  expect(formatValue(field, 1204, { ...settings, languageTag: 'de-DE' })).toBe('1.204,0 kWh');
});

test('a number without set decimals keeps its digits', () => {
  expect(formatValue(createField('number'), 0.000012345, settings)).toBe('0.000012345');
});

test('a 16-digit integer is not rounded', () => {
  expect(formatValue(createField('number'), 4111111111111111, settings)).toBe(
    '4,111,111,111,111,111',
  );
});

test('a sum shows no rounding error', () => {
  expect(formatValue(createField('number'), 0.1 + 0.2, settings)).toBe('0.3');
});

test('zero is not empty', () => {
  expect(formatValue(createField('number'), 0, settings)).toBe('0');
});

test('several choices are joined by their labels', () => {
  const choices = [
    { id: 'a', label: 'Repair' },
    { id: 'b', label: 'Cleaning' },
  ];

  const text = formatValue(createField('list', { multiple: true, choices }), ['a', 'b'], settings);

  expect(text).toBe('Repair, Cleaning');
});
