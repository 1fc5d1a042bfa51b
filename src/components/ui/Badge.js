import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';

const maximumCount = 99;

/** A count in a circle; renders nothing for zero. `tone` is `error` or `primary`. */
export function Badge({ count, tone = 'error', style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <AppText variant="metadataStrong" color="onFill" isTabular maxFontSizeMultiplier={1.3}>
        {count > maximumCount ? `${maximumCount}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { backgroundColor: colors.danger },
  primary: { backgroundColor: colors.primary },
}));
