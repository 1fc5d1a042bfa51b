import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBottomInset, useScreenPadding } from '../../components/shell/screenInsets.js';
import { useLayout } from '../../theme/index.js';

/** Ends the screen's content above the keyboard, and above the floating bar while that is shown. */
export function KeyboardSpacer() {
  const { gap } = useLayout();
  const bottomInset = useBottomInset();
  const { paddingBottom } = useScreenPadding();
  // The library reports an open keyboard as a negative height.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, gap - height.value - paddingBottom, 0),
  }));
  return <Animated.View style={style} />;
}
