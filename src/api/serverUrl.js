/**
 * Returns a typed server address as a URL without a trailing slash, or null when it is not one.
 * An address without a scheme is HTTPS.
 */
export function normalizeServerUrl(text) {
  const address = text.trim();
  if (/\s/.test(address)) return null;
  let url;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return null;
  }
  if (!['https:', 'http:'].includes(url.protocol) || url.username || !url.hostname) return null;
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}`;
}
