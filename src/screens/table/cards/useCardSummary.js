import { getSelectedChoices, useValueFormatter } from '../../../components/values/formatValue.js';
import { getRowSyncState, selectCardFields } from './cardSummary.js';

// A card shows two lines at most, and laying out a 20,000-character note is slow.
const maximumTextLength = 160;

/** Returns the texts and marks of one card. */
export function useCardSummary({ row, fields, groupFieldId }) {
  const formatValue = useValueFormatter();
  const cardFields = selectCardFields(row, fields, groupFieldId);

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
    attachmentIds: cardFields.fileFields.flatMap((field) => row.values[field.id] ?? []),
    syncState: getRowSyncState(row),
  };
}
