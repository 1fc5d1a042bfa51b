import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTyping } from '../../data/chat/useTyping.js';
import { createStyles } from '../../theme/index.js';
import { AppText } from '../ui/index.js';
import { describeTyping } from './describeMessage.js';

const pulseDuration = 450;
const dotDelays = [0, 150, 300];

function Dot({ delay }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withDelay(delay, withRepeat(withTiming(0.3, { duration: pulseDuration }), -1, true)),
    );
  }, [opacity, delay]);
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

/** Says who is typing in the chat, or in the comments of `rowId`. Its height never changes. */
export function TypingIndicator({ workspaceId, rowId, getName }) {
  const styles = useStyles();
  const { typingUserIds } = useTyping({ workspaceId, rowId });
  const isTyping = typingUserIds.length > 0;
  return (
    <View style={styles.indicator}>
      {isTyping && dotDelays.map((delay) => <Dot key={delay} delay={delay} />)}
      <AppText
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        aria-hidden={!isTyping}
        style={styles.text}
      >
        {isTyping ? describeTyping(typingUserIds.map(getName)) : '\u00a0'}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.accentText },
  text: { flexShrink: 1, marginLeft: spacing.xs },
}));
