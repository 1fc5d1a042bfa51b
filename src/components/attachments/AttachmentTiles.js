import { View } from 'react-native';

import { useAttachments } from '../../data/attachments/attachmentHooks.js';
import { createStyles } from '../../theme/index.js';
import { AttachmentTile } from './AttachmentTile.js';
import { UploadFailures } from './UploadFailures.js';
import { useOpenAttachment } from './useOpenAttachment.js';

export const tileSize = Object.freeze({ width: 78, height: 76 });

/** The files of one value as wrapping tiles, followed by `children`. */
export function AttachmentTiles({ attachmentIds, onRemove, children }) {
  const styles = useStyles();
  const { data: attachments = [] } = useAttachments(attachmentIds);
  const openAttachment = useOpenAttachment(attachmentIds);
  return (
    <>
      <View style={styles.tiles}>
        {attachmentIds.map((id) => (
          <AttachmentTile
            key={id}
            attachmentId={id}
            onOpen={openAttachment}
            onRemove={onRemove}
            style={tileSize}
          />
        ))}
        {children}
      </View>
      <UploadFailures attachments={attachments} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
