import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Touchable } from './Touchable.js';

/** The bordered box of an input. With `onPress` it is a button, as for a picker. */
export function InputFrame({ isFocused, hasError, disabled, onPress, style, ...props }) {
  const styles = useStyles();
  const frameStyle = [
    styles.frame,
    isFocused && styles.focused,
    hasError && styles.error,
    hasError && isFocused && styles.focusedError,
    disabled && styles.disabled,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} disabled={disabled} style={frameStyle} />
  ) : (
    <View {...props} style={frameStyle} />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  error: { borderColor: colors.error },
  focusedError: { boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { backgroundColor: colors.muted, borderColor: colors.divider },
}));
