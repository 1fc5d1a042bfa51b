import { fieldTypes } from '@fieldstone/domain';
import { formatCount } from '../format/formatCount.js';
import { workspaceKindDetails } from '../workspaces/workspaceKindDetails.js';

// Each function takes a FailedChange and returns user text.

const actionTitles = {
  create: (noun) => `New ${noun}`,
  update: (noun) => `Change to ${noun}`,
  delete: (noun) => `Deleting ${noun}`,
  restore: (noun) => `Restoring ${noun}`,
};

const messageTitles = {
  'message.create': (noun) => `Your ${noun}`,
  'message.update': (noun) => `Edit to your ${noun}`,
  'message.delete': (noun) => `Deleting your ${noun}`,
  'reaction.add': (noun, emoji) => `Your ${emoji} on a ${noun}`,
  'reaction.remove': (noun, emoji) => `Removing your ${emoji} from a ${noun}`,
};

function getMessageTitle({ itemType, itemData, recordName, messages }) {
  const title = messageTitles[itemType](messages[0].rowId ? 'comment' : 'message', itemData?.emoji);
  return recordName ? `${recordName} · ${title}` : title;
}

/** Returns `{ label, text }` for each message or comment that the change holds or concerns. */
export function listMessageTexts({ messages }) {
  return messages
    .map(({ rowId, text, attachmentCount }) => ({
      label: rowId ? 'Comment' : 'Message',
      text: [text, attachmentCount > 0 && formatCount(attachmentCount, 'attachment')]
        .filter(Boolean)
        .join('\n'),
    }))
    .filter(({ text }) => text !== '');
}

/** Names the change, such as "North depot · Notes" or "New table “Visits”". */
export function getChangeTitle(change) {
  const { itemType, recordType, recordName, values } = change;
  if (recordType === 'message') return getMessageTitle(change);
  if (itemType.startsWith('value.')) {
    return [recordName, values[0].field?.name].filter(Boolean).join(' · ') || 'Value';
  }
  const title = actionTitles[itemType.split('.')[1]](recordType);
  return recordName ? `${title} “${recordName}”` : title;
}

/** Returns the path to the record, such as "Site visits › Visits", or '' when it has none. */
export function getChangeLocation({ recordType, workspaceName, tableName, messages }) {
  if (recordType === 'workspace') return '';
  const isChatMessage = recordType === 'message' && !messages[0].rowId;
  return [workspaceName, isChatMessage ? 'Chat' : tableName].filter(Boolean).join(' › ');
}

/** Returns the reason, with the name of the other author for a value that lost a conflict. */
export function getChangeReason({ code, reason, fieldId, values }) {
  const authorName = code === 'conflict' && fieldId && values[0].current?.authorName;
  return authorName ? `${authorName} changed this after you` : reason;
}

/** Lists what a failed table or workspace holds, or returns '' when the change is one record. */
export function getChangeContents({ itemType, recordType, contents }) {
  if (recordType === 'row' || !itemType.endsWith('.create')) return '';
  const counts = [
    [recordType === 'workspace' && contents.tableCount, 'table'],
    [recordType !== 'field' && contents.fieldCount, 'field'],
    [contents.rowCount, 'row'],
    [contents.valueCount, 'value'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(', ');
}

function describeOptions({ choices, min, max, unit }) {
  if (choices) return { label: 'Choices', text: choices.map(({ label }) => label).join(', ') };
  const settings = [min != null && `from ${min}`, max != null && `up to ${max}`, unit];
  const text = settings.filter(Boolean).join(' ');
  return text && { label: 'Values', text };
}

/** Returns `{ label, text }` for each property that a change to the structure sets. */
export function listChangedProperties({ itemType, recordType, itemData }, getColorName) {
  if (recordType === 'row' || !itemData) return [];
  const { name, kind, color, type, required, options, position, groupFieldId } = itemData;
  const isUpdate = itemType.endsWith('.update');
  return [
    isUpdate && name && { label: 'Name', text: name },
    kind && { label: 'Kind', text: workspaceKindDetails[kind]?.label },
    isUpdate && color && { label: 'Colour', text: getColorName(color) },
    type && { label: 'Type', text: fieldTypes[type]?.label },
    isUpdate && required !== undefined && { label: 'Required', text: required ? 'Yes' : 'No' },
    options && describeOptions(options),
    isUpdate && position !== undefined && { label: 'Order', text: 'Moved' },
    isUpdate && groupFieldId !== undefined && { label: 'Card columns', text: 'Changed' },
  ].filter((property) => property?.text);
}

/** Explains why Retry cannot send the change, or returns null when it can. */
export function getRetryProblem({ itemType, isWorkspaceAvailable, restoreItems, canRestore }) {
  if (!isWorkspaceAvailable && itemType !== 'workspace.create') {
    return 'The workspace isn’t on this device. You can retry if an owner invites you again.';
  }
  if (canRestore) return null;
  return `Your role can’t restore the ${getDeletedNoun({ restoreItems })}. You can retry once an owner has restored it.`;
}

/** Names the outermost deleted record that Retry has to restore: "table", "field" or "row". */
export function getDeletedNoun({ restoreItems }) {
  return restoreItems[0].type.split('.')[0];
}
