import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { createStyles, useTheme } from '../../theme/index.js';

/** `progress` is 0..1; without it the bar is indeterminate. */
export function ProgressBar({ progress, accessibilityLabel, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]}>
      <PaperProgressBar
        progress={progress}
        indeterminate={progress === undefined}
        color={colors.accentText}
        accessibilityLabel={accessibilityLabel}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  bar: { height: 6, borderRadius: radii.round },
}));
