import { View } from 'react-native';

import { useAttachments } from '../../data/attachments/attachmentHooks.js';
import { createStyles } from '../../theme/index.js';
import { Album } from './Album.js';
import { FileRow } from './FileRow.js';
import { UploadFailures } from './UploadFailures.js';

const maximumSingleWidth = 300;

/** A message's album and file rows. One photo, or files alone, take less than `width`. */
export function MessageAttachments({ attachmentIds, width = 280, onLongPress, style, fileStyle }) {
  const styles = useStyles();
  const { data: attachments = [] } = useAttachments(attachmentIds);
  if (attachmentIds.length === 0) return null;

  const photos = attachments.filter(({ isPhoto }) => isPhoto);
  const files = attachments.filter(({ isPhoto }) => !isPhoto);
  const shownWidth = photos.length > 1 ? width : Math.min(width, maximumSingleWidth);
  return (
    <View style={[styles.attachments, { width: shownWidth }, style]}>
      {photos.length > 0 && <Album photos={photos} onLongPress={onLongPress} />}
      <UploadFailures attachments={photos} />
      {files.map(({ id }) => (
        <FileRow key={id} attachmentId={id} onLongPress={onLongPress} style={fileStyle} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  attachments: { maxWidth: '100%', minHeight: sizes.touchTarget + spacing.sm, gap: spacing.xs },
}));
