import { getZonedDateTime, getZonedInstant } from '../dates.js';

const millisecondsPerDay = 86_400_000;
const monday = 1;

/**
 * What relative dates depend on. Nothing here reads a clock or the system's time zone.
 *
 * @typedef {object} TimeContext
 * @property {number} now Milliseconds since the Unix epoch.
 * @property {string} timeZone
 * @property {number} [weekStartsOn] 0 for Sunday to 6 for Saturday. The default is Monday.
 *
 * @typedef {{ firstDay?: string, lastDay?: string }} DayRange Inclusive. An absent end is open.
 */

/** Relative dates. Each `getRange(today, weekStartsOn)` returns a `DayRange`. */
export const periods = Object.freeze({
  today: createDayPeriod('Today', 0, 0),
  yesterday: createDayPeriod('Yesterday', -1, -1),
  tomorrow: createDayPeriod('Tomorrow', 1, 1),
  overdue: { label: 'Overdue', getRange: (today) => ({ lastDay: addDays(today, -1) }) },
  thisWeek: createWeekPeriod('This week', 0),
  lastWeek: createWeekPeriod('Last week', -1),
  nextWeek: createWeekPeriod('Next week', 1),
  last7Days: createDayPeriod('Last 7 days', -6, 0),
  next7Days: createDayPeriod('Next 7 days', 0, 6),
  thisMonth: createMonthPeriod('This month', 0),
  lastMonth: createMonthPeriod('Last month', -1),
  last30Days: createDayPeriod('Last 30 days', -29, 0),
  thisYear: {
    label: 'This year',
    getRange: (today) => ({
      firstDay: `${today.slice(0, 4)}-01-01`,
      lastDay: `${today.slice(0, 4)}-12-31`,
    }),
  },
});

/** @returns {DayRange} The days that `period`, a key of `periods`, covers in `context`. */
export function getPeriodRange(period, { now, timeZone, weekStartsOn = monday }) {
  if (!Number.isFinite(now) || !timeZone) {
    throw new Error(`context must have now and timeZone, got ${now} and ${timeZone}`);
  }
  return periods[period].getRange(getZonedDateTime(now, timeZone).day, weekStartsOn);
}

/** Returns the calendar day that is `dayCount` days after `day`, both as `YYYY-MM-DD`. */
export function addDays(day, dayCount) {
  return formatDay(Date.parse(day) + dayCount * millisecondsPerDay);
}

/** Returns the first instant of `day` in `timeZone`, in milliseconds since the Unix epoch. */
export function getDayStart(day, timeZone) {
  if (!timeZone) throw new Error(`timeZone must be an IANA name, got ${timeZone}`);
  const midnight = getZonedInstant({ day, time: '00:00' }, timeZone);
  if (getZonedDateTime(midnight, timeZone).day === day) return Date.parse(midnight);
  // Daylight saving time skips midnight in some zones, such as America/Santiago.
  return Date.parse(getZonedInstant({ day, time: '01:00' }, timeZone));
}

function formatDay(utcTime) {
  return new Date(utcTime).toISOString().slice(0, 10);
}

function createDayPeriod(label, firstOffset, lastOffset) {
  return {
    label,
    getRange: (today) => ({
      firstDay: addDays(today, firstOffset),
      lastDay: addDays(today, lastOffset),
    }),
  };
}

function createWeekPeriod(label, weekOffset) {
  function getRange(today, weekStartsOn) {
    const elapsedDayCount = (new Date(today).getUTCDay() - weekStartsOn + 7) % 7;
    const firstDay = addDays(today, weekOffset * 7 - elapsedDayCount);
    return { firstDay, lastDay: addDays(firstDay, 6) };
  }
  return { label, getRange };
}

function createMonthPeriod(label, monthOffset) {
  function getRange(today) {
    const year = new Date(today).getUTCFullYear();
    const month = new Date(today).getUTCMonth() + monthOffset;
    return {
      firstDay: formatDay(Date.UTC(year, month, 1)),
      lastDay: formatDay(Date.UTC(year, month + 1, 0)),
    };
  }
  return { label, getRange };
}
