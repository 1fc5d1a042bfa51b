import { formatMentionToken, splitMessageBody } from '@fieldstone/domain';

/**
 * @typedef {object} MentionText What the composer edits: plain text in which a mention reads "@Name".
 * @property {string} text
 * @property {{ userId: string, start: number, end: number }[]} mentions Ranges of `text`, in order.
 */

/** @type {MentionText} */
export const emptyMentionText = { text: '', mentions: [] };

// The characters that may precede the "@" of a mention. An e-mail address has none of them.
const wordBoundaryPattern = /[\s([{"“‘,;:]/;
const maximumQueryLength = 60;

function countCommonPrefix(first, second) {
  const maximumLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maximumLength && first[length] === second[length]) length += 1;
  return length;
}

function countCommonSuffix(first, second) {
  const maximumLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maximumLength && first.at(-1 - length) === second.at(-1 - length)) length += 1;
  return length;
}

function shiftMention(mention, offset) {
  return { ...mention, start: mention.start + offset, end: mention.end + offset };
}

/** Returns the content with `text`. A mention that the edit touched becomes plain text. */
export function applyTextChange(content, text) {
  const prefixEnd = countCommonPrefix(content.text, text);
  const suffixStart = content.text.length - countCommonSuffix(content.text, text);
  const offset = text.length - content.text.length;
  const mentions = content.mentions.filter(({ end }) => end <= prefixEnd);
  const keptEnd = mentions.at(-1)?.end ?? 0;

  for (const mention of content.mentions.slice(mentions.length)) {
    const isIntact = mention.start >= suffixStart && mention.start + offset >= keptEnd;
    if (isIntact) mentions.push(shiftMention(mention, offset));
  }
  return { text, mentions };
}

/** Returns the index in `text` at which the edit of `previousText` ends. */
export function getCursorAfterChange(previousText, text) {
  const prefixEnd = countCommonPrefix(previousText, text);
  return text.length - countCommonSuffix(previousText.slice(prefixEnd), text.slice(prefixEnd));
}

/** Returns `{ start, end, search }` of the unfinished mention that ends at `cursor`, or null. */
export function findMentionQuery({ text, mentions }, cursor) {
  const end = Math.min(cursor, text.length);
  const start = text.lastIndexOf('@', end - 1);
  if (start === -1 || start >= end || end - start > maximumQueryLength) return null;
  if (start > 0 && !wordBoundaryPattern.test(text[start - 1])) return null;
  if (mentions.some((mention) => mention.start <= start && start < mention.end)) return null;

  const search = text.slice(start + 1, end);
  return /^\s|\n/.test(search) ? null : { start, end, search };
}

/** Replaces `query` with a mention and a space. Returns `{ content, cursor }`. */
export function insertMention({ text, mentions }, query, { userId, name }) {
  const label = `@${name}`;
  const head = `${text.slice(0, query.start)}${label} `;
  const newText = head + text.slice(query.end).replace(/^ /, '');
  const offset = newText.length - text.length;
  return {
    cursor: head.length,
    content: {
      text: newText,
      mentions: [
        ...mentions.filter(({ end }) => end <= query.start),
        { userId, start: query.start, end: query.start + label.length },
        ...mentions
          .filter(({ start }) => start >= query.end)
          .map((mention) => shiftMention(mention, offset)),
      ],
    },
  };
}

/** Returns the `{ body, mentions }` of a message, with a token for each mention. */
export function convertToMessage({ text, mentions }) {
  let body = '';
  let index = 0;
  for (const { userId, start, end } of mentions) {
    body += text.slice(index, start) + formatMentionToken(userId);
    index = end;
  }
  return {
    body: (body + text.slice(index)).trim(),
    mentions: [...new Set(mentions.map(({ userId }) => userId))],
  };
}

/** @returns {MentionText} A message's `body` with each token replaced by the current name. */
export function convertFromBody(body, getName) {
  let text = '';
  const mentions = [];
  for (const part of splitMessageBody(body)) {
    const start = text.length;
    text += part.text ?? `@${getName(part.userId)}`;
    if (part.userId) mentions.push({ userId: part.userId, start, end: text.length });
  }
  return { text, mentions };
}
