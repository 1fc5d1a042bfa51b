import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { AttachmentTile } from './AttachmentTile.js';

/** One line of a photo grid. Fewer than `columnCount` photos leave their columns empty. */
export function PhotoRow({ attachmentIds, columnCount, onOpen, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: columnCount }, (_, index) =>
        index < attachmentIds.length ? (
          <AttachmentTile
            key={index}
            attachmentId={attachmentIds[index]}
            onOpen={onOpen}
            style={styles.tile}
          />
        ) : (
          <View key={index} style={styles.tile} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1, aspectRatio: 1 },
}));
