import { useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../theme/index.js';

/** Returns `[layoutsByKey, recordLayout]` for the items of a row that holds a SlidingIndicator. */
export function useItemLayouts() {
  const [layoutsByKey, setLayoutsByKey] = useState({});

  function recordLayout(key, { nativeEvent: { layout } }) {
    // A row on an inactive screen can report zero sizes.
    if (layout.width > 0) setLayoutsByKey((previous) => ({ ...previous, [key]: layout }));
  }

  return [layoutsByKey, recordLayout];
}

/** An absolutely positioned view that slides to the `layout` of the selected item. */
export function SlidingIndicator({ layout, style }) {
  const left = useAnimatedTarget(layout.x);
  const width = useAnimatedTarget(layout.width);
  const animatedStyle = useAnimatedStyle(() => ({
    width: width.get(),
    transform: [{ translateX: left.get() }],
  }));
  return <Animated.View style={[{ position: 'absolute', left: 0 }, style, animatedStyle]} />;
}
