import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, mediaColors, useAnimatedTarget, useTheme } from '../../theme/index.js';
import { IconButton, useBackHandler } from '../ui/index.js';
import { useModalRegistration } from '../ui/ModalHost.js';

/** The dark modal page of the viewer and the camera. */
export function FullScreenLayer({ accessibilityLabel, onDismiss, children }) {
  const styles = useStyles();
  const opacity = useAnimatedTarget(1, { initialValue: 0 });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useBackHandler(true, onDismiss);
  useModalRegistration(true);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <StatusBar style="light" />
      <Animated.View
        role="dialog"
        accessibilityLabel={accessibilityLabel}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, styles.page, fadeStyle]}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

/** A row of controls over the picture, along its `top` or `bottom` edge. */
export function MediaBar({ edge, style, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const position = {
    [edge]: 0,
    paddingTop: spacing.sm + (edge === 'top' ? insets.top : 0),
    paddingBottom: spacing.sm + (edge === 'bottom' ? insets.bottom : 0),
    paddingLeft: spacing.sm + insets.left,
    paddingRight: spacing.sm + insets.right,
  };
  return <View style={[styles.bar, position, style]}>{children}</View>;
}

export function MediaButton(props) {
  return <IconButton color={mediaColors.text} {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  page: { backgroundColor: mediaColors.page },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: mediaColors.scrim,
  },
}));
