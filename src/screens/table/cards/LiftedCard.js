import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { createStyles, fastTiming, useAnimatedTarget } from '../../../theme/index.js';
import { CardContent } from './CardContent.js';
import { useCardSummary } from './useCardSummary.js';

const tiltDegrees = 2.5;
const liftScale = 0.03;

/** The copy of a card that follows the finger, above the columns and independent of them. */
export function LiftedCard({ card, translation, fields, groupFieldId, editor }) {
  const styles = useStyles();
  const summary = useCardSummary({ row: card.row, fields, groupFieldId });
  const lift = useAnimatedTarget(useReducedMotion() || card.isReleased ? 0 : 1, {
    initialValue: 0,
    timing: fastTiming,
  });
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.x.get() },
      { translateY: translation.y.get() },
      { rotate: `${lift.get() * tiltDegrees}deg` },
      { scale: 1 + lift.get() * liftScale },
    ],
  }));
  const { left, top, width } = card.frame;

  return (
    <Animated.View
      aria-hidden
      testID="lifted-card"
      style={[styles.card, { left, top, width }, motionStyle]}
    >
      <CardContent summary={summary} editor={editor} hasMoveButton />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  card: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.row,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.selectedBorder}, ${shadows.floating}`,
  },
}));
