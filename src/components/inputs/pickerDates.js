import { format, parseISO, setHours, startOfMinute } from 'date-fns';

// A daylight-saving change can skip midnight, but not noon.
const dayHour = 12;

/** Returns the Date at which the picker opens. A day is that day in the device's time zone. */
export function toPickerDate({ options }, data, now) {
  if (!data) return new Date(now);
  return options.includeTime ? parseISO(data) : setHours(parseISO(data), dayHour);
}

/** Returns the value for a picked Date: its local calendar day, or the instant to the minute. */
export function fromPickerDate({ options }, date) {
  return options.includeTime ? startOfMinute(date).toISOString() : format(date, 'yyyy-MM-dd');
}
