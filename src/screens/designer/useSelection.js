import { useRef, useState } from 'react';

import { useFields } from '../../data/tables/tableHooks.js';
import { useLayout } from '../../theme/index.js';

export const newFieldId = 'new';

/** Returns the record with `id`. One that is deleted while shown stays, with `isDeleted`. */
function useShownRecord(records, id) {
  const [lastRecord, setLastRecord] = useState(null);
  const liveRecord = records?.find((record) => record.id === id);
  if (liveRecord && liveRecord !== lastRecord) setLastRecord(liveRecord);
  const isDeleted = Boolean(records) && !liveRecord && Boolean(id) && lastRecord?.id === id;
  return { record: isDeleted ? lastRecord : liveRecord, isDeleted };
}

/**
 * Holds the open table and field. The first table is open by default, and on a tablet its
 * first field. `open` asks the editor at `editorRef` about unsaved edits; `select` does not.
 */
export function useSelection({ workspaceId, tables, initialSelection }) {
  const { isCompact } = useLayout();
  const editorRef = useRef(null);
  const [selection, select] = useState(initialSelection);

  const shownTable = useShownRecord(tables, selection.tableId);
  const table = shownTable.record ?? tables?.[0];
  const fieldsQuery = useFields(workspaceId, table?.id);
  const shownField = useShownRecord(fieldsQuery.data, selection.fieldId);
  const isNewField = selection.fieldId === newFieldId;
  const hasDefaultField = !isCompact && !isNewField && !shownTable.isDeleted;
  const field = shownField.record ?? (hasDefaultField ? fieldsQuery.data?.[0] : null) ?? null;

  async function confirmLeave() {
    return (await editorRef.current?.confirmLeave()) ?? true;
  }

  async function open(nextSelection) {
    if (await confirmLeave()) select(nextSelection);
  }

  /** Keeps the open table and field open even when they stop being the defaults. */
  function pin() {
    select({ tableId: table.id, fieldId: isNewField ? newFieldId : field?.id });
  }

  return {
    table,
    fieldsQuery,
    field,
    isNewField,
    isTableDeleted: shownTable.isDeleted,
    isFieldDeleted: shownField.isDeleted,
    editorRef,
    confirmLeave,
    open,
    select,
    pin,
  };
}
