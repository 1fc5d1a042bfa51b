import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

export const syncStateLabels = { pending: 'Waiting to sync', failed: 'Not synced' };

/** Returns `failed`, `pending` or null for one value of a `RowView`. */
export function getValueSyncState(row, fieldId) {
  if (row.failedFieldIds.includes(fieldId)) return 'failed';
  return row.pendingFieldIds.includes(fieldId) ? 'pending' : null;
}

/** A clock for a `pending` value and a red dot for a `failed` one. Nothing without a `state`. */
export function SyncMark({ state }) {
  const styles = useStyles();
  if (!state) return null;
  return (
    <View accessible role="img" accessibilityLabel={syncStateLabels[state]}>
      {state === 'pending' ? <Icon name="clock-outline" size="sm" /> : <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  dot: {
    width: 10,
    height: 10,
    margin: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
}));
