import { getItemDependencyIds, getItemTarget } from '@fieldstone/domain';

import { isReadStateItem } from '../database/queues.js';

const holdsOnlyAttachments = ({ items }) => items.every(({ type }) => type === 'attachment.create');

/**
 * Collects failed items in order. An item that depends on a failed create joins that create's
 * group, so the user retries or discards them together. A failed read marker or notification read
 * is not the user's work, and joins no group.
 */
export function createFailureGroups(workspaceId) {
  const groups = [];
  const groupsByCreatedId = new Map();
  let nextIndex = 0;

  function addToGroup(group, item) {
    group.items.push(item);
    const { action, recordId } = getItemTarget(item, workspaceId);
    if (action === 'create') groupsByCreatedId.set(recordId, group);
  }

  /** Returns the group that `item` belongs to, after moving the item's failed attachments there. */
  function gatherDependencies(item) {
    const dependencyIds = getItemDependencyIds(item, workspaceId);
    const candidates = [...new Set(dependencyIds.map((id) => groupsByCreatedId.get(id)))]
      .filter(Boolean)
      .sort((first, second) => first.index - second.index);
    // A value of a failed row in a failed field waits for the create that the user made last.
    const group =
      candidates.filter((other) => !holdsOnlyAttachments(other)).at(-1) ?? candidates[0];

    for (const candidate of candidates.filter(holdsOnlyAttachments)) {
      if (candidate === group) continue;
      groups.splice(groups.indexOf(candidate), 1);
      candidate.items.forEach((attachmentItem) => addToGroup(group, attachmentItem));
    }
    return group;
  }

  return {
    /** @type {{ failure: object, items: object[] }[]} */
    groups,

    addFailedItem(item, failure) {
      if (isReadStateItem(item)) return;
      let group = gatherDependencies(item);
      if (!group) {
        group = { index: nextIndex++, failure, items: [] };
        groups.push(group);
      }
      addToGroup(group, item);
    },

    /** Adds an unsent item only if it depends on a failed create, and returns whether it did. */
    addDependentItem(item) {
      const group = !isReadStateItem(item) && gatherDependencies(item);
      if (group) addToGroup(group, item);
      return Boolean(group);
    },

    hasFailedCreate: () => groupsByCreatedId.size > 0,
  };
}
