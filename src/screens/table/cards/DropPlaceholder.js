import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon } from '../../../components/ui/index.js';
import { createStyles, fastTiming, useAnimatedTarget, useTheme } from '../../../theme/index.js';

/** Opens a gap of the lifted card's `height` in the target column, or shows why it is refused. */
export function DropPlaceholder({ height, refusal }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const openHeight = useAnimatedTarget(height + spacing.sm, {
    initialValue: 0,
    timing: fastTiming,
  });
  const heightStyle = useAnimatedStyle(() => ({ height: openHeight.get() }));

  return (
    <Animated.View testID="drop-placeholder" style={[styles.gap, heightStyle]}>
      <View style={[styles.outline, refusal && styles.refused]}>
        {refusal && (
          <>
            <Icon name="cancel" color="error" />
            <AppText variant="secondaryStrong" color="error" align="center" numberOfLines={2}>
              {refusal}
            </AppText>
          </>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  gap: { overflow: 'hidden', paddingHorizontal: spacing.sm },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xxs,
    marginBottom: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.selectedBorder,
    borderRadius: radii.row,
  },
  refused: { borderColor: colors.error },
}));
