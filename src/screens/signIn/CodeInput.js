import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, InputFrame } from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { codeLength, getNextCode } from './signInCode.js';

/** Six boxes under one invisible TextInput, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange, hasError, ref }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, codeLength - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: codeLength }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={isFocused && index === activeIndex}
            hasError={hasError}
            style={styles.box}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </AppText>
          </InputFrame>
        ))}
      </View>
      <TextInput
        ref={ref}
        accessibilityLabel="Sign-in code"
        value={value}
        onChangeText={(text) => onChange(getNextCode(value, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
}));
