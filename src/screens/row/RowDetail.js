import { useImperativeHandle } from 'react';
import { DownloadPausedState } from '../../components/sync/DownloadPausedState.js';
import { ErrorState } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useIsConnected } from '../../data/sync/syncHooks.js';
import { RowEditor } from './RowEditor.js';
import { RowFrame } from './RowFrame.js';
import { RowSkeleton } from './RowSkeleton.js';
import { useRowSource } from './useRowSource.js';

function UnloadedRow({ isPane, isDownloading, error, refetch, onClose, ref }) {
  const isDownloadPaused = !useIsConnected() && isDownloading;
  useImperativeHandle(ref, () => ({ confirmLeave: async () => true }), []);
  if (!error && !isDownloadPaused) return <RowSkeleton isPane={isPane} onClose={onClose} />;
  return (
    <RowFrame isPane={isPane} title="Row" onClose={onClose}>
      {error ? (
        <ErrorState
          title="This row couldn’t be opened"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      ) : (
        <DownloadPausedState />
      )}
    </RowFrame>
  );
}

/**
 * Shows and edits one row, or a new one when `rowId` is "new". Before the host shows another row
 * or removes this one, it must await `ref.current.confirmLeave()` and continue only on true.
 *
 * @param {'pane' | 'screen'} props.presentation
 * @param {string} [props.commentId] A comment to scroll to and highlight.
 * @param {() => void} props.onClose Called once unsaved input is saved or discarded.
 * @param {(rowId: string) => void} props.onCreated Asks the host to show a new or duplicated row.
 */
export function RowDetail({ workspaceId, tableId, rowId, presentation, ...props }) {
  const { source, ...loadState } = useRowSource({ workspaceId, tableId, rowId });
  const isPane = presentation === 'pane';
  if (!source) return <UnloadedRow {...props} {...loadState} isPane={isPane} />;
  return <RowEditor key={source.draftId} {...props} source={source} isPane={isPane} />;
}
