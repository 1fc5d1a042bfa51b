import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { navigateBack } from '../../../components/shell/navigation.js';
import { useSsoAttempt, useStartSso } from '../../../data/sso/ssoSignInHooks.js';
import { ExchangeStep } from './ExchangeStep.js';
import { ProviderStep } from './ProviderStep.js';

/**
 * Shows the provider's page for the attempt that this device started, and is the target of
 * `fieldstone://sso?code=`. Anyone can write such a link, so it supplies neither a URL nor a text.
 */
export function SsoScreen() {
  const { code } = useLocalSearchParams();
  const { data: attempt, isPending } = useSsoAttempt();
  const startSso = useStartSso();
  const close = () => navigateBack('/sign-in');

  async function restart() {
    if (!attempt) {
      close();
      return;
    }
    const { isOk } = await startSso.run({ email: attempt.email, forceLogin: true });
    if (isOk) router.setParams({ code: undefined });
  }

  const stepProps = { restart: { ...startSso, run: restart }, onClose: close };
  if (typeof code === 'string') return <ExchangeStep key={code} code={code} {...stepProps} />;
  if (isPending) return null;
  if (!attempt) return <Redirect href="/sign-in" />;
  return (
    <ProviderStep
      key={attempt.url}
      url={attempt.url}
      onCode={(receivedCode) => router.setParams({ code: receivedCode })}
      {...stepProps}
    />
  );
}
