import { Thumbnail } from '../../../components/attachments/AttachmentThumbnail.js';
import { useAttachments } from '../../../data/attachments/attachmentHooks.js';
import { createStyles } from '../../../theme/index.js';

const coverHeight = 88;

/** The first photo among `attachmentIds`. Its space is held while they load, as most are photos. */
export function CardCover({ attachmentIds }) {
  const styles = useStyles();
  const { data: attachments } = useAttachments(attachmentIds);
  const photo = attachments?.find(({ isPhoto }) => isPhoto);
  if (attachments && !photo) return null;
  return <Thumbnail attachment={photo} style={styles.cover} />;
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { height: coverHeight, marginBottom: spacing.xs },
}));
