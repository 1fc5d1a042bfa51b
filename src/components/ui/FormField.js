import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A label above any input, with `marks` after the label and the error or hint below the input. */
export function FormField({ label, icon, isRequired, marks, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          {icon && <Icon name={icon} size="sm" />}
          <AppText variant="label" color="textSecondary" style={styles.shrinkable}>
            {label}
          </AppText>
          {isRequired && (
            <AppText variant="label" color="error" accessibilityLabel="Required">
              *
            </AppText>
          )}
          {marks}
        </View>
      ) : null}
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon name="alert-circle-outline" size="sm" color="error" />
          <AppText
            variant="label"
            color="error"
            role="alert"
            aria-live="polite"
            style={styles.shrinkable}
          >
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="metadata" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: spacing.xl },
  errorRow: { flexDirection: 'row', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
}));
