import { useState } from 'react';

import { useAdapters } from '../../../adapters/AdapterContext.js';
import { useToast } from '../../../components/ui/index.js';
import { setRowValue } from '../../../data/rows/bulkRowCommands.js';
import { updateRows } from '../../../data/rows/rowCommands.js';
import { useCommand } from '../../../data/runtime/useCommand.js';

/**
 * `moveCard({ row, title }, column)` saves a move and reports it in a toast. `movedRow` is the
 * outdated `RowView` of the last move, which its former column shows until it has been read again.
 */
export function useMoveCard({ workspaceId, groupField }) {
  const { haptics } = useAdapters();
  const showToast = useToast();
  const moveCommand = useCommand(setRowValue);
  const undoCommand = useCommand(updateRows);
  const [movedRow, setMovedRow] = useState(null);

  function reportFailure(message) {
    haptics.playError();
    showToast(message, { tone: 'error' });
  }

  async function undoMove(updates) {
    const { isOk, errorMessage } = await undoCommand.run({ workspaceId, updates });
    if (!isOk) reportFailure(errorMessage);
  }

  async function moveCard({ row, title }, { choiceId, label, isAssignable }) {
    if (!isAssignable) {
      reportFailure(`${groupField.name} is required, so the card stays where it is`);
      return;
    }
    const parameters = { workspaceId, rowId: row.id, field: groupField, data: choiceId };
    const { isOk, result: undoUpdates, errorMessage } = await moveCommand.run(parameters);
    if (!isOk) {
      reportFailure(errorMessage);
      return;
    }
    haptics.playDrop();
    setMovedRow(row);
    const undo = { label: 'Undo', onPress: () => undoMove(undoUpdates) };
    showToast(`Moved “${title}” to ${label}`, {
      action: undoUpdates?.length > 0 ? undo : undefined,
    });
  }

  return { moveCard, movedRow };
}
