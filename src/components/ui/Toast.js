import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useAnimatedTarget, useLayout, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ToastContext = createContext(null);
const messageTimeout = 4000;
const actionTimeout = 8000;

function Toast({ message, action, tone, isSheetOpen, onDismiss }) {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedTarget(1, { initialValue: 0 });
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));
  const bottom = insets.bottom + spacing.xxl + (isCompact ? sizes.bottomBar : 0);
  // At the bottom it would cover a bottom sheet's buttons.
  const isAtTop = isCompact && isSheetOpen;
  const position = isAtTop ? { top: insets.top + spacing.lg } : { bottom };

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <KeyboardStickyView enabled={!isAtTop} style={[styles.container, position]}>
      <Animated.View style={[styles.toast, enterStyle]}>
        {tone === 'error' && <Icon name="alert-circle-outline" color="onInverse" />}
        <View style={styles.message}>
          <AppText variant="secondaryStrong" color="onInverse" role="status">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="button" color="inverseAccentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ isSheetOpen, children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, { action, tone } = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action, tone });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = toast.action || toast.tone === 'error' ? actionTimeout : messageTimeout;
    const timer = setTimeout(() => setToast(null), timeout);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          isSheetOpen={isSheetOpen}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, {action?: {label, onPress}, tone?: 'error'})`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, maxWidth: sizes.form, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
