import { View } from 'react-native';
import { getChangeReason, getChangeTitle } from '../../components/sync/describeFailedChange.js';
import { useFailedChangeActions } from '../../components/sync/useFailedChangeActions.js';
import { AppText, Button } from '../../components/ui/index.js';
import { ReadableValue } from '../../components/values/ReadableValue.js';
import { createStyles } from '../../theme/index.js';

const previewLineCount = 6;

function ComparedValue({ label, value }) {
  const styles = useStyles();
  return (
    <View style={styles.comparedValue}>
      <AppText variant="metadata" color="textSecondary">
        {label}
      </AppText>
      <ReadableValue
        field={value.field}
        data={value.data}
        variant="bodyStrong"
        numberOfLines={previewLineCount}
      />
    </View>
  );
}

/** Why a change was refused, the user's value beside the current one, and what to do about it. */
export function FailedChangeNote({ change, hasTitle = false }) {
  const styles = useStyles();
  const { retry, discard } = useFailedChangeActions();
  const value = change.fieldId ? change.values[0] : null;

  return (
    <View aria-live="polite" style={styles.note}>
      {hasTitle && <AppText variant="button">{getChangeTitle(change)}</AppText>}
      <AppText variant="secondaryStrong" color="error">
        {getChangeReason(change)}
      </AppText>
      {value?.field && (
        <View style={styles.comparison}>
          <ComparedValue label="Yours" value={value} />
          {value.current && <ComparedValue label="Now" value={value.current} />}
        </View>
      )}
      <View style={styles.actions}>
        <Button variant="text" label="Retry" onPress={() => retry(change)} />
        <Button variant="dangerText" label="Discard" onPress={() => discard(change)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  note: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.control,
    backgroundColor: colors.errorFill,
  },
  comparison: { flexDirection: 'row', gap: spacing.sm },
  comparedValue: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.segment,
    backgroundColor: colors.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.sm,
    marginLeft: -spacing.md,
  },
}));
