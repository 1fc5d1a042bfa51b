import { navigateBack } from '../../components/shell/navigation.js';
import { Button } from '../../components/ui/index.js';
import { useRequestCode } from '../../data/account/accountHooks.js';
import { RetryBanner } from './RetryBanner.js';
import { SignInLayout } from './SignInLayout.js';
import { SignOutButton } from './SignOutButton.js';
import { SsoButton } from './sso/SsoButton.js';
import { useOpenSso } from './sso/useOpenSso.js';

/** Renews the session of the same user, whose data and outbox are still on the device. */
export function ExpiredSessionStep({ user, onCodeSent }) {
  const requestCode = useRequestCode();
  const openSso = useOpenSso();

  async function sendCode() {
    openSso.reset();
    const { isOk, result } = await requestCode.run(user.email);
    if (isOk) onCodeSent({ email: user.email, isSsoRequired: result.isSsoRequired });
  }

  function continueWithSso() {
    requestCode.reset();
    openSso.run(user.email);
  }

  return (
    <SignInLayout
      title="Sign in again"
      message={`Your session has ended. Your work is still on this device and syncs once you sign in as ${user.email}.`}
    >
      <RetryBanner message={requestCode.errorMessage} onRetry={sendCode} />
      <RetryBanner message={openSso.errorMessage} onRetry={continueWithSso} />
      <Button label="Send me a code" isLarge loading={requestCode.isRunning} onPress={sendCode} />
      {user.organization && <SsoButton loading={openSso.isRunning} onPress={continueWithSso} />}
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
