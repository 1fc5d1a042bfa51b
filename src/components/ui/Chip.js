import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A pressable tag. With `onRemove` it shows a cross and a press removes it. */
export function Chip({
  label,
  icon,
  tone,
  isSelected = false,
  onPress,
  onRemove,
  style,
  ...props
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { tint, text } = tones[tone ?? (isSelected ? 'info' : 'neutral')];
  return (
    <Touchable
      accessibilityLabel={onRemove ? `Remove ${label}` : label}
      {...props}
      onPress={onRemove ?? onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: tint }, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={text} />}
        <AppText variant="secondaryStrong" color={text} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {onRemove && <Icon name="close" size="sm" color={text} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.segment,
  },
  selected: { borderColor: colors.selectedBorder },
  label: { flexShrink: 1 },
}));
