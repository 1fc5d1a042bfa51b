import { readConfig } from '../src/config.js';
import { defaultRateLimits } from '../src/http/rateLimits.js';
import { createMailer } from '../src/mail/createMailer.js';
import { createDnsStandIn } from './createDnsStandIn.js';
import { sendPreviewReturnPage } from './identityProvider/sendPreviewReturnPage.js';

/** Tests and developers sign in far more often than users do, and all from one address. */
export const raisedRateLimits = Object.fromEntries(
  Object.entries(defaultRateLimits).map(([name, limit]) => [name, { ...limit, points: 1_000_000 }]),
);

/** Returns dependencies for createServer. `variables` are configuration variables. */
export function createDevDependencies(variables) {
  const config = readConfig({
    MAIL_FROM: 'Fieldstone <no-reply@fieldstone.example>',
    SECRET_KEY: '0'.repeat(64),
    ...variables,
  });
  return {
    config,
    mailer: createMailer(config),
    resolveTxt: createDnsStandIn(variables.TXT_RECORDS).resolveTxt,
    sendReturnPage: sendPreviewReturnPage,
  };
}
