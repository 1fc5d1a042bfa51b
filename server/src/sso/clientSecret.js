import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { ApiError } from '../errors.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Each organization has its own key, so a ciphertext is useless in another organization's row. */
function deriveKey({ secretKey, organizationId }) {
  return Buffer.from(hkdfSync('sha256', secretKey, organizationId, 'sso-client-secret', 32));
}

/** Returns the initialization vector, the authentication tag and the ciphertext in one buffer. */
export function encryptClientSecret(clientSecret, keySource) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(keySource), iv);
  const ciphertext = Buffer.concat([cipher.update(clientSecret, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptClientSecret(encrypted, keySource) {
  const iv = encrypted.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(keySource), iv);
  decipher.setAuthTag(encrypted.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  try {
    const plaintext = decipher.update(encrypted.subarray(IV_BYTES + TAG_BYTES));
    return Buffer.concat([plaintext, decipher.final()]).toString('utf8');
  } catch (cause) {
    // SECRET_KEY has changed since the secret was saved.
    const message = 'The saved client secret can no longer be read. An admin must enter it again.';
    throw new ApiError('sso_failed', { message, cause });
  }
}
