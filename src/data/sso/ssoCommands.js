import * as requests from '../../api/ssoRequests.js';

/** An empty `clientSecret` keeps the stored one. */
function toProviderInput({ issuer, clientId, clientSecret = '' }) {
  return {
    issuer: issuer.trim(),
    clientId: clientId.trim(),
    clientSecret: clientSecret.trim() || undefined,
  };
}

export const saveProvider = ({ api }, values) =>
  requests.saveSsoProvider(api, toProviderInput(values));

export const testConnection = ({ api }, values) =>
  requests.testSsoConnection(api, toProviderInput(values));

export const removeProvider = ({ api }) => requests.removeSsoProvider(api);

export const setRequirement = ({ api }, { isRequired }) =>
  requests.setSsoRequirement(api, { isRequired });

export const claimDomain = ({ api }, { domain }) => requests.claimDomain(api, { domain });

export const cancelDomainClaim = ({ api }) => requests.cancelDomainClaim(api);

export const verifyDomainClaim = ({ api }) => requests.verifyDomainClaim(api);
