import { applyTextChange, emptyMentionText } from './mentionText.js';

/**
 * @typedef {object} ComposerDraft
 * @property {import('./mentionText.js').MentionText} content
 * @property {object[]} files From `useFilePicker`.
 * @property {string | null} replyToId
 * @property {{ messageId: string, content: object } | null} edit An edit of a sent message. The
 *   rest of the draft is kept, and returns when the edit ends.
 */

/** @type {ComposerDraft} */
export const emptyDraft = { content: emptyMentionText, files: [], replyToId: null, edit: null };

export function getDraftId({ workspaceId, rowId }) {
  return rowId ? `comment:${rowId}` : `chat:${workspaceId}`;
}

export function isDraftEmpty({ content, files, replyToId, edit }) {
  return content.text === '' && files.length === 0 && !replyToId && !edit;
}

/** Returns the content that the input shows. */
export function getActiveContent(draft) {
  return (draft.edit ?? draft).content;
}

export function setActiveContent(draft, content) {
  return draft.edit ? { ...draft, edit: { ...draft.edit, content } } : { ...draft, content };
}

/** Returns what the user added to `draft` while `sentDraft` was being saved. */
export function removeSentDraft(draft, sentDraft) {
  const { text } = draft.content;
  const sentText = sentDraft.content.text;
  return {
    ...draft,
    content: text.startsWith(sentText)
      ? applyTextChange(draft.content, text.slice(sentText.length))
      : draft.content,
    files: draft.files.filter((file) => !sentDraft.files.includes(file)),
    replyToId: draft.replyToId === sentDraft.replyToId ? null : draft.replyToId,
  };
}
