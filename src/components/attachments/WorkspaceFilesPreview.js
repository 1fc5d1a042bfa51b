import { router } from 'expo-router';
import { View } from 'react-native';

import { useWorkspaceAttachments } from '../../data/attachments/attachmentHooks.js';
import { createStyles } from '../../theme/index.js';
import { AppText, Button } from '../ui/index.js';
import { useMedia } from './MediaContext.js';
import { PhotoRow } from './PhotoRow.js';
import { WorkspaceFileRow } from './WorkspaceFileRow.js';

const columnCount = 3;
const photoCount = 2 * columnCount;
const fileCount = 3;

/** @param {'photos' | 'files'} [kind] */
export function openWorkspaceFiles(workspaceId, kind = 'photos') {
  router.push(`/workspaces/${workspaceId}/files?kind=${kind}`);
}

function Section({ title, kind, workspaceId, totalCount, emptyText, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="itemTitle" role="heading" style={styles.title}>
          {totalCount > 0 ? `${title} · ${totalCount.toLocaleString()}` : title}
        </AppText>
        {totalCount > 0 && (
          <Button
            variant="text"
            label="All"
            accessibilityLabel={`All ${kind}`}
            onPress={() => openWorkspaceFiles(workspaceId, kind)}
            style={styles.link}
          />
        )}
      </View>
      {totalCount === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {emptyText}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** The workspace's newest photos and files, with links to all of them. */
export function WorkspaceFilesPreview({ workspaceId }) {
  const { openViewer } = useMedia();
  const photos = useWorkspaceAttachments({ workspaceId, kind: 'photos', limit: photoCount }).data;
  const files = useWorkspaceAttachments({ workspaceId, kind: 'files', limit: fileCount }).data;
  const photoIds = photos?.entries.map(({ id }) => id) ?? [];
  const photoRows = [photoIds.slice(0, columnCount), photoIds.slice(columnCount)];

  return (
    <>
      <Section
        title="Photos"
        kind="photos"
        workspaceId={workspaceId}
        totalCount={photos?.totalCount}
        emptyText="Photos from messages and rows appear here."
      >
        {photoRows
          .filter((ids) => ids.length > 0)
          .map((ids, index) => (
            <PhotoRow
              key={index}
              attachmentIds={ids}
              columnCount={columnCount}
              onOpen={({ id }) => openViewer(photoIds, id)}
            />
          ))}
      </Section>
      <Section
        title="Files"
        kind="files"
        workspaceId={workspaceId}
        totalCount={files?.totalCount}
        emptyText="Documents from messages and rows appear here."
      >
        {files?.entries.map(({ id }) => (
          <WorkspaceFileRow key={id} workspaceId={workspaceId} attachmentId={id} />
        ))}
      </Section>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  section: { gap: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  link: { marginRight: -spacing.md },
}));
