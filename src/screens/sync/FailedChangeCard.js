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
import { FailureReason } from './FailureReason.js';
import { hasTextToCopy, useCopyChange } from './useCopyChange.js';

/** Returns `{ label, path }` of the screen that shows the change, or null when there is none. */
function getChangeLink(change) {
  const { workspaceId, recordType, recordId, messages, isRecordAvailable } = change;
  const workspacePath = `/workspaces/${workspaceId}`;
  const isMessage = recordType === 'message';
  if (isMessage && !messages[0].rowId) {
    const path = `${workspacePath}/chat?messageId=${recordId}`;
    return change.isWorkspaceAvailable ? { label: 'Open chat', path } : null;
  }
  if (!isRecordAvailable || (!isMessage && recordType !== 'row')) return null;
  const rowPath = isMessage ? `${messages[0].rowId}?commentId=${recordId}` : recordId;
  return { label: 'Open row', path: `${workspacePath}/rows/${rowPath}` };
}

export const FailedChangeCard = memo(function FailedChangeCard({ change, isSyncing }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { retry, discard } = useFailedChangeActions();
  const copyChange = useCopyChange();
  const title = getChangeTitle(change);
  const location = getChangeLocation(change);
  const retryProblem = getRetryProblem(change);
  const link = getChangeLink(change);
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
          {link && (
            <IconButton
              icon="chevron-right"
              accessibilityLabel={link.label}
              onPress={() => router.push(link.path)}
            />
          )}
        </View>
      </View>
      <FailureReason reason={getChangeReason(change)} />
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

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shortcuts: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.sm },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { minWidth: sizes.touchTarget * 3 },
}));
