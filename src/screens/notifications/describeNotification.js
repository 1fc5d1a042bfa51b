import { formatCount } from '../../components/format/formatCount.js';

const maximumPreviewLength = 240;

const unavailableTargets = {
  messageDeleted: (noun) => `This ${noun} was deleted`,
  rowDeleted: () => 'This row was deleted',
  missing: (noun) => `This ${noun} hasn’t reached this device yet`,
};

function describeContent({ text, attachmentCount }) {
  if (!text) return formatCount(attachmentCount, 'attachment');
  return text.slice(0, maximumPreviewLength).replace(/\s+/g, ' ');
}

/**
 * Returns the user's text for a notification. `actor`, `action` and `subject` form one sentence.
 * `problem` says why its target cannot be opened, and then replaces `preview`.
 */
export function describeNotification(notification) {
  const { kind, actorName, workspace, rowId, rowTitle, targetState } = notification;
  const actor = actorName ?? 'Someone';
  if (kind === 'invite') {
    return { actor, action: 'added you to', subject: workspace.name, icon: 'account-plus' };
  }

  const problem = unavailableTargets[targetState]?.(rowId ? 'comment' : 'message');
  const target = rowId
    ? { action: 'mentioned you on', subject: rowTitle ?? 'a row', location: workspace.name }
    : { action: 'mentioned you in', subject: workspace.name };
  return {
    actor,
    ...target,
    icon: rowId ? 'comment-text' : 'at',
    problem,
    preview: problem ? undefined : describeContent(notification),
  };
}
