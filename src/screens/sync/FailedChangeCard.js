import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import {
  getChangeLocation,
  getChangeReason,
  getChangeTitle,
  getRetryProblem,
} from '../../components/sync/describeFailedChange.js';
import { useFailedChangeActions } from '../../components/sync/useFailedChangeActions.js';
import { AppText, Button, Card, IconButton } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { ChangeDetails } from './ChangeDetails.js';
import { hasTextToCopy, useCopyChange } from './useCopyChange.js';

function openRow({ workspaceId, recordId }) {
  router.push(`/workspaces/${workspaceId}/rows/${recordId}`);
}

export const FailedChangeCard = memo(function FailedChangeCard({ change, isSyncing }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { retry, discard } = useFailedChangeActions();
  const copyChange = useCopyChange();
  const title = getChangeTitle(change);
  const location = getChangeLocation(change);
  const retryProblem = getRetryProblem(change);
  const canCopy = hasTextToCopy(change);
  // Retry can offer to restore the row only after the pull that follows the refusal.
  const isAwaitingDeletion = isSyncing && change.code === 'row_deleted' && change.isRecordAvailable;
  const buttonStyle = isCompact ? styles.fill : styles.button;

  return (
    <Card role="group" accessibilityLabel={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="itemTitle" numberOfLines={3}>
            {title}
          </AppText>
          {location ? (
            <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
              {location}
            </AppText>
          ) : null}
        </View>
        <View style={styles.shortcuts}>
          {canCopy && !retryProblem && (
            <IconButton
              icon="content-copy"
              accessibilityLabel="Copy"
              onPress={() => copyChange(change)}
            />
          )}
          {change.recordType === 'row' && change.isRecordAvailable && (
            <IconButton
              icon="chevron-right"
              accessibilityLabel="Open row"
              onPress={() => openRow(change)}
            />
          )}
        </View>
      </View>
      <View style={styles.reason}>
        <View style={styles.dot} />
        <AppText variant="secondaryStrong" color="error" style={styles.fill}>
          {getChangeReason(change)}
        </AppText>
      </View>
      <ChangeDetails key={change.id} change={change} />
      {retryProblem && (
        <AppText variant="secondary" color="textSecondary">
          {retryProblem}
        </AppText>
      )}
      <View style={styles.buttons}>
        {!retryProblem && (
          <Button
            label="Retry"
            disabled={isAwaitingDeletion}
            onPress={() => retry(change)}
            style={buttonStyle}
          />
        )}
        {retryProblem && canCopy && (
          <Button
            label="Copy"
            icon="content-copy"
            variant="tonal"
            onPress={() => copyChange(change)}
            style={buttonStyle}
          />
        )}
        <Button
          label="Discard"
          variant="secondary"
          onPress={() => discard(change)}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shortcuts: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.sm },
  fill: { flex: 1 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { minWidth: sizes.touchTarget * 3 },
}));
