import { useImperativeHandle } from 'react';
import { ErrorState } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { RowEditor } from './RowEditor.js';
import { RowFrame } from './RowFrame.js';
import { RowSkeleton } from './RowSkeleton.js';
import { useRowSource } from './useRowSource.js';

function UnloadedRow({ isPane, error, onRetry, onClose, ref }) {
  useImperativeHandle(ref, () => ({ confirmLeave: async () => true }), []);
  if (!error) return <RowSkeleton isPane={isPane} onClose={onClose} />;
  return (
    <RowFrame isPane={isPane} title="Row" onClose={onClose}>
      <ErrorState
        title="This row couldn’t be opened"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    </RowFrame>
  );
}

/**
 * Shows and edits one row, or a new one when `rowId` is "new". Before the host shows another row
 * or removes this one, it must await `ref.current.confirmLeave()` and continue only on true.
 *
 * @param {'pane' | 'screen'} props.presentation
 * @param {() => void} props.onClose Called once unsaved input is saved or discarded.
 * @param {(rowId: string) => void} props.onCreated Asks the host to show a new or duplicated row.
 */
export function RowDetail({ workspaceId, tableId, rowId, presentation, ...props }) {
  const { source, error, refetch } = useRowSource({ workspaceId, tableId, rowId });
  const isPane = presentation === 'pane';
  if (!source) return <UnloadedRow {...props} isPane={isPane} error={error} onRetry={refetch} />;
  return <RowEditor key={source.draftId} {...props} source={source} isPane={isPane} />;
}
