import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { useAttachment, useDownload } from '../../data/attachments/attachmentHooks.js';
import { createStyles } from '../../theme/index.js';
import { AppText, Icon } from '../ui/index.js';
import { FileBadge } from './FileBadge.js';

const minimumCaptionedSize = 64;
const badgeSize = 32;
const iconsByState = { awaited: 'cloud-clock-outline', missing: 'file-remove-outline' };

/** Returns the path of the smallest file on the device that shows the photo, or undefined. */
function getThumbnailPath({ paths, displayVariant }) {
  return paths.thumbnail ?? paths[displayVariant];
}

function PhotoContent({ attachment, isCaptioned }) {
  const { FileImage } = useAdapters();
  const path = getThumbnailPath(attachment);
  const download = useDownload(attachment, 'thumbnail', { isEnabled: !path });
  if (path) {
    return (
      <FileImage
        path={path}
        recyclingKey={attachment.id}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const icon = download.error ? 'cloud-off-outline' : 'image-outline';
  const caption = attachment.state === 'awaited' && 'Not uploaded yet';
  return (
    <Placeholder
      icon={iconsByState[attachment.state] ?? icon}
      caption={caption}
      isCaptioned={isCaptioned}
    />
  );
}

function Placeholder({ icon, caption, isCaptioned }) {
  return (
    <>
      <Icon name={icon} size={isCaptioned ? 'lg' : 'sm'} />
      {isCaptioned && caption && <Caption text={caption} lineCount={2} />}
    </>
  );
}

function Caption({ text, lineCount }) {
  return (
    <AppText
      variant="metadata"
      color="textSecondary"
      align="center"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

function Content({ attachment, size }) {
  const isCaptioned = !(size < minimumCaptionedSize);
  if (attachment.isPhoto) return <PhotoContent attachment={attachment} isCaptioned={isCaptioned} />;
  if (attachment.state === 'missing') {
    return <Placeholder icon={iconsByState.missing} caption="Removed" isCaptioned={isCaptioned} />;
  }
  if (!isCaptioned) return <FileBadge name={attachment.name} size={size} />;
  return (
    <>
      <FileBadge name={attachment.name} size={badgeSize} />
      <Caption text={attachment.name} lineCount={1} />
    </>
  );
}

/** Like `AttachmentThumbnail`, for an `attachment` that is loaded already. */
export function Thumbnail({ attachment, size, style }) {
  const styles = useStyles();
  const shapeStyle = size < minimumCaptionedSize ? styles.small : styles.large;
  return (
    <View aria-hidden style={[styles.frame, shapeStyle, { width: size, height: size }, style]}>
      {attachment && <Content attachment={attachment} size={size} />}
    </View>
  );
}

/** A photo, a file's badge or a placeholder. It is a square of `size`, or as large as `style` says. */
export function AttachmentThumbnail({ attachmentId, size, style }) {
  return <Thumbnail attachment={useAttachment(attachmentId)} size={size} style={style} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  small: { borderRadius: radii.pill },
  large: { gap: spacing.xs, paddingHorizontal: spacing.xs, borderRadius: radii.segment },
}));
