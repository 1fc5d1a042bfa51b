import { useConfirm, useToast } from '../../../components/ui/index.js';
import { useAdminCommand } from '../../../data/admin/useAdminQuery.js';

/**
 * Binds an admin command to its confirmation and its report. `run({ question, parameters,
 * successMessage })` resolves to true when the command ran and succeeded.
 */
export function useConfirmedCommand(command) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { run: runCommand, isRunning } = useAdminCommand(command);

  async function run({ question, parameters, successMessage }) {
    if (!(await confirm(question))) return false;
    const { isOk, error, errorMessage } = await runCommand(parameters);
    if (isOk) showToast(successMessage);
    else if (error.code !== 'last_admin') showToast(errorMessage, { tone: 'error' });
    else confirm({ title: 'You’re the only admin', message: errorMessage, cancelLabel: null });
    return isOk;
  }

  return { run, isRunning };
}
