import { navigateBack } from '../../components/shell/navigation.js';
import { Button } from '../../components/ui/index.js';
import { useRequestCode } from '../../data/account/accountHooks.js';
import { RetryBanner } from './RetryBanner.js';
import { SignInLayout } from './SignInLayout.js';
import { SignOutButton } from './SignOutButton.js';

/** Renews the session of the same user, whose data and outbox are still on the device. */
export function ExpiredSessionStep({ user, onCodeSent }) {
  const requestCode = useRequestCode();

  async function sendCode() {
    const { isOk } = await requestCode.run(user.email);
    if (isOk) onCodeSent(user.email);
  }

  return (
    <SignInLayout
      title="Sign in again"
      message={`Your session has ended. Your work is still on this device and syncs once you sign in as ${user.email}.`}
    >
      <RetryBanner message={requestCode.errorMessage} onRetry={sendCode} />
      <Button label="Send me a code" isLarge loading={requestCode.isRunning} onPress={sendCode} />
      {user.displayName ? (
        <Button
          label="Keep working offline"
          variant="secondary"
          isLarge
          onPress={() => navigateBack()}
        />
      ) : (
        <SignOutButton />
      )}
    </SignInLayout>
  );
}
