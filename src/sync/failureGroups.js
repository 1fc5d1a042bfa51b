import { getItemDependencyIds, getItemTarget } from '@fieldstone/domain';

/**
 * Collects failed items in order. An item that depends on a failed create joins that create's
 * group, so the user retries or discards them together.
 */
export function createFailureGroups(workspaceId) {
  const groups = [];
  const groupsByCreatedId = new Map();

  function findGroup(item) {
    const dependencyIds = getItemDependencyIds(item, workspaceId);
    const candidates = dependencyIds.map((id) => groupsByCreatedId.get(id)).filter(Boolean);
    // A value of a failed row in a failed field waits for the create that the user made last.
    return candidates.sort((first, second) => second.index - first.index)[0];
  }

  function addToGroup(group, item) {
    group.items.push(item);
    const { action, recordId } = getItemTarget(item, workspaceId);
    if (action === 'create') groupsByCreatedId.set(recordId, group);
  }

  return {
    /** @type {{ failure: object, items: object[] }[]} */
    groups,

    addFailedItem(item, failure) {
      let group = findGroup(item);
      if (!group) {
        group = { index: groups.length, failure, items: [] };
        groups.push(group);
      }
      addToGroup(group, item);
    },

    /** Adds an unsent item only if it depends on a failed create, and returns whether it did. */
    addDependentItem(item) {
      const group = findGroup(item);
      if (group) addToGroup(group, item);
      return Boolean(group);
    },

    hasFailedCreate: () => groupsByCreatedId.size > 0,
  };
}
