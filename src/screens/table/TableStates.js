import { View } from 'react-native';

import { DownloadPausedState } from '../../components/sync/DownloadPausedState.js';
import { AppText, Button, EmptyState, ProgressBar, Skeleton } from '../../components/ui/index.js';
import { useDownloads, useIsConnected } from '../../data/sync/syncHooks.js';
import { createStyles } from '../../theme/index.js';

const skeletonRowCount = 7;
const skeletonWidths = ['80%', '55%', '68%'];

export function GridSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading rows">
      {Array.from({ length: skeletonRowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {skeletonWidths.map((_width, columnIndex) => (
            <View key={columnIndex} style={styles.skeletonCell}>
              <Skeleton width={skeletonWidths[(rowIndex + columnIndex) % skeletonWidths.length]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Stands for tables or rows that the workspace's first download has not delivered yet. */
export function DownloadingState() {
  return useIsConnected() ? <GridSkeleton /> : <DownloadPausedState />;
}

/** Tells the user that the rows on screen are not all of them yet. */
export function DownloadProgress({ workspaceId }) {
  const styles = useStyles();
  const isConnected = useIsConnected();
  const download = useDownloads().data?.find(({ workspace }) => workspace.id === workspaceId);
  const status = isConnected ? 'Downloading rows' : 'Download paused';
  const counts = download?.totalRowCount
    ? ` · ${download.downloadedRowCount.toLocaleString()} of ${download.totalRowCount.toLocaleString()}`
    : '';
  return (
    <View style={styles.download}>
      <AppText variant="label" color="textSecondary" isTabular>
        {status}
        {counts}
      </AppText>
      <ProgressBar progress={download?.progress ?? 0} accessibilityLabel={status} />
    </View>
  );
}

export function NoTablesState({ onNewTable }) {
  return (
    <EmptyState
      icon="table-plus"
      title="No tables yet"
      message={
        onNewTable
          ? 'A table holds one kind of thing, such as visits, contacts or expenses.'
          : 'Tables appear here once an owner of this workspace adds them.'
      }
      action={onNewTable && { label: 'New table', icon: 'plus', onPress: onNewTable }}
    />
  );
}

export function DeletedTableState({ table, onClose }) {
  return (
    <EmptyState
      icon="table-remove"
      tone="warning"
      title="This table was deleted"
      message={`An owner removed “${table.name}” from this workspace.`}
      action={{ label: 'Back to tables', onPress: onClose }}
    />
  );
}

export function NoFieldsState({ onOpenDesigner }) {
  return (
    <EmptyState
      icon="table-column-plus-after"
      title="No fields yet"
      message="A table needs at least one field before it can hold rows."
      action={onOpenDesigner && { label: 'Add fields', icon: 'plus', onPress: onOpenDesigner }}
    />
  );
}

export function NoRowsState({ onNewRow, onOpenDesigner }) {
  if (!onNewRow) {
    return (
      <EmptyState
        icon="table-large"
        title="No rows yet"
        message="Rows appear here as your team adds them."
      />
    );
  }
  return (
    <EmptyState
      icon="table-large-plus"
      title="No rows – add one or scan a document"
      action={{ label: 'Add a row', icon: 'plus', onPress: onNewRow }}
    >
      {onOpenDesigner && <Button label="Set up fields" variant="text" onPress={onOpenDesigner} />}
    </EmptyState>
  );
}

export function NoMatchesState({ search, hasFilters, onClear }) {
  const label = search ? `Clear search${hasFilters ? ' and filters' : ''}` : 'Clear filters';
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matching rows"
      message={
        search
          ? `Nothing matches “${search}”${hasFilters ? ' with these filters' : ''}.`
          : 'No row passes these filters.'
      }
      action={{ label, variant: 'secondary', onPress: onClear }}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  skeletonRow: {
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  skeletonCell: { flex: 1, paddingHorizontal: spacing.md },
  download: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
