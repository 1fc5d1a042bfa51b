/** The deep link through which the server hands a sign-in back to the app, with `?code=`. */
export const ssoReturnUrl = 'fieldstone://sso';

const discoveryPathPattern = /\/\.well-known\/openid-configuration\/?$/;
const hostPattern = /^(?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?$/i;
const domainPattern = /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;
// DNS allows 253 characters, and the proof record adds a prefix.
const maximumDomainLength = 240;

/** Accepts the address of the discovery document too, which many providers display instead. */
export function normalizeIssuer(text) {
  return text.trim().replace(discoveryPathPattern, '');
}

/** Returns text for the user, or null for a valid issuer. */
export function getIssuerProblem(text) {
  const issuer = normalizeIssuer(text);
  const host = /^https?:\/\/([^/]+)(?:\/[^\s?#]*)?$/.exec(issuer)?.[1] ?? '';
  const isValid = hostPattern.test(host) && !issuer.includes('/.well-known/');
  return isValid ? null : 'Enter an address like https://login.company.com';
}

export function normalizeDomain(text) {
  return text.trim().toLowerCase().replace(/^@/, '');
}

/** Returns text for the user, or null for a valid e-mail domain. */
export function getDomainProblem(text) {
  const domain = normalizeDomain(text);
  const isValid = domain.length <= maximumDomainLength && domainPattern.test(domain);
  return isValid ? null : 'Enter a domain like company.com';
}
