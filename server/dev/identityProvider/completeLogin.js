/**
 * Submits the development provider's login page as a browser would, and returns the URL outside the
 * provider that it redirects to. `form` is `{email, decision}`, where decision is allow or deny.
 */
export async function completeLogin(authorizationUrl, form) {
  const cookies = [];

  async function getRedirectUrl(url, options) {
    const headers = { Cookie: cookies.join('; ') };
    const response = await fetch(url, { ...options, headers, redirect: 'manual' });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    const location = response.headers.get('Location');
    if (!location) throw new Error(`expected a redirect from ${url}, got ${response.status}`);
    return new URL(location, url).href;
  }

  const loginPageUrl = await getRedirectUrl(authorizationUrl);
  const body = new URLSearchParams(form);
  return getRedirectUrl(await getRedirectUrl(loginPageUrl, { method: 'POST', body }));
}
