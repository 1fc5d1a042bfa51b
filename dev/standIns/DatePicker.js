import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';

import { DatePickerSheet } from '../../src/adapters/DatePickerSheet.js';
import { locale } from '../../src/adapters/locale.js';
import { TextField } from '../../src/components/ui/TextField.js';
import { MonthCalendar } from './MonthCalendar.js';

/** Returns `day` at the time in `timeText`, or undefined when the text is not a time. */
function parseTime(timeText, day) {
  return ['h:mm a', 'H:mm'].map((pattern) => parse(timeText.trim(), pattern, day)).find(isValid);
}

/** The browser's stand-in for src/adapters/DatePicker.js, with the same props. */
export function DatePicker({ mode, value, title, onConfirm, onDismiss }) {
  const { languageTag, uses24HourClock, weekStartsOn } = locale.getLocale();
  const [selectedDay, setSelectedDay] = useState(value);
  const [timeText, setTimeText] = useState(format(value, uses24HourClock ? 'HH:mm' : 'h:mm a'));
  const selectedDate = parseTime(timeText, selectedDay);
  const exampleTime = uses24HourClock ? '14:30' : '2:30 PM';

  return (
    <DatePickerSheet
      title={title}
      canConfirm={selectedDate !== undefined}
      onConfirm={() => onConfirm(selectedDate)}
      onDismiss={onDismiss}
    >
      <MonthCalendar
        selectedDay={selectedDay}
        languageTag={languageTag}
        weekStartsOn={weekStartsOn}
        onSelect={setSelectedDay}
      />
      {mode === 'datetime' && (
        <TextField
          label="Time"
          icon="clock-outline"
          value={timeText}
          onChangeText={setTimeText}
          error={selectedDate ? undefined : `Enter a time such as ${exampleTime}.`}
        />
      )}
    </DatePickerSheet>
  );
}
