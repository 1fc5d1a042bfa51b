import { isAfter, isSameDay } from 'date-fns';
import { formatCount } from '../../components/format/formatCount.js';
import { workspaceKindDetails } from '../../components/workspaces/workspaceKindDetails.js';

const maximumPreviewLength = 120;

export function getFirstName(name) {
  return name.split(/[\s@]/)[0];
}

export function getGreeting(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Returns a line such as "2 mentions · 5 unread", or '' when everything is read. */
export function describeUnread({ mentionCount, unreadCount }) {
  return [
    mentionCount > 0 && formatCount(mentionCount, 'mention'),
    unreadCount > 0 && `${unreadCount.toLocaleString()} unread`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns a line such as "5 workspaces · 2 active today". */
export function describeWorkspaceList(workspaces, now) {
  const activeCount = workspaces.filter(({ lastActivity, lastMessage }) =>
    [lastActivity?.at, lastMessage?.sentAt].some((time) => time && isSameDay(time, now)),
  ).length;
  const countText = formatCount(workspaces.length, 'workspace');
  return activeCount > 0 ? `${countText} · ${activeCount} active today` : countText;
}

/** Returns a line such as "Client · 3 tables · 2 guests". */
export function describeWorkspace({ kind, tableCount, members }) {
  const guestCount = members.filter((member) => member.isGuest).length;
  return [
    (workspaceKindDetails[kind] ?? workspaceKindDetails.other).label,
    tableCount > 0 && formatCount(tableCount, 'table'),
    guestCount > 0 && formatCount(guestCount, 'guest'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function getAuthorName({ isOwn, authorName }) {
  return isOwn ? 'You' : getFirstName(authorName ?? 'Someone');
}

function describeLastMessage(message) {
  const { text, attachmentCount } = message;
  const author = getAuthorName(message);
  if (text) return `${author}: ${text.slice(0, maximumPreviewLength).replace(/\s+/g, ' ')}`;
  return `${author} sent ${attachmentCount === 1 ? 'a file' : `${attachmentCount} files`}`;
}

function describeRowChange(activity, currentUserId) {
  const { userId, authorName, integrationName, isCreation, rowTitle } = activity;
  const author = integrationName ?? getAuthorName({ isOwn: userId === currentUserId, authorName });
  return `${author} ${isCreation ? 'added' : 'edited'} ${rowTitle ? `“${rowTitle}”` : 'a row'}`;
}

/**
 * Returns `{ text, at }` for the later of a workspace's last message and last row change, such as
 * "Priya: Photos from the roof". While messages are unread, it is the message.
 */
export function describeActivity(workspace, currentUserId) {
  const { lastActivity, lastMessage, unreadCount, isDownloading, tableCount } = workspace;
  if (isDownloading) return { text: 'Downloading…' };
  const isRowChangeLater =
    lastActivity && lastMessage && isAfter(lastActivity.at, lastMessage.sentAt);
  if (lastMessage && (unreadCount > 0 || !isRowChangeLater)) {
    return { text: describeLastMessage(lastMessage), at: lastMessage.sentAt };
  }
  if (!lastActivity) return { text: tableCount === 0 ? 'No tables yet' : 'No recent activity' };
  return { text: describeRowChange(lastActivity, currentUserId), at: lastActivity.at };
}
