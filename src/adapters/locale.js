import { getCalendars, getLocales } from 'expo-localization';

function has24HourClock(languageTag) {
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return timeFormat.resolvedOptions().hour12 !== true;
}

export const locale = {
  /** Reads the current settings on each call. No property is null. */
  getLocale() {
    const [{ languageTag, decimalSeparator }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      decimalSeparator: decimalSeparator ?? '.',
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? has24HourClock(languageTag),
    };
  },
};
