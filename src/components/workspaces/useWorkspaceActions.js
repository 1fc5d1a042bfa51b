import { canChangeStructure } from '@fieldstone/domain';
import { useState } from 'react';
import { useCommand } from '../../data/runtime/useCommand.js';
import { deleteWorkspace, leaveWorkspace } from '../../data/workspaces/workspaceCommands.js';
import { useConfirm, useToast } from '../ui/index.js';
import { WorkspaceFormSheet } from './WorkspaceFormSheet.js';

/**
 * Returns `getActions(workspace)` for an ActionMenu, `confirmLeave(workspace)`, and `editSheet`,
 * which the caller renders.
 * `onRemoved` is called after the user has left or deleted a workspace.
 */
export function useWorkspaceActions({ onRemoved } = {}) {
  const confirm = useConfirm();
  const showToast = useToast();
  const leaveCommand = useCommand(leaveWorkspace);
  const deleteCommand = useCommand(deleteWorkspace);
  const [editedWorkspace, setEditedWorkspace] = useState(null);

  async function removeWorkspace({ workspace, command, successMessage, ...question }) {
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    const outcome = await command.run({ workspaceId: workspace.id });
    if (!outcome.isOk) {
      showToast(outcome.errorMessage, { tone: 'error' });
      return;
    }
    onRemoved?.();
    showToast(successMessage);
  }

  function confirmLeave(workspace) {
    return removeWorkspace({
      workspace,
      command: leaveCommand,
      title: `Leave “${workspace.name}”?`,
      message: 'It is removed from your devices. An owner has to invite you before you can return.',
      confirmLabel: 'Leave',
      successMessage: `You left “${workspace.name}”`,
    });
  }

  function confirmDelete(workspace) {
    return removeWorkspace({
      workspace,
      command: deleteCommand,
      title: `Delete “${workspace.name}”?`,
      message: 'Every member loses access to it, with all of its tables and rows.',
      confirmLabel: 'Delete',
      successMessage: `“${workspace.name}” was deleted`,
    });
  }

  function getActions(workspace) {
    const isOwner = canChangeStructure(workspace.role);
    return [
      isOwner && {
        label: 'Edit workspace',
        icon: 'pencil-outline',
        onPress: () => setEditedWorkspace(workspace),
      },
      { label: 'Leave workspace', icon: 'exit-to-app', onPress: () => confirmLeave(workspace) },
      isOwner && {
        label: 'Delete workspace',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDelete(workspace),
      },
    ];
  }

  const editSheet = editedWorkspace && (
    <WorkspaceFormSheet workspace={editedWorkspace} onClose={() => setEditedWorkspace(null)} />
  );
  return { getActions, confirmLeave, editSheet };
}
