import { discardFailedChange, retryFailedChange } from '../../data/sync/failedChangeCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { useConnection } from '../../data/sync/syncHooks.js';
import { useConfirm, useToast } from '../ui/index.js';
import {
  getChangeContents,
  getChangeTitle,
  getDeletedNoun,
  getRetryProblem,
} from './describeFailedChange.js';

function getRestoreQuestion(change) {
  const noun = getDeletedNoun(change);
  const ownName = change.recordType === noun ? change.recordName : null;
  const name = { table: change.tableName, field: change.values[0]?.field?.name }[noun] ?? ownName;
  return {
    icon: 'delete-restore',
    title: name ? `Restore “${name}”?` : `Restore the ${noun}?`,
    message: `This ${noun} was deleted. Restoring brings it back for everyone, with your change.`,
    confirmLabel: 'Restore and retry',
  };
}

function getDiscardQuestion(change) {
  const contents = getChangeContents(change);
  const subject = getChangeTitle(change) + (contents && `, with ${contents}`);
  return {
    title: 'Discard your change?',
    message: `${subject}. It exists only on this device and can’t be brought back.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  };
}

/**
 * Returns `retry(change)` and `discard(change)` for a FailedChange. Each asks the user what it has
 * to, reports the outcome, and resolves to whether the change has left the failed list.
 */
export function useFailedChangeActions() {
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useConnection() === 'online';
  const retryCommand = useCommand(retryFailedChange);
  const discardCommand = useCommand(discardFailedChange);

  function reportOutcome({ isOk, errorMessage }, successMessage) {
    if (isOk) showToast(successMessage);
    else showToast(errorMessage, { tone: 'error' });
    return isOk;
  }

  async function retry(change) {
    const problem = getRetryProblem(change);
    if (problem) {
      await confirm({ title: 'This can’t be sent now', message: problem, cancelLabel: null });
      return false;
    }
    const restoreDeleted = change.restoreItems.length > 0;
    if (restoreDeleted && !(await confirm(getRestoreQuestion(change)))) return false;
    const outcome = await retryCommand.run({ id: change.id, restoreDeleted });
    return reportOutcome(outcome, isOnline ? 'Sending your change again' : 'Waiting to sync');
  }

  async function discard(change) {
    if (!(await confirm(getDiscardQuestion(change)))) return false;
    return reportOutcome(await discardCommand.run({ id: change.id }), 'Change discarded');
  }

  return { retry, discard };
}
