import { ScrollView } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { AttachmentTile } from './AttachmentTile.js';
import { useOpenAttachment } from './useOpenAttachment.js';

const tileSize = 76;

/** A line of picked `files` that are not sent yet. `onRemove` receives one of them. */
export function PendingFiles({ files, onRemove, isOpenable = true, style }) {
  const styles = useStyles();
  const openAttachment = useOpenAttachment(files.map((file) => file.id));
  if (files.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.list, style]}
      contentContainerStyle={styles.content}
    >
      {files.map((file) => (
        <AttachmentTile
          key={file.id}
          attachmentId={file.id}
          onOpen={isOpenable ? openAttachment : undefined}
          onRemove={() => onRemove(file)}
          style={styles.tile}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, padding: spacing.sm },
  tile: { width: tileSize, height: tileSize },
}));
