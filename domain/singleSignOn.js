/** The deep link through which the server hands a sign-in back to the app, with `?code=`. */
export const ssoReturnUrl = 'fieldstone://sso';

const discoveryPathPattern = /\/\.well-known\/openid-configuration\/?$/;
const hostPattern = /^(?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?$/i;
const domainPattern = /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;
const printablePattern = /^[ -~]{1,1000}$/;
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
  const isValid =
    printablePattern.test(issuer) && hostPattern.test(host) && !issuer.includes('/.well-known/');
  return isValid ? null : 'Enter an address like https://login.company.com';
}

/** The stored secret is reused only then, or an admin could send it to an issuer of their own. */
export function isSameClient({ issuer, clientId }, storedProvider) {
  return (
    storedProvider?.issuer === normalizeIssuer(issuer) &&
    storedProvider.clientId === clientId.trim()
  );
}

function getCredentialProblem(text, name) {
  if (text.trim() === '') return `Enter the ${name}`;
  return printablePattern.test(text.trim()) ? null : `Copy the ${name} from your provider again`;
}

/** Returns text for the user, or null, for each of `issuer`, `clientId` and `clientSecret`. */
export function getProviderProblems(input, storedProvider) {
  const { issuer, clientId, clientSecret = '' } = input;
  const keepsSecret = clientSecret.trim() === '' && isSameClient(input, storedProvider);
  return {
    issuer: getIssuerProblem(issuer),
    clientId: getCredentialProblem(clientId, 'client ID'),
    clientSecret: keepsSecret ? null : getCredentialProblem(clientSecret, 'client secret'),
  };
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
