import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useLayout } from '../../theme/index.js';
import { newRowId } from '../row/rowEdits.js';
import { openRowScreen } from './tableRoutes.js';

function setRouteParameters(parameters) {
  router.setParams({ rowId: undefined, commentId: undefined, ...parameters });
}

/**
 * Navigates between tables and rows. On a tablet the open row is the route's `rowId` parameter,
 * and its form, which takes `ref`, is asked about unsaved edits first.
 */
export function useRowDetail({ workspaceId, tableId, rowId }) {
  const { isCompact } = useLayout();
  const ref = useRef(null);
  const [initialValues, setInitialValues] = useState(undefined);

  /** Resolves to false when the user chose to stay in the open form. */
  async function navigate(parameters, newInitialValues) {
    if (ref.current && !(await ref.current.confirmLeave())) return false;
    setInitialValues(newInitialValues);
    setRouteParameters({ tableId, ...parameters });
    return true;
  }

  function openRow(id, values) {
    if (isCompact) openRowScreen({ workspaceId, tableId, rowId: id, initialValues: values });
    else if (id !== rowId || values) navigate({ rowId: id }, values);
  }

  return {
    ref,
    rowId,
    initialValues,
    openRow: (id) => openRow(id),
    openNewRow: (values) => openRow(newRowId, values),
    openTable: (newTableId) => navigate({ tableId: newTableId }),
    requestClose: () => navigate({}),
    onClose: () => setRouteParameters(),
    onCreated: (createdRowId) => setRouteParameters({ rowId: createdRowId }),
  };
}
