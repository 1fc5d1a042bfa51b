import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatDayHeading } from '../../components/format/formatRecentTime.js';
import { AppText } from '../../components/ui/index.js';
import { createStyles, useAnimatedTarget } from '../../theme/index.js';

const floatingDuration = 900;

export function DaySeparator({ heading }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.separator]}>
      <AppText variant="label" color="textSecondary" role="heading">
        {heading}
      </AppText>
    </View>
  );
}

/** Names the day at the top of a scrolling list. `ref.showDay(item)` takes its first visible item. */
export function FloatingDay({ ref, timeContext }) {
  const styles = useStyles();
  const [heading, setHeading] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const timerRef = useRef(null);
  const opacity = useAnimatedTarget(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => () => clearTimeout(timerRef.current), []);
  useImperativeHandle(ref, () => ({
    showDay(item) {
      if (!item) return;
      setHeading(formatDayHeading(item.message.sentAt, timeContext));
      setIsVisible(!item.startsDay);
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => setIsVisible(false), floatingDuration);
    },
  }));

  return (
    <Animated.View aria-hidden style={[styles.pill, styles.floating, fadeStyle]}>
      <AppText variant="label" color="textSecondary">
        {heading}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  pill: {
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  separator: { marginTop: spacing.xs, marginBottom: spacing.sm },
  floating: {
    position: 'absolute',
    top: spacing.sm,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
}));
