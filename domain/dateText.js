import { isDay } from './dates.js';

const monthNames =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const timeSuffixPattern = /[ t,]+([01]?\d|2[0-3]):([0-5]\d)(?::00)?$/;

/**
 * Reads a date as people write it, with an optional 24-hour time.
 * Returns null when the text is not a date or when day and month could be swapped (03/04/2024).
 *
 * @returns {{ day: string, time: string | null } | null}
 */
export function parseDateText(text) {
  const lowerCaseText = text.trim().toLowerCase();
  const timeMatch = timeSuffixPattern.exec(lowerCaseText);
  const dateText = timeMatch ? lowerCaseText.slice(0, timeMatch.index) : lowerCaseText;
  const days = new Set(listCandidateDays(dateText).filter(isDay));
  if (days.size !== 1) return null;
  return { day: [...days][0], time: timeMatch && `${padNumber(timeMatch[1])}:${timeMatch[2]}` };
}

function listCandidateDays(dateText) {
  const parts = dateText.split(/[\s,./-]+/);
  if (parts.length !== 3) return [];
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return [formatDay(first, second, third)];
  if (/^\d+\.\d+\.\d+$/.test(dateText)) return [formatDay(third, second, first)];
  return [formatDay(third, second, first), formatDay(third, first, second)];
}

function formatDay(year, month, day) {
  const monthIndex = monthNames.findIndex((name) => month.length >= 3 && name.startsWith(month));
  return `${year}-${padNumber(monthIndex === -1 ? month : monthIndex + 1)}-${padNumber(day)}`;
}

function padNumber(value) {
  return String(value).padStart(2, '0');
}
