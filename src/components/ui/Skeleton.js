import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/index.js';

const pulseDuration = 800;
const titleWidths = ['55%', '40%', '65%'];

/** A pulsing block that stands where content is loading. */
export function Skeleton({ width = '100%', height = 14, radius, style }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(0.45, { duration: pulseDuration }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height },
        radius !== undefined && { borderRadius: radius },
        style,
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonList({ rowCount = 5, accessibilityLabel = 'Loading', style }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel={accessibilityLabel} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} />
          <View style={styles.lines}>
            <Skeleton width={titleWidths[index % titleWidths.length]} />
            <Skeleton width="28%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  block: { borderRadius: radii.pill, backgroundColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
