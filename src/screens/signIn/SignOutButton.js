import { Button, useToast } from '../../components/ui/index.js';
import { useSignOut } from '../../data/account/accountHooks.js';

/** Signs out a user who has no name yet, and therefore cannot reach the Account screen. */
export function SignOutButton() {
  const signOut = useSignOut();
  const showToast = useToast();

  async function endSession() {
    const outcome = await signOut.run();
    if (!outcome.isOk) showToast(outcome.errorMessage, { tone: 'error' });
  }

  return (
    <Button
      label="Use another address"
      variant="text"
      loading={signOut.isRunning}
      onPress={endSession}
    />
  );
}
