import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

/** Returns a random 256-bit `verifier` and its SHA-256 as `challenge`, both in hexadecimal. */
export async function createVerifier() {
  const bytes = getRandomValues(new Uint8Array(32));
  const verifier = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { verifier, challenge: await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier) };
}
