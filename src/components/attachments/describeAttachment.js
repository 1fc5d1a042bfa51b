import { accentColors } from '@fieldstone/domain';

import { formatFileSize } from '../../data/attachments/formatFileSize.js';

const [blue, teal, orange, rose, violet, slate] = accentColors;

const badgeRules = [
  { extensions: /^pdf$/, color: rose },
  { extensions: /^xls[xm]?$/, color: teal, label: 'XLS' },
  { extensions: /^(csv|tsv|ods)$/, color: teal },
  { extensions: /^docx?$/, color: blue, label: 'DOC' },
  { extensions: /^(odt|rtf|txt|md)$/, color: blue },
  { extensions: /^pptx?$/, color: orange, label: 'PPT' },
  { extensions: /^(mp4|mov|mp3|m4a|wav)$/, color: violet },
];

/** Returns the `{ label, color }` of a file's badge. The label is empty without a short extension. */
export function getFileBadge(name) {
  const extension = name.match(/.\.([a-z0-9]{1,4})$/i)?.[1].toLowerCase() ?? '';
  const rule = badgeRules.find(({ extensions }) => extensions.test(extension));
  return { label: rule?.label ?? extension.toUpperCase(), color: rule?.color ?? slate };
}

/** Returns user text for an attachment that is in transit or unavailable, and otherwise null. */
export function getTransferText({ state, bytes, failureReason }, progress = null) {
  if (state === 'failed') return failureReason;
  if (state === 'missing') return 'No longer available';
  if (progress !== null) {
    const verb = state === 'queued' ? 'Uploading' : 'Downloading';
    return `${verb} ${Math.round(progress * 100)}% of ${formatFileSize(bytes)}`;
  }
  if (state === 'registered' || state === 'queued') return 'Waiting to upload';
  return state === 'awaited' ? 'Not uploaded yet' : null;
}

/** Returns the second line of a file row, such as "471 kB · saved on this device". */
export function getFileSubtitle(attachment, progress) {
  const { state, bytes, paths } = attachment;
  const transferText = getTransferText(attachment, progress);
  if (state === 'failed' || state === 'missing' || progress !== null) return transferText;
  const isSaved = state === 'available' && paths.original;
  const note = transferText?.toLowerCase() ?? (isSaved && 'saved on this device');
  return [formatFileSize(bytes), note].filter(Boolean).join(' · ');
}
