import { getSelectedChoices, useValueFormatter } from '../../../components/values/formatValue.js';
import { useAttachments } from '../../../data/attachments/attachmentHooks.js';
import { getRowSyncState, selectCardFields } from './cardSummary.js';

// A card shows two lines at most, and laying out a 20,000-character note is slow.
const maximumTextLength = 160;

/** Returns the texts and marks of one card. */
export function useCardSummary({ row, fields, groupFieldId }) {
  const formatValue = useValueFormatter();
  const cardFields = selectCardFields(row, fields, groupFieldId);
  const attachmentIds = cardFields.fileFields.flatMap((field) => row.values[field.id] ?? []);
  const { data: attachments } = useAttachments(attachmentIds);
  const coverPhoto = attachments?.find(({ isPhoto }) => isPhoto);

  function formatField(field) {
    const text = field ? formatValue(field, row.values[field.id]) : '';
    return text.trim().slice(0, maximumTextLength).replace(/\s+/g, ' ');
  }

  return {
    title: formatField(cardFields.titleField) || 'Untitled',
    date: formatField(cardFields.dateField),
    details: cardFields.detailFields.map((field) => ({ field, text: formatField(field) })),
    choices: cardFields.listFields.flatMap((field) =>
      getSelectedChoices(field, row.values[field.id]),
    ),
    commentCount: row.commentCount,
    fileCount: attachmentIds.length,
    coverPhoto,
    // Most attachments are photos, so a card holds the cover's space while they load.
    hasCover: attachments ? Boolean(coverPhoto) : attachmentIds.length > 0,
    syncState: getRowSyncState(row),
  };
}
