import { useAccount } from '../../../data/account/accountHooks.js';
import { updateUser } from '../../../data/admin/adminCommands.js';
import { useIsOffline } from '../../../data/admin/useAdminQuery.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';
import { getActivationTexts, getAdminRoleTexts } from './userQuestions.js';

/** Returns what an admin does to a user. Each action asks first. */
export function useUserActions() {
  const currentUserId = useAccount().user?.id;
  const isOffline = useIsOffline();
  const { run, isRunning } = useConfirmedCommand(updateUser);

  function changeUser(user, changes, getTexts) {
    const texts = getTexts(user, { ...changes, isSelf: user.id === currentUserId });
    return run({ ...texts, parameters: { userId: user.id, ...changes } });
  }

  return {
    setActive: (user, isActive) => changeUser(user, { isActive }, getActivationTexts),
    setAdmin: (user, isAdmin) => changeUser(user, { isAdmin }, getAdminRoleTexts),
    isDisabled: isOffline || isRunning,
  };
}
