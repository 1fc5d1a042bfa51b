import { Thumbnail } from '../../../components/attachments/AttachmentThumbnail.js';
import { createStyles } from '../../../theme/index.js';

/** The height that a cover adds to a card. */
export const coverSpace = 92;

/** `photo` is undefined while it loads. */
export function CardCover({ photo }) {
  const styles = useStyles();
  return <Thumbnail attachment={photo} style={styles.cover} />;
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { height: coverSpace - spacing.sm, marginBottom: spacing.xs },
}));
