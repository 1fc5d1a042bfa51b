/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ url: string }>} */
export const startSso = (api, params) =>
  api.request({ url: '/auth/sso', params, headers: { Accept: 'application/json' } });

/** @returns {Promise<Schemas['SignInResult']>} */
export const exchangeSsoCode = (api, data) =>
  api.request({ method: 'post', url: '/auth/sso/exchange', data });

/** @returns {Promise<Schemas['SsoSettings']>} */
export const getSsoSettings = (api) => api.request({ url: '/admin/sso' });

export const setSsoRequirement = (api, data) =>
  api.request({ method: 'patch', url: '/admin/sso', data });

/** @param {Schemas['SsoProviderInput']} data */
export const saveSsoProvider = (api, data) =>
  api.request({ method: 'put', url: '/admin/sso/provider', data });

export const removeSsoProvider = (api) =>
  api.request({ method: 'delete', url: '/admin/sso/provider' });

// The server waits for up to three answers from the provider.
const connectionTestTimeout = 35_000;

export const testSsoConnection = (api, data) =>
  api.request({ method: 'post', url: '/admin/sso/test', data, timeout: connectionTestTimeout });

export const claimDomain = (api, data) =>
  api.request({ method: 'put', url: '/admin/sso/domain-claim', data });

export const cancelDomainClaim = (api) =>
  api.request({ method: 'delete', url: '/admin/sso/domain-claim' });

export const verifyDomainClaim = (api) =>
  api.request({ method: 'post', url: '/admin/sso/domain-claim/verify' });
