import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { AppText, TextField } from '../ui/index.js';
import {
  describeAmbiguousNumber,
  formatNumberText,
  getNumberKeyboardType,
  readNumberText,
} from './numberText.js';

export function NumberInput({
  field,
  value = null,
  initialText = null,
  onChange,
  formFieldProps,
  hasError,
  disabled,
  autoFocus,
  onSubmit,
  onBlur,
}) {
  const { locale } = useAdapters();
  const { decimalSeparator } = useMemo(() => locale.getLocale(), [locale]);
  const { decimals, unit } = field.options;
  const [typedText, setTypedText] = useState(initialText);
  const [previousValue, setPreviousValue] = useState(value);
  const reading = typedText === null ? null : readNumberText(typedText, decimalSeparator);

  // Typed text such as "1." stays until the parent sets a value that the text does not stand for.
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== reading?.data) setTypedText(null);
  }

  function changeText(text) {
    const { data, problem } = readNumberText(text, decimalSeparator);
    setTypedText(text);
    onChange(data, problem ? { problem, text } : {});
  }

  function handleBlur() {
    if (!reading?.problem) setTypedText(null);
    onBlur?.();
  }

  const readingHint = typedText && describeAmbiguousNumber(typedText, decimalSeparator);

  return (
    <TextField
      {...formFieldProps}
      hint={readingHint || formFieldProps.hint}
      hasError={hasError}
      accessibilityLabel={field.name}
      accessibilityHint={unit ? `In ${unit}` : undefined}
      value={typedText ?? formatNumberText(value, { decimals, decimalSeparator })}
      onChangeText={changeText}
      keyboardType={getNumberKeyboardType(field.options, Platform.OS)}
      returnKeyType="done"
      autoCorrect={false}
      onSubmitEditing={() => onSubmit?.()}
      onBlur={handleBlur}
      autoFocus={autoFocus}
      disabled={disabled}
      trailing={
        unit ? (
          <AppText variant="secondary" color="textSecondary">
            {unit}
          </AppText>
        ) : null
      }
    />
  );
}
