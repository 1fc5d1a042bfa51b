import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, standardTiming, useLayout, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { ButtonRow } from './ButtonRow.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';

const dismissDistance = 80;
const dialogWidths = { small: 480, medium: 560 };

function SheetContent({ title, subtitle, onDismiss, footer, scroll, contentStyle, children }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .enabled(isCompact)
    .activeOffsetY(8)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, standardTiming));
      if (translationY > dismissDistance) onDismiss();
    });

  return (
    <Animated.View
      role="dialog"
      accessibilityLabel={title}
      style={[
        styles.surface,
        isCompact && [styles.bottomSurface, { paddingBottom: insets.bottom }],
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {isCompact && <View style={styles.handle} />}
          <View style={[styles.header, isCompact && styles.compactHeader]}>
            <View style={styles.titles}>
              <AppText variant="section" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onDismiss} />
          </View>
        </View>
      </GestureDetector>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content, contentStyle]}>{children}</View>
      )}
      {footer && (
        <ButtonRow isStretched={isCompact} style={styles.footer}>
          {footer}
        </ButtonRow>
      )}
    </Animated.View>
  );
}

/**
 * A bottom sheet on compact widths and a centred dialog otherwise. `footer` holds buttons, pinned
 * above the keyboard. The children render in a Portal: they see the app's providers, but no context
 * of the screen, so route parameters must come as props.
 * @param {'small' | 'medium' | 'large'} [props.size] The dialog's width.
 */
export function Sheet({ visible = true, size = 'medium', scroll = true, ...props }) {
  const { sizes } = useTheme();
  const { isCompact } = useLayout();
  return (
    <Overlay
      visible={visible}
      onDismiss={props.onDismiss}
      placement={isCompact ? 'bottom' : 'center'}
      maxWidth={isCompact ? sizes.readableContent : (dialogWidths[size] ?? sizes.dialog)}
    >
      <SheetContent scroll={scroll} {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  surface: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  bottomSurface: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  compactHeader: { paddingTop: spacing.xs },
  titles: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
