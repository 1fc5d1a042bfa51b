const dayPattern = /^(\d{4})-(\d{2})-(\d{2})$/;
const instantPattern =
  /^(\d{4}-\d{2}-\d{2})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const monthLengths = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const formattersByTimeZone = new Map();

/** Returns true for an existing calendar day written as `YYYY-MM-DD`, from the year 1000. */
export function isDay(value) {
  const match = typeof value === 'string' && dayPattern.exec(value);
  if (!match) return false;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  if (month === 2 && day === 29 && !isLeapYear(year)) return false;
  return year >= 1000 && day >= 1 && day <= monthLengths[month - 1];
}

/** Returns true for an ISO 8601 date and time with `Z` or an offset. */
export function isInstant(value) {
  const match = typeof value === 'string' && instantPattern.exec(value);
  return Boolean(match) && isDay(match[1]);
}

export function isTimeZone(value) {
  if (typeof value !== 'string') return false;
  try {
    getFormatter(value);
    return true;
  } catch {
    return false;
  }
}

/** Returns the wall-clock `{ day: 'YYYY-MM-DD', time: 'HH:mm' }` of `instant` in `timeZone`. */
export function getZonedDateTime(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  // Some engines print midnight as hour 24.
  return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the ISO instant at which clocks in `timeZone` show `day` and `time` (`HH:mm`). */
export function getZonedInstant({ day, time }, timeZone) {
  const wallClockTime = Date.parse(`${day}T${time}:00Z`);
  const estimate = wallClockTime - getZoneOffset(wallClockTime, timeZone);
  // The second offset differs from the first only near a daylight-saving change.
  return new Date(wallClockTime - getZoneOffset(estimate, timeZone)).toISOString();
}

function getZoneOffset(epochMilliseconds, timeZone) {
  const { day, time } = getZonedDateTime(epochMilliseconds, timeZone);
  return Date.parse(`${day}T${time}:00Z`) - epochMilliseconds;
}

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}
