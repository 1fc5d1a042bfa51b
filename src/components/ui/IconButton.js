import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Badge } from './Badge.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

const iconColors = { plain: 'textSecondary', outlined: 'text', filled: 'onFill', round: 'onFill' };

/**
 * @param {'plain' | 'outlined' | 'filled' | 'round'} [props.variant] `round` is the header's create action.
 */
export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'plain',
  color,
  isActive = false,
  badgeCount,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const iconColor = color ?? (isActive ? 'accentText' : iconColors[variant]);
  return (
    <Touchable
      {...props}
      accessibilityLabel={accessibilityLabel}
      feedback={variant === 'plain' ? 'highlight' : 'fade'}
      disabled={disabled || loading}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.surface, styles[variant], isActive && styles.active]}>
        {loading ? <Spinner color={iconColor} /> : <Icon name={icon} size={22} color={iconColor} />}
      </View>
      <Badge count={badgeCount} tone="primary" style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  round: { backgroundColor: colors.primary, borderRadius: radii.round, margin: spacing.xs },
  active: { backgroundColor: colors.selected, borderColor: colors.selectedBorder },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
