import { formatFileSize } from '../../data/attachments/formatFileSize.js';
import { FileRow } from './FileRow.js';
import { useAttachmentOrigin } from './useAttachmentOrigin.js';

/** A `FileRow` outside its message, which therefore says who added the file and when. */
export function WorkspaceFileRow({ workspaceId, ...rowProps }) {
  const describeOrigin = useAttachmentOrigin(workspaceId);
  const describe = (attachment) =>
    [describeOrigin(attachment), formatFileSize(attachment.bytes)].filter(Boolean).join(' · ');
  return <FileRow {...rowProps} describe={describe} />;
}
