import { differenceInCalendarDays, isSameYear } from 'date-fns';

// Constructing a formatter is slow on Hermes, and lists format one time per row.
const formatters = new Map();

function formatWithOptions(date, languageTag, options) {
  const key = JSON.stringify([languageTag, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(languageTag, options));
  return formatters.get(key).format(date);
}

/**
 * Returns the shortest clear form of a past instant: "09:42", "Yesterday", "Friday", "14 Dec", or
 * the date with its year. `time` and `now` are ISO strings, epoch milliseconds or dates.
 */
export function formatRecentTime(time, { now, languageTag, uses24HourClock }) {
  const date = new Date(time);
  const dayCount = differenceInCalendarDays(now, date);
  const formatDate = (options) => formatWithOptions(date, languageTag, options);

  if (dayCount <= 0) {
    const hour = uses24HourClock ? '2-digit' : 'numeric';
    return formatDate({ hour, minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12' });
  }
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return formatDate({ weekday: 'long' });
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return formatDate({ day: 'numeric', month: 'short', year });
}
