import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, fastTiming, useAnimatedTarget } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const trackWidth = 46;
const trackHeight = 28;
const thumbInset = 3;

function SwitchTrack({ value, disabled }) {
  const styles = useStyles();
  const offset = useAnimatedTarget(value ? trackWidth - trackHeight : 0, { timing: fastTiming });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A toggle with no visible label; it needs an `accessibilityLabel`. */
export function Switch({ value, onValueChange, disabled, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, style]}
    >
      {children}
      <SwitchTrack value={value} disabled={disabled} />
    </Touchable>
  );
}

/** A labelled toggle; the whole row is the touch target. */
export function SwitchRow({ label, description, icon, ...props }) {
  const styles = useStyles();
  return (
    <Switch accessibilityLabel={label} accessibilityHint={description} {...props}>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="metadata" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </Switch>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, shadows, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    width: trackWidth,
    height: trackHeight,
    padding: thumbInset,
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: trackHeight - 2 * thumbInset,
    height: trackHeight - 2 * thumbInset,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
    boxShadow: shadows.control,
  },
}));
