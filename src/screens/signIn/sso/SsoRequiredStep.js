import { useIsFocused } from 'expo-router';
import { AppText, Button, useBackHandler } from '../../../components/ui/index.js';
import { RetryBanner } from '../RetryBanner.js';
import { SignInLayout } from '../SignInLayout.js';
import { SsoButton } from './SsoButton.js';
import { useOpenSso } from './useOpenSso.js';

/** The server does not say who is an admin, so everyone is offered the code. */
export function SsoRequiredStep({ email, backLabel, onEnterCode, onBack }) {
  const openSso = useOpenSso();
  const continueWithSso = () => openSso.run(email);
  useBackHandler(useIsFocused(), onBack);

  return (
    <SignInLayout
      title="Use your company account"
      message={
        <>
          Your organization requires single sign-on for{' '}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      footer={<Button label={backLabel} icon="arrow-left" variant="text" onPress={onBack} />}
    >
      <RetryBanner message={openSso.errorMessage} onRetry={continueWithSso} />
      <SsoButton variant="primary" loading={openSso.isRunning} onPress={continueWithSso} />
      <Button label="I’m an admin and got a code" variant="text" onPress={onEnterCode} />
    </SignInLayout>
  );
}
