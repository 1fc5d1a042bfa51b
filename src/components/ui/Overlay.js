import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  durations,
  fastTiming,
  standardTiming,
  useAnimatedTarget,
  useTheme,
} from '../../theme/index.js';
import { useModalRegistration } from './ModalHost.js';
import { useBackHandler } from './useBackHandler.js';

/** Returns `children` while visible, the last visible children during the exit, and then null. */
function usePresentedChildren(visible, children) {
  const [lastChildren, setLastChildren] = useState(null);
  if (visible && lastChildren !== children) setLastChildren(children);

  useEffect(() => {
    if (visible || !lastChildren) return undefined;
    const timer = setTimeout(() => setLastChildren(null), durations.fast);
    return () => clearTimeout(timer);
  }, [visible, lastChildren]);

  return visible ? children : lastChildren;
}

function OverlayLayer({ visible, onDismiss, placement, maxWidth, children }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBottom = placement === 'bottom';
  const travel = isBottom ? 120 : 16;
  const progress = useAnimatedTarget(visible ? 1 : 0, {
    initialValue: 0,
    timing: visible ? standardTiming : fastTiming,
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));

  return (
    <View
      aria-hidden={!visible}
      accessibilityViewIsModal={visible}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !visible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles[placement],
            { paddingTop: insets.top + spacing.lg },
            !isBottom && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Pressable
            testID="overlay-backdrop"
            accessible={false}
            focusable={false}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.content, { maxWidth }, contentStyle]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The modal layer under Sheet and ConfirmDialog: backdrop, keyboard avoidance and Android back.
 * It uses a Portal because iOS cannot present one native Modal while another opens or closes.
 * Overlays stack in the order in which they open.
 */
export function Overlay({ visible, onDismiss, children, ...layerProps }) {
  const presentedChildren = usePresentedChildren(visible, children);
  useBackHandler(visible, onDismiss);
  useModalRegistration(visible);
  // This runs before the Portal mounts its children, so an input with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!presentedChildren) return null;
  return (
    <Portal>
      <OverlayLayer visible={visible} onDismiss={onDismiss} {...layerProps}>
        {presentedChildren}
      </OverlayLayer>
    </Portal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  content: { width: '100%', flexShrink: 1 },
}));
