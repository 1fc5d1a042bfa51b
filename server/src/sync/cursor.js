import { ApiError } from '../errors.js';

const formatScope = ({ syncEpoch, workspace }) =>
  `${syncEpoch}.${workspace.membershipId}.${workspace.role}.`;

export function formatCursor({ syncEpoch, workspace, changeSequence }) {
  return `${formatScope({ syncEpoch, workspace })}${changeSequence}`;
}

/** Returns the cursor's change sequence, or throws cursor_expired when it cannot be continued. */
export function parseCursor(cursor, { syncEpoch, workspace }) {
  return parseScopedCursor(cursor, { scope: formatScope({ syncEpoch, workspace }), workspace });
}

/** Like `parseCursor`, for a cursor that is `scope` followed by a change sequence. */
export function parseScopedCursor(cursor, { scope, workspace }) {
  const digits = cursor.startsWith(scope) ? cursor.slice(scope.length) : '';
  // A sequence ahead of the workspace's means that the database was restored.
  if (/^\d+$/.test(digits) && Number(digits) <= workspace.changeSequence) return Number(digits);
  throw new ApiError('cursor_expired');
}
