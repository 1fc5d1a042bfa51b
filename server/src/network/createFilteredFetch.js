import nodeFetch from 'node-fetch';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { createAllowListMatcher } from './allowList.js';

const TIMEOUT_MS = 10_000;
const MAXIMUM_RESPONSE_BYTES = 1024 * 1024;
const MAXIMUM_REDIRECT_COUNT = 3;

export const ADDRESS_REFUSED = 'ADDRESS_REFUSED';

/** The filter sees each resolved address as the socket connects, so DNS rebinding cannot evade it. */
function createAgent(Agent, isAllowed) {
  function filter(address, { host, range }) {
    if (isAllowed({ address, host, range })) return true;
    const message = `address ${address} is not in PRIVATE_ADDRESS_ALLOW_LIST`;
    throw Object.assign(new Error(message), { code: ADDRESS_REFUSED });
  }
  // `filter` decides in place of the built-in checks, whose errors have no code.
  return new Agent({ allowPrivateIPAddress: true, allowMetaIPAddress: true, filter });
}

/**
 * Returns a `fetch` for URLs that users supply. It connects to public addresses over HTTPS, and to
 * the entries of `allowList` over HTTP or HTTPS. For any other address, also after a redirect, it
 * rejects with an error whose `code` is ADDRESS_REFUSED.
 *
 * It is built on node-fetch because the built-in `fetch` ignores agents.
 */
export function createFilteredFetch(allowList) {
  const isListed = createAllowListMatcher(allowList);
  const httpAgent = createAgent(RequestFilteringHttpAgent, isListed);
  const httpsAgent = createAgent(
    RequestFilteringHttpsAgent,
    (target) => target.range === 'unicast' || isListed(target),
  );

  return async function filteredFetch(url, options = {}) {
    const response = await nodeFetch(url, {
      ...options,
      signal: options.signal ?? AbortSignal.timeout(TIMEOUT_MS),
      agent: ({ protocol }) => (protocol === 'https:' ? httpsAgent : httpAgent),
      size: MAXIMUM_RESPONSE_BYTES,
      follow: MAXIMUM_REDIRECT_COUNT,
    });
    const body = await response.arrayBuffer();
    const { status, headers } = response;
    return new Response(body.byteLength > 0 ? body : null, { status, headers: [...headers] });
  };
}
