import { Banner, Button } from '../../../components/ui/index.js';
import { SignInLayout } from '../SignInLayout.js';

/** `retry` is an operation. Its own error replaces `message`. */
export function FailureStep({ message, retry, onClose, children }) {
  return (
    <SignInLayout
      title="You’re not signed in"
      message="Single sign-on didn’t finish."
      footer={<Button label="Back to sign-in" icon="arrow-left" variant="text" onPress={onClose} />}
    >
      <Banner tone="error" message={retry.errorMessage ?? message} />
      <Button label="Retry" isLarge loading={retry.isRunning} onPress={() => retry.run()} />
      {children}
    </SignInLayout>
  );
}
