import { getSsoSettings } from '../../api/ssoRequests.js';
import { useAdminCommand, useAdminQuery } from '../admin/useAdminQuery.js';
import { claimDomain, saveProvider, testConnection, verifyDomainClaim } from './ssoCommands.js';

export const useSsoSettings = () => useAdminQuery(['sso'], getSsoSettings);

/** `run({ issuer, clientId, clientSecret })` */
export const useSaveProvider = () => useAdminCommand(saveProvider);

/** `run({ issuer, clientId, clientSecret })`, after which `result` is `{ isOk, checks }`. */
export const useTestConnection = () => useAdminCommand(testConnection);

/** `run({ domain })` */
export const useClaimDomain = () => useAdminCommand(claimDomain);

export const useVerifyDomainClaim = () => useAdminCommand(verifyDomainClaim);
