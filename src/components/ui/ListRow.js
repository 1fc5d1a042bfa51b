import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * `leading` and `trailing` are part of the pressable area. `action` holds a control of its own,
 * such as a menu, and sits beside that area so that screen readers reach both.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isSelected = false,
  isDestructive = false,
  onPress,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />}
      <View style={styles.text}>
        <AppText variant="itemTitle" color={isDestructive ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, disabled && styles.disabled, style]}>
      {onPress ? (
        <Touchable
          {...props}
          feedback="highlight"
          onPress={onPress}
          disabled={disabled}
          aria-selected={isSelected || undefined}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View {...props} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.row },
  selected: { backgroundColor: colors.selected },
  disabled: { opacity: opacities.disabled },
  content: {
    flex: 1,
    minHeight: sizes.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
}));
