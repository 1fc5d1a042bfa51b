import { Pressable } from 'react-native';
import { createStyles } from '../../theme/index.js';

/**
 * A Pressable with the button role and press feedback.
 * @param {'fade' | 'scale' | 'highlight'} [props.feedback] `highlight` suits unfilled rows and icons.
 */
export function Touchable({ feedback = 'fade', role = 'button', disabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles(({ colors, opacities }) => ({
  focusRing: { outlineColor: colors.accentText, outlineOffset: -2 },
  fade: { opacity: opacities.pressed },
  scale: { opacity: 0.9, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.pressed },
}));
