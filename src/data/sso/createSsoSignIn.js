import { normalizeEmail } from '@fieldstone/domain';

import { exchangeSsoCode, startSso } from '../../api/ssoRequests.js';
import { CommandError } from '../runtime/CommandError.js';

const attemptKey = 'ssoAttempt';

const missingAttempt = {
  code: 'sso_expired',
  reason: 'This sign-in has expired or was started on another device.',
};

/**
 * The device's side of single sign-on. The attempt is kept in secure storage, because the system
 * may kill the app while the user is in the browser.
 *
 * @param {(credentials: object) => Promise<void>} options.signIn Starts the session.
 */
export function createSsoSignIn({ adapters, getServerUrl, createPublicApi, signIn }) {
  const { secureStorage } = adapters;

  /** Returns null unless the attempt belongs to the current server. */
  async function readAttempt() {
    const attempt = JSON.parse(await secureStorage.getItem(attemptKey));
    return attempt?.serverUrl === getServerUrl() ? attempt : null;
  }

  return {
    /** Returns `{ email, url }`, where `url` is the provider's page, or null. */
    async getAttempt() {
      const attempt = await readAttempt();
      return attempt && { email: attempt.email, url: attempt.url };
    },

    /** Replaces any earlier attempt. `forceLogin` lets the user choose another account. */
    async start({ email: input, forceLogin = false }) {
      const serverUrl = getServerUrl();
      const email = normalizeEmail(input);
      const { verifier, challenge } = await adapters.createVerifier();
      const prompt = forceLogin ? 'login' : undefined;
      const { url } = await startSso(createPublicApi(serverUrl), { email, challenge, prompt });
      await secureStorage.setItem(attemptKey, JSON.stringify({ serverUrl, email, url, verifier }));
      return { email, url };
    },

    async finish(code) {
      const attempt = await readAttempt();
      if (!attempt) throw new CommandError(missingAttempt);
      const { serverUrl, verifier } = attempt;
      const device = adapters.device.getInfo();
      const api = createPublicApi(serverUrl);
      const credentials = await exchangeSsoCode(api, { code, verifier, device });
      await secureStorage.removeItem(attemptKey);
      await signIn({ ...credentials, serverUrl });
    },
  };
}
