import { IconTile } from '../ui/index.js';
import { workspaceKindDetails } from './workspaceKindDetails.js';

export function WorkspaceIcon({ workspace, size }) {
  const { icon } = workspaceKindDetails[workspace.kind] ?? workspaceKindDetails.other;
  return <IconTile icon={icon} color={workspace.color} size={size} />;
}
