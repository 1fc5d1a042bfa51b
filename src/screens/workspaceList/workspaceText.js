import { isSameDay } from 'date-fns';
import { formatCount } from '../../components/format/formatCount.js';
import { workspaceKindDetails } from '../../components/workspaces/workspaceKindDetails.js';

export function getFirstName(name) {
  return name.split(/[\s@]/)[0];
}

export function getGreeting(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Returns a line such as "5 workspaces · 2 active today". */
export function describeWorkspaceList(workspaces, now) {
  const activeCount = workspaces.filter(
    ({ lastActivity }) => lastActivity && isSameDay(lastActivity.at, now),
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

/** Returns a line such as "Priya edited North depot". */
export function describeActivity({ lastActivity, isDownloading, tableCount }, currentUserId) {
  if (isDownloading) return 'Downloading…';
  if (!lastActivity) return tableCount === 0 ? 'No tables yet' : 'No recent activity';
  const { userId, authorName, isCreation, rowTitle } = lastActivity;
  const author = userId === currentUserId ? 'You' : getFirstName(authorName ?? 'Someone');
  return `${author} ${isCreation ? 'added' : 'edited'} ${rowTitle ? `“${rowTitle}”` : 'a row'}`;
}
