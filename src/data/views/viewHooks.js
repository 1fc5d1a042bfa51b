import { listApplicableConditions, listApplicableSorts } from '@fieldstone/domain';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { tableOpened, viewChanged } from '../../store/viewsSlice.js';
import { useFields } from '../tables/tableHooks.js';

const defaultView = {
  layout: 'grid',
  conditions: [],
  sorts: [],
  groupFieldId: null,
  columnWidths: {},
  hiddenFieldIds: [],
};

/**
 * Returns `[view, updateView(changes)]` for the view that this device remembers of a table.
 * Conditions and sorts that do not fit the fields are left out but stay stored, so they return
 * when the deletion of a field is undone.
 */
export function useTableView(workspaceId, tableId) {
  const dispatch = useDispatch();
  const storedView = useSelector((state) => state.views.viewsByTableId[tableId]);
  const { data: fields } = useFields(workspaceId, tableId);
  const storedConditions = storedView?.conditions ?? defaultView.conditions;
  const storedSorts = storedView?.sorts ?? defaultView.sorts;

  const conditions = useMemo(
    () => (fields ? listApplicableConditions(storedConditions, fields) : storedConditions),
    [storedConditions, fields],
  );
  const sorts = useMemo(
    () => (fields ? listApplicableSorts(storedSorts, fields) : storedSorts),
    [storedSorts, fields],
  );
  const view = useMemo(
    () => ({ ...defaultView, ...storedView, conditions, sorts }),
    [storedView, conditions, sorts],
  );
  const updateView = useCallback(
    (changes) => void dispatch(viewChanged({ tableId, changes })),
    [dispatch, tableId],
  );
  return [view, updateView];
}

/** Returns `[tableId, setTableId]` for the table last opened in a workspace, or null. */
export function useLastTableId(workspaceId) {
  const dispatch = useDispatch();
  const lastTableId = useSelector((state) => state.views.lastTableIdsByWorkspaceId[workspaceId]);
  const setLastTableId = useCallback(
    (tableId) => void dispatch(tableOpened({ workspaceId, tableId })),
    [dispatch, workspaceId],
  );
  return [lastTableId ?? null, setLastTableId];
}
