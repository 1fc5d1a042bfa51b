import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, fastTiming } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

/** A row that eases to `restingTop`, or follows the shared value `dragTop` while `isDragged`. */
export function ReorderableRow({
  restingTop,
  height,
  dragTop,
  gesture,
  isDragged,
  isSelected,
  children,
}) {
  const styles = useStyles();
  const top = useSharedValue(restingTop);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));

  useAnimatedReaction(
    () => (isDragged ? dragTop.get() : null),
    (draggedTop) => {
      if (draggedTop !== null) top.set(draggedTop);
    },
  );

  useEffect(() => {
    if (!isDragged) top.set(withTiming(restingTop, fastTiming));
  }, [top, restingTop, isDragged]);

  return (
    <Animated.View
      role="listitem"
      style={[
        styles.row,
        { height },
        isDragged && styles.dragged,
        isSelected && styles.selected,
        positionStyle,
      ]}
    >
      {gesture ? (
        <GestureDetector gesture={gesture}>
          {/* Screen readers reorder through the row's menu. */}
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="drag-vertical" />
          </View>
        </GestureDetector>
      ) : (
        <View style={styles.indent} />
      )}
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.row,
  },
  dragged: { zIndex: 1, backgroundColor: colors.raised, boxShadow: shadows.floating },
  selected: { backgroundColor: colors.selected },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  indent: { width: spacing.md },
}));
