import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { Icon } from '../../components/ui/index.js';
import { createStyles, standardTiming } from '../../theme/index.js';

const activationDistance = 12;
const replyDistance = 48;
const maximumDistance = 64;

/** Calls `onReply` when its children are dragged to the left, away from the system's back swipe. */
export function SwipeToReply({ isEnabled, testId, onReply, children }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const hintStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / replyDistance, 1);
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
  });

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .activeOffsetX(-activationDistance)
    .failOffsetY([-activationDistance, activationDistance])
    .runOnJS(true)
    .onUpdate(({ translationX }) => {
      if (-translationX >= replyDistance && distance.get() < replyDistance) haptics.playDrop();
      distance.set(Math.min(Math.max(-translationX, 0), maximumDistance));
    })
    .onEnd(({ translationX }, isCompleted) => {
      distance.set(withTiming(0, standardTiming));
      if (isCompleted && -translationX >= replyDistance) onReply();
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.hint, hintStyle]}>
          <Icon name="reply" color="accentText" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { justifyContent: 'center' },
  hint: {
    position: 'absolute',
    right: spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
}));
