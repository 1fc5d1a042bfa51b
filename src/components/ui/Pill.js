import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/**
 * A tinted label, in the accent `color` when given and otherwise in a key of `theme.tones`.
 * `isSolid` fills it with `color`, for a surface that is tinted itself.
 */
export function Pill({ label, color, tone = 'neutral', icon, isSolid = false, style, ...props }) {
  const { getAccent, tones } = useTheme();
  const styles = useStyles();
  const palette = color ? getAccent(color) : tones[tone];
  const [background, text] = isSolid ? [palette.fill, 'onFill'] : [palette.tint, palette.text];
  return (
    <View {...props} style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size="xs" color={text} />}
      <AppText variant="metadataStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
