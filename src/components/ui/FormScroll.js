import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles, useTheme } from '../../theme/index.js';

/**
 * A scrolling form that keeps the focused input and the pinned `footer` above the keyboard.
 * `bottomInset` is padding inside the form that clears the home bar or the bottom bar.
 * `bottomOffset` is the distance from the form's bottom edge to the window's.
 * `inputClearance` is the height that stays visible below the focused input.
 */
export function FormScroll({
  footer,
  bottomInset = 0,
  bottomOffset = 0,
  inputClearance,
  style,
  contentStyle,
  footerStyle,
  children,
  ...scrollProps
}) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, style]}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={(footer ? footerHeight : 0) + (inputClearance ?? spacing.xxxl)}
        extraKeyboardSpace={footer ? -(bottomInset + bottomOffset) : -bottomOffset}
        {...scrollProps}
        style={styles.fill}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
        {!footer && bottomInset > 0 && <View style={{ height: bottomInset }} />}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset + bottomOffset }}
          style={{ marginBottom: bottomInset }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, footerStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm, backgroundColor: colors.page },
}));
