import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

export const durations = { fast: 135, standard: 210 };

/** Options for `withTiming`. The system's reduced-motion setting makes the change immediate. */
export const standardTiming = {
  duration: durations.standard,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

export const fastTiming = { ...standardTiming, duration: durations.fast };

/** Returns a shared value that starts at `initialValue` and eases to each new `target`. */
export function useAnimatedTarget(target, { initialValue = target, timing = standardTiming } = {}) {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, timing));
  }, [value, target, timing]);
  return value;
}
