import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme/index.js';

/**
 * A MaterialCommunityIcons glyph, hidden from screen readers unless it has an `accessibilityLabel`.
 * `size` is a key of `theme.iconSizes` or a number.
 */
export function Icon({ name, size = 'md', color = 'textSecondary', accessibilityLabel, style }) {
  const { getColor, iconSizes } = useTheme();
  const accessibilityProps = accessibilityLabel
    ? { role: 'img', accessibilityLabel }
    : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={iconSizes[size] ?? size}
      color={getColor(color)}
      style={style}
      {...accessibilityProps}
    />
  );
}
