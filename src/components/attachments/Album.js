import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { getAlbumRows } from './albumLayout.js';
import { AttachmentTile } from './AttachmentTile.js';
import { useMedia } from './MediaContext.js';

/** A mosaic of `photos`, which are `AttachmentView`s, as wide as its parent. */
export function Album({ photos, onLongPress }) {
  const styles = useStyles();
  const { openViewer } = useMedia();
  const photoIds = photos.map((photo) => photo.id);

  return getAlbumRows(photos).map((row) => (
    <View key={row.photos[0].id} style={styles.row}>
      {row.photos.map(({ id }) => (
        <AttachmentTile
          key={id}
          attachmentId={id}
          onOpen={() => openViewer(photoIds, id)}
          onLongPress={onLongPress}
          style={{ flex: 1, aspectRatio: row.aspectRatio }}
        />
      ))}
    </View>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
}));
