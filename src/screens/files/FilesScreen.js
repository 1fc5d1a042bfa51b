import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { navigateBack } from '../../components/shell/navigation.js';
import { Screen } from '../../components/shell/Screen.js';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { WorkspaceGuard } from '../../components/shell/WorkspaceGuard.js';
import {
  Card,
  EmptyState,
  ErrorState,
  SearchField,
  SegmentedControl,
  SkeletonList,
} from '../../components/ui/index.js';
import { useWorkspaceAttachments } from '../../data/attachments/attachmentHooks.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { FileList } from './FileList.js';
import { PhotoGrid } from './PhotoGrid.js';

const pageSize = 300;

const kinds = {
  photos: { label: 'Photos', icon: 'image-multiple-outline', List: PhotoGrid },
  files: { label: 'Files', icon: 'file-document-multiple-outline', List: FileList },
};

function AttachmentList({ workspaceId, kind, search, onClearSearch }) {
  const styles = useStyles();
  const [limit, setLimit] = useState(pageSize);
  const { data, error, refetch } = useWorkspaceAttachments({ workspaceId, kind, search, limit });
  const { icon, List } = kinds[kind];

  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (!data) return <SkeletonList accessibilityLabel={`Loading ${kind}`} />;
  if (data.totalCount === 0 && search.trim() !== '') {
    return (
      <EmptyState
        icon="magnify"
        title={`No ${kind} match`}
        message="Search looks at names."
        action={{ label: 'Clear search', variant: 'secondary', onPress: onClearSearch }}
      />
    );
  }
  if (data.totalCount === 0) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${kind} yet`}
        message={`The ${kind} that members attach to messages and rows appear here.`}
      />
    );
  }
  return (
    <List
      workspaceId={workspaceId}
      entries={data.entries}
      onEndReached={() => limit < data.totalCount && setLimit(data.entries.length + pageSize)}
      contentContainerStyle={styles.listContent}
    />
  );
}

function FilesBrowser({ workspaceId, kind }) {
  const styles = useStyles();
  const { isCompact, gap } = useLayout();
  const bottomInset = useBottomInset();
  const [search, setSearch] = useState('');

  return (
    <>
      <View style={[!isCompact && styles.toolbar, { gap }]}>
        <SegmentedControl
          accessibilityLabel="Kind"
          options={Object.entries(kinds).map(([value, { label, icon }]) => ({
            value,
            label,
            icon,
          }))}
          value={kind}
          onChange={(nextKind) => router.setParams({ kind: nextKind })}
        />
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={`Search ${kind}`}
          style={!isCompact && styles.fill}
        />
      </View>
      <Card padding="none" style={[styles.card, { marginBottom: bottomInset }]}>
        <AttachmentList
          key={kind}
          {...{ workspaceId, kind, search }}
          onClearSearch={() => setSearch('')}
        />
      </Card>
    </>
  );
}

export function FilesScreen() {
  const { workspaceId, kind } = useLocalSearchParams();
  return (
    <WorkspaceGuard workspaceId={workspaceId}>
      {(workspace) => (
        <Screen
          title="Photos and files"
          subtitle={workspace.name}
          onBack={() => navigateBack(`/workspaces/${workspaceId}`)}
        >
          <FilesBrowser workspaceId={workspaceId} kind={kind === 'files' ? kind : 'photos'} />
        </Screen>
      )}
    </WorkspaceGuard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1, overflow: 'hidden' },
  listContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
