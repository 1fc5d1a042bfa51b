import { View } from 'react-native';
import { AppText } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

export function FailureReason({ reason }) {
  const styles = useStyles();
  return (
    <View style={styles.reason}>
      <View style={styles.dot} />
      <AppText variant="secondaryStrong" color="error" style={styles.text}>
        {reason}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  text: { flex: 1 },
}));
