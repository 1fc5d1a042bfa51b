import { formatMessageBody } from '@fieldstone/domain';
import { formatCount } from '../format/formatCount.js';

/** Returns one line that stands for a message in a quote, a search result or a menu. */
export function describeMessage({ body, attachmentIds, isDeleted }, getName) {
  if (isDeleted) return 'Message deleted';
  if (body === '') return formatCount(attachmentIds.length, 'attachment');
  return formatMessageBody(body, getName).replace(/\s+/g, ' ');
}

export function describeTyping(names) {
  if (names.length === 1) return `${names[0]} is typing`;
  return `${names.length === 2 ? names.join(' and ') : `${names.length} people`} are typing`;
}
