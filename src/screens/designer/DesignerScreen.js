import { canChangeStructure } from '@fieldstone/domain';
import { useLocalSearchParams } from 'expo-router';

import { WorkspaceGuard } from '../../components/shell/WorkspaceGuard.js';
import { Designer } from './Designer.js';
import { DesignerFrame, leaveDesigner } from './DesignerFrame.js';
import { OwnersOnlyState } from './DesignerStates.js';

/** The Table designer. The route's optional `tableId` and `fieldId` say what it opens first. */
export function DesignerScreen() {
  const { workspaceId, tableId, fieldId } = useLocalSearchParams();
  return (
    <WorkspaceGuard workspaceId={workspaceId}>
      {(workspace) =>
        canChangeStructure(workspace.role) ? (
          <Designer workspace={workspace} initialSelection={{ tableId, fieldId }} />
        ) : (
          <DesignerFrame workspace={workspace}>
            <OwnersOnlyState onLeave={() => leaveDesigner(workspace)} />
          </DesignerFrame>
        )
      }
    </WorkspaceGuard>
  );
}
