import { once } from 'node:events';
import http from 'node:http';

/**
 * Submits the development provider's login page as a browser would, and returns the URL outside the
 * provider that it redirects to. `form` is `{email, decision}`, where decision is allow or deny.
 * It uses node:http because the app's tests replace the global `fetch`.
 */
export async function completeLogin(authorizationUrl, form) {
  const cookies = [];

  async function getRedirectUrl(url, body) {
    const method = body ? 'POST' : 'GET';
    const headers = {
      Cookie: cookies.join('; '),
      'Content-Type': 'application/x-www-form-urlencoded',
    };
    const request = http.request(String(url), { method, headers, agent: false }).end(body);
    const [response] = await once(request, 'response');
    response.resume();
    const { location, 'set-cookie': newCookies = [] } = response.headers;
    if (!location) throw new Error(`expected a redirect from ${url}, got ${response.statusCode}`);
    cookies.push(...newCookies.map((cookie) => cookie.split(';')[0]));
    return new URL(location, url).href;
  }

  const loginPageUrl = await getRedirectUrl(authorizationUrl);
  return getRedirectUrl(await getRedirectUrl(loginPageUrl, String(new URLSearchParams(form))));
}
