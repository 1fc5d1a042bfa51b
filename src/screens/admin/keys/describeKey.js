import { formatCount } from '../../../components/format/formatCount.js';
import { formatElapsedTime } from '../../../components/format/formatRecentTime.js';

export function describeAccess({ isReadOnly }) {
  return isReadOnly ? 'Read-only' : 'Read-write';
}

export function describeScope({ workspaces }) {
  if (workspaces === null) return 'All workspaces';
  return workspaces.length === 1 ? workspaces[0].name : formatCount(workspaces.length, 'workspace');
}

export function formatLastUse({ lastUsedAt }, timeContext) {
  return lastUsedAt ? formatElapsedTime(lastUsedAt, timeContext) : 'Never';
}
