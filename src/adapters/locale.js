import { getCalendars, getLocales, Weekday } from 'expo-localization';

function has24HourClock(languageTag) {
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return timeFormat.resolvedOptions().hour12 !== true;
}

export const locale = {
  /** Reads the current settings on each call. No property is null. */
  getLocale() {
    const [{ languageTag, decimalSeparator }] = getLocales();
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      decimalSeparator: decimalSeparator ?? '.',
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? has24HourClock(languageTag),
      // expo-localization numbers Sunday as 1, and date-fns as 0.
      weekStartsOn: (firstWeekday ?? Weekday.MONDAY) - 1,
    };
  },
};
