import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../theme/index.js';
import { DatePickerSheet } from './DatePickerSheet.js';
import { locale } from './locale.js';

function IosDatePicker({ mode, value, title, onConfirm, onDismiss }) {
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <DatePickerSheet title={title} onConfirm={() => onConfirm(selectedDate)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display="inline"
        value={selectedDate}
        themeVariant={scheme}
        accentColor={colors.accentText}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </DatePickerSheet>
  );
}

/** Android has no combined dialog, so `datetime` shows the date dialog and then the time dialog. */
function AndroidDatePicker({ mode, value, onConfirm, onDismiss }) {
  const [dialog, setDialog] = useState({ mode: 'date', value });
  const handleDismiss = useEffectEvent(() => onDismiss());
  const handleSelection = useEffectEvent((date) => {
    if (mode === 'datetime' && dialog.mode === 'date') setDialog({ mode: 'time', value: date });
    else onConfirm(date);
  });

  useEffect(() => {
    let isOpen = true;
    const settleWith = (handler) => (_event, date) => {
      if (!isOpen) return;
      isOpen = false;
      handler(date);
    };
    DateTimePickerAndroid.open({
      ...dialog,
      is24Hour: locale.getLocale().uses24HourClock,
      onValueChange: settleWith((date) => handleSelection(date)),
      onDismiss: settleWith(() => handleDismiss()),
      onError: settleWith(() => handleDismiss()),
    });
    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(dialog.mode);
      isOpen = false;
    };
  }, [dialog]);

  return null;
}

/**
 * Open while mounted: the parent unmounts it in `onConfirm(date)` and `onDismiss()`.
 * Props: `mode` ('date' or 'datetime'), `value` (the initial Date, in the device's time zone) and
 * `title`. In `date` mode only the local year, month and day of the result are meaningful.
 */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
