import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../../../theme/index.js';

const handleWidth = 32;

/**
 * The draggable right edge of a header cell. A drag moves only `guideX`, the position of the
 * grid's guide line, and reports the new width when it ends.
 *
 * @param {number} props.edgeX The edge's distance from the grid's left side before scrolling.
 * @param {object} [props.scrollX] Absent for the frozen column.
 */
export function ResizeHandle({ column, edgeX, scrollX, guideX, onResize }) {
  const styles = useStyles();
  const { left, width, minimumWidth, maximumWidth } = column;
  const draggedWidth = useSharedValue(width);
  const isDragging = useSharedValue(false);
  const gripStyle = useAnimatedStyle(() => ({ opacity: isDragging.get() ? 0 : 1 }));

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onUpdate(({ translationX }) => {
      const newWidth = Math.max(minimumWidth, Math.min(width + translationX, maximumWidth));
      isDragging.set(true);
      draggedWidth.set(newWidth);
      guideX.set(edgeX + newWidth - width - (scrollX ? scrollX.get() : 0));
    })
    .onEnd((_event, isComplete) => {
      if (isComplete && isDragging.get()) scheduleOnRN(onResize, draggedWidth.get());
    })
    .onFinalize(() => {
      isDragging.set(false);
      guideX.set(null);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.handle, { left: left + width - handleWidth / 2 }]}>
        <Animated.View style={[styles.grip, gripStyle]} />
      </View>
    </GestureDetector>
  );
}

/** The line that shows where a dragged edge will land. */
export function ResizeGuide({ guideX }) {
  const styles = useStyles();
  const guideStyle = useAnimatedStyle(() => ({
    opacity: guideX.get() === null ? 0 : 1,
    transform: [{ translateX: guideX.get() ?? 0 }],
  }));
  return <Animated.View style={[styles.guide, guideStyle]} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: handleWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 3,
    height: spacing.md,
    marginRight: 1,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  guide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.accentText,
    pointerEvents: 'none',
  },
}));
