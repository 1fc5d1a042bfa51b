import { router } from 'expo-router';

/** Opens the Table designer, with the editor of `fieldId` when given. */
export function openDesigner({ workspaceId, tableId, fieldId }) {
  router.push({
    pathname: '/workspaces/[workspaceId]/designer',
    params: { workspaceId, tableId, ...(fieldId && { fieldId }) },
  });
}

/** Opens Row detail as a screen of its own. `rowId` is `new` for a new row. */
export function openRowScreen({ workspaceId, tableId, rowId, initialValues }) {
  router.push({
    pathname: '/workspaces/[workspaceId]/rows/[rowId]',
    params: {
      workspaceId,
      tableId,
      rowId,
      ...(initialValues && { initialValues: JSON.stringify(initialValues) }),
    },
  });
}
