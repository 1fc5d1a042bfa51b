import { nativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { locale } from './locale.js';

test('reports the preferred locale and calendar', () => {
  nativeDevice.locale = { languageTag: 'de-DE', decimalSeparator: ',' };
  nativeDevice.calendar = { timeZone: 'Europe/Berlin', uses24hourClock: false, firstWeekday: 7 };

  expect(locale.getLocale()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    timeZone: 'Europe/Berlin',
    uses24HourClock: false,
    weekStartsOn: 6,
  });
});

test('substitutes defaults for the properties that the system reports as null', () => {
  nativeDevice.locale = { languageTag: 'en-GB', decimalSeparator: null };
  nativeDevice.calendar = { timeZone: null, uses24hourClock: null, firstWeekday: null };

  expect(locale.getLocale()).toEqual({
    languageTag: 'en-GB',
    decimalSeparator: '.',
    timeZone: 'UTC',
    uses24HourClock: true,
    weekStartsOn: 1,
  });
});
