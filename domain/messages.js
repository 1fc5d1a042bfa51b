import { createInvalidItemFailure } from './failures.js';
import { fieldTypes } from './fieldTypes/index.js';

export const reactionEmojis = Object.freeze(['👍', '❤️', '😂', '😮', '🙏', '✅']);

const mentionPattern = /<@([0-9a-f-]{36})>/;

/** A body holds the user's id, not the name, so a mention survives a rename. */
export function formatMentionToken(userId) {
  return `<@${userId}>`;
}

/** @returns {({ text: string } | { userId: string })[]} The text and mentions of `body`, in order. */
export function splitMessageBody(body) {
  return body
    .split(mentionPattern)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { userId: part }))
    .filter((part) => part.text !== '');
}

/** Returns `body` as plain text, with each mention as `@` and `getName(userId)`. */
export function formatMessageBody(body, getName) {
  return splitMessageBody(body)
    .map((part) => part.text ?? `@${getName(part.userId)}`)
    .join('');
}

/** @returns {import('./failures.js').Failure | null} */
export function validateMessage({ body, attachmentIds }) {
  const isEmpty = body.trim() === '' && attachmentIds.length === 0;
  const problem = isEmpty
    ? 'Write a message first'
    : fieldTypes.text.getConstraintProblem({}, body);
  return problem && createInvalidItemFailure(problem);
}

/** Returns a message's `reactions`, `{<emoji>: [userId]}`, after the user's reaction item. */
export function applyReactionItem(reactions, { type, data: { emoji } }, userId) {
  const { [emoji]: userIds = [], ...otherReactions } = reactions;
  if (type === 'reaction.add') {
    return userIds.includes(userId) ? reactions : { ...reactions, [emoji]: [...userIds, userId] };
  }
  const remainingIds = userIds.filter((id) => id !== userId);
  return remainingIds.length > 0 ? { ...reactions, [emoji]: remainingIds } : otherReactions;
}
