import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { useToast } from '../../components/ui/index.js';
import { saveDraft } from '../../data/drafts/drafts.js';
import { createRow, saveRowForm } from '../../data/rows/rowCommands.js';
import { useOperation } from '../../data/runtime/useCommand.js';
import { useSession } from '../../data/runtime/RuntimeContext.js';
import { getFilledValues, getRowDraftId, listInvalidFields } from './rowEdits.js';

/**
 * Returns `saveRow()`, which resolves to the row's id, or to null when nothing was saved.
 * `onInvalid(field)` receives the first field that blocks a save. `waitForSave()` resolves when no
 * save is running.
 */
export function useRowSave(source, form, onInvalid) {
  const { workspaceId, table, fields, row, isNew, draftId } = source;
  const session = useSession();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const [isBlocked, setIsBlocked] = useState(false);
  // A second press can arrive before the button renders as busy, and would create a second row.
  const runningSaveRef = useRef(null);

  async function writeNewRow(snapshot) {
    const values = getFilledValues(fields, { ...form.rowValues, ...snapshot.changedValues });
    const rowId = await createRow(session, { workspaceId, tableId: table.id, values, draftId });
    const remainingDraft = form.completeSave(snapshot);
    if (remainingDraft) {
      const rowDraftId = getRowDraftId(table.id, rowId);
      await saveDraft(session, { workspaceId, draftId: rowDraftId, data: remainingDraft });
      form.discardDraft();
    }
    return rowId;
  }

  async function writeChangedValues(snapshot) {
    const { changedValues: values, rowValues: baseValues } = snapshot;
    await saveRowForm(session, {
      workspaceId,
      rowId: row.id,
      values,
      baseValues,
      draftId,
      restoreDeleted: row.isDeleted,
    });
    // Removing the edits before the row is read again would show its old values for a moment.
    await source.reloadRow();
    form.completeSave(snapshot);
    return row.id;
  }

  const write = useOperation(isNew ? writeNewRow : writeChangedValues);

  async function validateAndWrite() {
    Keyboard.dismiss();
    const snapshot = form.getSnapshot();
    const [invalidField] = listInvalidFields(fields, snapshot.activeEdits, form.rowValues);
    setIsBlocked(Boolean(invalidField));
    if (invalidField) {
      haptics.playError();
      onInvalid(invalidField);
      return null;
    }

    const { isOk, result: rowId } = await write.run(snapshot);
    if (!isOk) {
      haptics.playError();
      return null;
    }
    showToast(isNew ? 'Row added' : 'Changes saved');
    return rowId;
  }

  function saveRow() {
    if (runningSaveRef.current) return Promise.resolve(null);
    runningSaveRef.current = validateAndWrite().finally(() => {
      runningSaveRef.current = null;
    });
    return runningSaveRef.current;
  }

  const waitForSave = async () => runningSaveRef.current;

  return {
    saveRow,
    waitForSave,
    isBlocked,
    isSaving: write.isRunning,
    errorMessage: write.errorMessage,
  };
}
