import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { FormField } from './FormField.js';
import { InputFrame } from './InputFrame.js';
import { useImmediateText } from './useImmediateText.js';

/** A FormField around a TextInput. Remaining props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  icon,
  isRequired,
  marks,
  error,
  hint,
  hasError = Boolean(error),
  leading,
  trailing,
  disabled = false,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  frameStyle,
  inputStyle,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useImmediateText(value, onChangeText);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormField {...{ label, icon, isRequired, marks, error, hint, style }}>
      <InputFrame isFocused={isFocused} hasError={hasError} disabled={disabled} style={frameStyle}>
        {leading}
        <TextInput
          accessibilityLabel={label}
          aria-invalid={hasError}
          editable={!disabled}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          keyboardAppearance={scheme}
          {...inputProps}
          value={text}
          onChangeText={changeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </InputFrame>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // InputFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.control * 2,
    maxHeight: sizes.control * 6,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
