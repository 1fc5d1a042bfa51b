import { useEffect, useEffectEvent } from 'react';
import { ProgressBar } from '../../../components/ui/index.js';
import { useFinishSso } from '../../../data/sso/ssoSignInHooks.js';
import { SignInLayout } from '../SignInLayout.js';
import { FailureStep } from './FailureStep.js';

const finalErrorCodes = ['sso_failed', 'sso_expired'];

/** Exchanges the code for a session. The root stack leaves this screen after sign-in. */
export function ExchangeStep({ code, restart, onClose }) {
  const finishSso = useFinishSso();
  const exchangeCode = () => finishSso.run(code);

  const exchangeOnMount = useEffectEvent(exchangeCode);
  useEffect(() => {
    exchangeOnMount();
  }, []);

  if (finishSso.error) {
    // After a lost connection the code is still valid, which spares the user the provider's page.
    const retry = finalErrorCodes.includes(finishSso.error.code) ? restart : { run: exchangeCode };
    return <FailureStep message={finishSso.errorMessage} retry={retry} onClose={onClose} />;
  }
  return (
    <SignInLayout title="Signing you in" message="This takes a moment.">
      <ProgressBar accessibilityLabel="Signing in" />
    </SignInLayout>
  );
}
