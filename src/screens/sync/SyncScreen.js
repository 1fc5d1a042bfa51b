import { ScrollView, View } from 'react-native';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { Button, IconButton } from '../../components/ui/index.js';
import { useUploads } from '../../data/attachments/attachmentHooks.js';
import { useDownloads, useSyncNow, useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';
import { ConnectionCard } from './ConnectionCard.js';
import { describeLastSync } from './describeSyncState.js';
import { FailedChangeList } from './FailedChangeList.js';
import { WorkspaceProgressCard } from './WorkspaceProgressCard.js';

function SyncNowButton({ isSyncing }) {
  const { isCompact } = useLayout();
  const syncNow = useSyncNow();
  const props = { icon: 'refresh', loading: isSyncing, onPress: syncNow };
  return isCompact ? (
    <IconButton accessibilityLabel="Sync now" {...props} />
  ) : (
    <Button label="Sync now" variant="secondary" {...props} />
  );
}

export function SyncScreen() {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { isWide, gap, fontScale } = useLayout();
  const timeContext = useTimeContext();
  const status = useSyncStatus();
  const { data: downloads = [] } = useDownloads();
  const { data: uploads = [] } = useUploads();
  const failedUploads = uploads.filter(({ state }) => state === 'failed');
  const waitingUploads = uploads.filter(({ state }) => state !== 'failed');
  const { connection, failedCount, isSyncing, lastSyncedAt } = status;

  // In one column, failed changes come before the workspaces that have nothing to report.
  const overview = (
    <>
      <ConnectionCard
        status={status}
        waitingUploads={waitingUploads}
        isDownloading={downloads.length > 0}
      />
      <WorkspaceProgressCard
        downloads={downloads}
        isOnline={connection === 'online'}
        isLimitedToDownloads={!isWide && failedCount > 0}
      />
    </>
  );

  return (
    <MainScaffold
      title="Sync"
      subtitle={describeLastSync(lastSyncedAt, timeContext)}
      actions={connection !== 'expired' && <SyncNowButton isSyncing={isSyncing} />}
    >
      <View style={[styles.columns, { gap }]}>
        {isWide && (
          <View style={{ width: sizes.detailPane * fontScale }}>
            <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={{ gap }}>
              {overview}
            </ScrollView>
          </View>
        )}
        <View style={styles.fill}>
          <FailedChangeList
            failedCount={failedCount}
            failedUploads={failedUploads}
            isSyncing={isSyncing}
            header={!isWide && overview}
          />
        </View>
      </View>
    </MainScaffold>
  );
}

const useStyles = createStyles(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
}));
