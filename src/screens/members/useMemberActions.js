import { useConfirm, useToast } from '../../components/ui/index.js';
import { changeMemberRole, removeMember } from '../../data/members/memberCommands.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { roleDetails } from '../../components/members/roleDetails.js';

function getRemovalQuestion(member, workspace) {
  const name = getMemberName(member);
  if (member.status === 'invited') {
    return {
      title: `Cancel the invitation to ${name}?`,
      message: `They won’t be able to join ${workspace.name}.`,
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
    };
  }
  return {
    title: `Remove ${name}?`,
    message: `They lose access to ${workspace.name}, and it’s erased from their devices when those next sync. Their rows stay.`,
    confirmLabel: 'Remove',
  };
}

/** Returns what an owner does to one member, with its questions and its report of the outcome. */
export function useMemberActions(workspace, member) {
  const confirm = useConfirm();
  const showToast = useToast();
  const roleCommand = useCommand(changeMemberRole);
  const removeCommand = useCommand(removeMember);
  const target = { workspaceId: workspace.id, membershipId: member.id };
  const name = getMemberName(member);
  const isSelf = member.id === workspace.membershipId;

  function reportOutcome({ isOk, error, errorMessage }, successMessage) {
    if (isOk) showToast(successMessage);
    else if (error.code !== 'last_owner') showToast(errorMessage, { tone: 'error' });
    else confirm({ title: 'You’re the only owner', message: errorMessage, cancelLabel: null });
  }

  async function changeRole(role) {
    if (role === member.role) return;
    const { phrase } = roleDetails[role];
    const question = {
      title: `Become ${phrase}?`,
      message: `You’ll no longer manage the tables and members of ${workspace.name}. Only another owner can undo this.`,
      confirmLabel: 'Change my role',
      isDestructive: true,
    };
    if (isSelf && !(await confirm(question))) return;
    const outcome = await roleCommand.run({ ...target, role });
    reportOutcome(outcome, isSelf ? `You’re now ${phrase}` : `${name} is now ${phrase}`);
  }

  async function remove() {
    if (!(await confirm({ ...getRemovalQuestion(member, workspace), isDestructive: true }))) return;
    const successMessage = member.status === 'invited' ? 'Invitation cancelled' : `${name} removed`;
    reportOutcome(await removeCommand.run(target), successMessage);
  }

  return { changeRole, remove, isRunning: roleCommand.isRunning || removeCommand.isRunning };
}
