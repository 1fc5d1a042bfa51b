import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import { Card, Icon, ListRow, ProgressBar, Spinner } from '../../components/ui/index.js';
import { WorkspaceIcon } from '../../components/workspaces/WorkspaceIcon.js';
import { useWorkspaceSummaries } from '../../data/workspaces/workspaceHooks.js';
import { createStyles } from '../../theme/index.js';

function describeDownload({ downloadedRowCount, totalRowCount }, isOnline) {
  if (!totalRowCount) return isOnline ? 'Downloading…' : 'Downloads when you’re online';
  const counts = `${downloadedRowCount.toLocaleString()} of ${formatCount(totalRowCount, 'row')}`;
  return isOnline ? `Downloading · ${counts}` : `Paused · ${counts}`;
}

function describeUnsentChanges({ pendingCount, uploadCount, failedCount }) {
  const parts = [
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting`,
    uploadCount > 0 && `${formatCount(uploadCount, 'file')} waiting`,
    failedCount > 0 && `${failedCount.toLocaleString()} not synced`,
  ];
  return parts.filter(Boolean).join(' · ');
}

function StateIcon({ workspace: { pendingCount, uploadCount, failedCount }, download, isOnline }) {
  if (download) return isOnline ? <Spinner /> : <Icon name="cloud-download-outline" />;
  if (failedCount > 0) return <Icon name="alert-circle-outline" color="error" />;
  if (pendingCount + uploadCount > 0) return <Icon name="clock-outline" color="warning" />;
  return <Icon name="check-circle-outline" color="success" />;
}

function WorkspaceProgress({ workspace, download, isOnline }) {
  const styles = useStyles();
  const { name } = workspace;
  const idleText = isOnline ? 'Up to date' : 'Available offline';
  return (
    <View>
      <ListRow
        title={name}
        subtitle={
          download
            ? describeDownload(download, isOnline)
            : describeUnsentChanges(workspace) || idleText
        }
        leading={<WorkspaceIcon workspace={workspace} size={36} />}
        trailing={<StateIcon workspace={workspace} download={download} isOnline={isOnline} />}
      />
      {download?.totalRowCount > 0 && (
        <ProgressBar
          progress={download.progress}
          accessibilityLabel={`Download of ${name}`}
          style={styles.progress}
        />
      )}
    </View>
  );
}

/** Lists each workspace with its sync state, or only those that are being downloaded. */
export function WorkspaceProgressCard({ downloads, isOnline, isLimitedToDownloads = false }) {
  const { data: workspaces = [] } = useWorkspaceSummaries();
  const downloadsById = new Map(downloads.map((download) => [download.workspace.id, download]));
  const listedWorkspaces = workspaces.filter(
    ({ id }) => !isLimitedToDownloads || downloadsById.has(id),
  );
  if (listedWorkspaces.length === 0) return null;

  return (
    <Card title="On this device" padding="list">
      {listedWorkspaces.map((workspace) => (
        <WorkspaceProgress
          key={workspace.id}
          workspace={workspace}
          download={downloadsById.get(workspace.id)}
          isOnline={isOnline}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
