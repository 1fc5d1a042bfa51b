import { differenceInCalendarDays, differenceInMinutes, isSameYear } from 'date-fns';

// Constructing a formatter is slow on Hermes, and lists format one time per row.
const formatters = new Map();

function formatWithOptions(date, languageTag, options) {
  const key = JSON.stringify([languageTag, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(languageTag, options));
  return formatters.get(key).format(date);
}

/** Returns "09:42" or "9:42 AM". */
export function formatClockTime(time, { languageTag, uses24HourClock }) {
  return formatWithOptions(new Date(time), languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
}

/** Returns "Today", "Yesterday", or the weekday and date, with the year when it is another one. */
export function formatDayHeading(time, { now, languageTag }) {
  const date = new Date(time);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const year = isSameYear(date, now) ? undefined : 'numeric';
  const options = { weekday: 'long', day: 'numeric', month: 'long', year };
  return formatWithOptions(date, languageTag, options);
}

/**
 * Returns the shortest clear form of a past instant: "09:42", "Yesterday", "Friday", "14 Dec", or
 * the date with its year. `time` and `now` are ISO strings, epoch milliseconds or dates.
 */
export function formatRecentTime(time, { now, languageTag, uses24HourClock }) {
  const date = new Date(time);
  const dayCount = differenceInCalendarDays(now, date);

  if (dayCount <= 0) return formatClockTime(date, { languageTag, uses24HourClock });
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return formatWithOptions(date, languageTag, { weekday: 'long' });
  return formatShortDate(date, { now, languageTag });
}

/** Returns "14 Dec", with the year when it is another one. */
export function formatShortDate(time, { now, languageTag }) {
  const year = isSameYear(time, now) ? undefined : 'numeric';
  return formatWithOptions(new Date(time), languageTag, { day: 'numeric', month: 'short', year });
}

/** Returns "Now", "4 min ago" or "2 h ago" within 24 hours, and otherwise `formatRecentTime`. */
export function formatElapsedTime(time, timeContext) {
  const minuteCount = differenceInMinutes(timeContext.now, time);
  if (minuteCount < 1) return 'Now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatRecentTime(time, timeContext);
}

/** Returns "09:42" for today, and otherwise the day too, such as "Friday, 09:42". */
export function formatDayAndTime(time, timeContext) {
  const clockTime = formatClockTime(time, timeContext);
  if (differenceInCalendarDays(timeContext.now, time) <= 0) return clockTime;
  return `${formatRecentTime(time, timeContext)}, ${clockTime}`;
}
