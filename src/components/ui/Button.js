import { createStyles, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

const contentColors = {
  primary: 'onFill',
  secondary: 'text',
  tonal: 'accentText',
  text: 'accentText',
  danger: 'onFill',
  dangerOutline: 'error',
  dangerText: 'error',
};

/** `variant` is a key of `contentColors`. A loading button shows a spinner and ignores presses. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isLarge = false,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const { iconSizes } = useTheme();
  const styles = useStyles();
  const contentColor = contentColors[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <Spinner size={iconSizes.sm} color={contentColor} />}
      {icon && !loading && <Icon name={icon} color={contentColor} />}
      <AppText variant="button" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeControl },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.selected },
  text: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  dangerText: { paddingHorizontal: spacing.md },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
