import { formatMessageBody } from '@fieldstone/domain';

import { getMemberName } from '../members/memberQueries.js';

/** Returns the name of the user `userId` among `members`, or null. */
export function findMemberName(members, userId) {
  const member = members.find((candidate) => candidate.userId === userId);
  return member ? getMemberName(member) : null;
}

/** Returns `body` as plain text, with each mention as `@Name`. */
export function formatMessageText(body, members) {
  return formatMessageBody(body, (userId) => findMemberName(members, userId) ?? 'Unknown member');
}
