import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export function generateCode() {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** A code has only 10^6 values, so its hash is keyed: a copy of the database does not reveal it. */
export function hashCode({ secretKey, email, code }) {
  return createHmac('sha256', secretKey).update(`sign-in-code:${email}:${code}`).digest();
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
