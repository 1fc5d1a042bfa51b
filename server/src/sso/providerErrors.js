import { ApiError } from '../errors.js';
import { ADDRESS_REFUSED } from '../network/createFilteredFetch.js';

const MAXIMUM_MESSAGE_LENGTH = 500;

const messagesByOAuthError = new Map([
  ['access_denied', 'Your identity provider did not allow this sign-in.'],
  ['invalid_client', 'The identity provider refused the client ID or secret.'],
]);

function listCauses(error) {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}

/** Returns `{error, error_description}` when the provider answered with an OAuth error. */
export function getOAuthError(error) {
  if (error.code === 'OAUTH_WWW_AUTHENTICATE_CHALLENGE') {
    return { error: 'invalid_client', ...error.cause[0]?.parameters };
  }
  return typeof error.error === 'string' ? error : null;
}

/** Returns the provider's own words as one line of bounded, storable text. */
export function describeOAuthError({ error, error_description: description }) {
  const hasDescription = typeof description === 'string' && description.trim() !== '';
  const message = hasDescription
    ? description
    : (messagesByOAuthError.get(error) ?? `Your identity provider answered “${error}”.`);
  return message
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .replace(/^[a-z]+ /, (word) => word[0].toUpperCase() + word.slice(1))
    .slice(0, MAXIMUM_MESSAGE_LENGTH)
    .toWellFormed();
}

/** Returns text for the user about any error from a request to the provider. */
export function describeProviderError(error) {
  if (error instanceof ApiError) return error.message;
  const oauthError = getOAuthError(error);
  if (oauthError) return describeOAuthError(oauthError);

  const causes = listCauses(error);
  if (causes.some(({ code }) => code === ADDRESS_REFUSED)) {
    return 'The identity provider is on a private network or does not use HTTPS. The server’s operator can add it to the allow-list.';
  }
  if (causes.some(({ name }) => name === 'FetchError' || name === 'AbortError')) {
    return 'The identity provider could not be reached.';
  }
  if (error.cause?.attribute === 'issuer') {
    return 'The identity provider reports a different issuer. It must match exactly, including a final slash.';
  }
  return 'The identity provider did not give a valid OpenID Connect answer.';
}
