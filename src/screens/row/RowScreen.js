import { isPlainObject } from '@fieldstone/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { navigateBack } from '../../components/shell/navigation.js';
import { WorkspaceGuard } from '../../components/shell/WorkspaceGuard.js';
import { RowDetail } from './RowDetail.js';

/** A link can hold any text, and one that is not a JSON object opens an empty form. */
function parseInitialValues(json) {
  try {
    const values = JSON.parse(json);
    return isPlainObject(values) ? values : undefined;
  } catch {
    return undefined;
  }
}

export function RowScreen() {
  const { workspaceId, tableId, rowId, commentId, initialValues: json } = useLocalSearchParams();
  const initialValues = useMemo(() => parseInitialValues(json), [json]);

  return (
    <WorkspaceGuard workspaceId={workspaceId}>
      <RowDetail
        workspaceId={workspaceId}
        tableId={tableId}
        rowId={rowId}
        commentId={commentId}
        initialValues={initialValues}
        presentation="screen"
        onClose={() => navigateBack(`/workspaces/${workspaceId}`)}
        onCreated={(id) =>
          router.setParams({ rowId: id, commentId: undefined, initialValues: undefined })
        }
      />
    </WorkspaceGuard>
  );
}
