import { AppText, Icon, Touchable } from '../../components/ui/index.js';
import { SyncMark, syncStateLabels } from '../../components/values/SyncMark.js';
import { createStyles } from '../../theme/index.js';

/** The red dot after the label of a failed value. */
export function FailedMarkButton({ fieldName, isExpanded, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={`${syncStateLabels.failed}: ${fieldName}`}
      accessibilityHint="Shows the reason, with Retry and Discard"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}
    >
      <SyncMark state="failed" />
      <AppText variant="label" color="error">
        {syncStateLabels.failed}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="error" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    // The touch target extends beyond the label's line without making it taller.
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
}));
