import { useAttachments } from '../../data/attachments/attachmentHooks.js';
import { useMedia } from './MediaContext.js';
import { useFileActions } from './useFileActions.js';

/**
 * Returns `openAttachment(attachment)`. A photo opens in the viewer, which pages through the photos
 * among `attachmentIds`; another file opens in the system's viewer.
 */
export function useOpenAttachment(attachmentIds) {
  const { openViewer } = useMedia();
  const { openFile } = useFileActions();
  const { data: attachments = [] } = useAttachments(attachmentIds);

  return function openAttachment(attachment) {
    if (!attachment.isPhoto) return openFile(attachment);
    const photoIds = attachments.filter(({ isPhoto }) => isPhoto).map(({ id }) => id);
    return openViewer(photoIds.includes(attachment.id) ? photoIds : [attachment.id], attachment.id);
  };
}
