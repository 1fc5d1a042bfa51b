import { isEmailAddress, normalizeEmail } from '@fieldstone/domain';
import { ApiError } from '../errors.js';

/** Returns the normalized address, or throws invalid_request. */
export function parseEmailAddress(input) {
  const email = normalizeEmail(input);
  if (isEmailAddress(email)) return email;
  throw new ApiError('invalid_request', { message: 'Enter a valid e-mail address.' });
}
