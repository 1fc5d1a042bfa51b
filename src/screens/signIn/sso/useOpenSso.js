import { router } from 'expo-router';
import { useStartSso } from '../../../data/sso/ssoSignInHooks.js';

/** An operation whose `run(email)` starts single sign-on and opens the provider's page. */
export function useOpenSso() {
  const startSso = useStartSso();

  async function run(email) {
    const { isOk } = await startSso.run({ email });
    if (isOk) router.navigate('/sso');
  }

  return { ...startSso, run };
}
