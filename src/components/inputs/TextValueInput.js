import { fieldTypes, limits } from '@fieldstone/domain';
import { useState } from 'react';
import { TextField } from '../ui/index.js';

const counterThreshold = limits.textLength * 0.9;
const singleLineLength = 40;

/** Has no `maxLength`, which would cut pasted text without notice. */
export function TextValueInput({
  field,
  value,
  onChange,
  formFieldProps,
  hasError,
  disabled,
  autoFocus,
  onSubmit,
  onBlur,
}) {
  const text = value ?? '';
  const error = fieldTypes.text.getConstraintProblem(field, text) ?? formFieldProps.error;
  const counter =
    text.length >= counterThreshold ? `${text.length} of ${limits.textLength} characters` : null;
  // A single-line input would drop the line breaks of imported or converted text.
  const isMultiline = Boolean(field.options.multiline) || text.includes('\n');
  // Decided once, because changing `multiline` replaces the native view and drops its focus.
  const [isWrapped] = useState(text.length > singleLineLength);

  return (
    <TextField
      {...formFieldProps}
      error={error}
      hint={counter ?? formFieldProps.hint}
      hasError={hasError || Boolean(error)}
      accessibilityLabel={field.name}
      value={text}
      onChangeText={(typedText) => onChange(typedText === '' ? null : typedText, {})}
      multiline={isMultiline || isWrapped}
      submitBehavior={isMultiline ? 'newline' : 'blurAndSubmit'}
      returnKeyType={isMultiline ? 'default' : 'done'}
      onSubmitEditing={isMultiline ? undefined : () => onSubmit?.()}
      onBlur={() => onBlur?.()}
      autoFocus={autoFocus}
      disabled={disabled}
    />
  );
}
