import { useRef, useState } from 'react';

import { useToast } from '../../../components/ui/index.js';
import { updateDraft } from '../../../data/drafts/updateDraft.js';
import { saveRowForm } from '../../../data/rows/rowCommands.js';
import { useCommand } from '../../../data/runtime/useCommand.js';
import { applyInput, getRowDraftId } from '../../row/rowEdits.js';

/**
 * Holds the cell that is edited in place. `cell` is a snapshot from the grid, so the editor
 * outlives a row that is filtered out, moved or deleted meanwhile.
 */
export function useCellEditing(workspaceId) {
  const showToast = useToast();
  const saveCommand = useCommand(saveRowForm);
  const draftCommand = useCommand(updateDraft);
  const [cell, setCell] = useState(null);
  const hasDraftInput = useRef(false);

  const writeValue = ({ row, field }, data) =>
    saveCommand.run({ workspaceId, rowId: row.id, values: { [field.id]: data } });

  async function setCheckbox(checkboxCell, isChecked, { isUndoOffered }) {
    const { isOk, errorMessage } = await writeValue(checkboxCell, isChecked);
    if (!isOk) return showToast(errorMessage, { tone: 'error' });
    if (!isUndoOffered) return undefined;

    const { field, rowTitle } = checkboxCell;
    const undo = () => setCheckbox(checkboxCell, !isChecked, { isUndoOffered: false });
    return showToast(`${field.name} ${isChecked ? 'checked' : 'unchecked'} for ${rowTitle}`, {
      action: field.required ? undefined : { label: 'Undo', onPress: undo },
    });
  }

  function editCell(pressedCell) {
    const { row, field } = pressedCell;
    if (field.type !== 'checkbox') setCell(pressedCell);
    else setCheckbox(pressedCell, !row.values[field.id], { isUndoOffered: true });
  }

  /** Adds the input to the row's draft, which Row detail restores if the app is killed. */
  function storeInput(data, { text, problem } = {}) {
    const { row, field } = cell;
    const input = { field, data, text, problem, rowData: row.values[field.id] };
    hasDraftInput.current = true;
    draftCommand.run({
      workspaceId,
      draftId: getRowDraftId(row.tableId, row.id),
      update(draft) {
        const edits = applyInput(draft?.edits ?? {}, input);
        return Object.keys(edits).length > 0 ? { ...draft, edits } : null;
      },
    });
  }

  function closeCell() {
    // Input that equals the row's value removes the field from the draft.
    if (hasDraftInput.current) storeInput(cell.row.values[cell.field.id]);
    hasDraftInput.current = false;
    setCell(null);
  }

  async function saveCell(data) {
    const outcome = await writeValue(cell, data);
    if (outcome.isOk) closeCell();
    return outcome;
  }

  return { cell, editCell, storeInput, saveCell, closeCell };
}
