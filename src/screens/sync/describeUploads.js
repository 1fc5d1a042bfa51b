import { formatFileSize } from '../../data/attachments/formatFileSize.js';

/** Returns the words that follow the number of `uploads`, such as "photos · 3.4 MB". */
export function describeUploads(uploads) {
  const noun = uploads.every((upload) => upload.isPhoto) ? 'photo' : 'file';
  const bytes = uploads.reduce((sum, upload) => sum + upload.bytes, 0);
  return `${noun}${uploads.length === 1 ? '' : 's'} · ${formatFileSize(bytes)}`;
}
