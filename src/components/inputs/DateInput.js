import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { createStyles } from '../../theme/index.js';
import { AppText, FormField, Icon, InputFrame, Touchable } from '../ui/index.js';
import { useValueFormatter } from '../values/formatValue.js';
import { fromPickerDate, toPickerDate } from './pickerDates.js';

export function DateInput({
  field,
  value,
  onChange,
  formFieldProps,
  hasError,
  disabled,
  autoFocus = false,
}) {
  const styles = useStyles();
  const { DatePicker, clock } = useAdapters();
  const formatValue = useValueFormatter();
  const [isOpen, setIsOpen] = useState(autoFocus);
  const { includeTime } = field.options;
  const placeholder = includeTime ? 'Choose date and time' : 'Choose date';
  const text = value ? formatValue(field, value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(fromPickerDate(field, date), {});
  }

  return (
    <FormField {...formFieldProps}>
      <InputFrame isFocused={isOpen} hasError={hasError} disabled={disabled} style={styles.frame}>
        <Touchable
          accessibilityLabel={field.name}
          aria-valuetext={text}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={openPicker}
          style={styles.opener}
        >
          <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
        </Touchable>
        {value && !disabled ? (
          <Touchable
            accessibilityLabel={`Clear ${field.name}`}
            onPress={() => onChange(null, {})}
            style={styles.clearButton}
          >
            <Icon name="close" size="sm" />
          </Touchable>
        ) : null}
      </InputFrame>
      {isOpen && (
        <DatePicker
          mode={includeTime ? 'datetime' : 'date'}
          title={field.name}
          value={toPickerDate(field, value, clock.now())}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  frame: { gap: 0, paddingHorizontal: 0 },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  clearButton: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // The target overlaps the date, which then fits on one line in half of a phone's width.
    marginLeft: -spacing.md,
    borderRadius: radii.control,
  },
}));
