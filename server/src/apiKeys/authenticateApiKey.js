import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { hashToken } from '../auth/secrets.js';
import { ApiError } from '../errors.js';
import { claimRefusalAudit, findApiKeyByHash, recordApiKeyUse } from './queries.js';

function auditRefusal(database, { apiKey, ipAddress }) {
  return database.runTransaction(async (transaction) => {
    if (!(await claimRefusalAudit(transaction, apiKey.id))) return;
    await recordAuditEntry(transaction, {
      organizationId: apiKey.organizationId,
      actor: apiKey,
      action: 'key.useRevoked',
      target: { id: apiKey.id, name: apiKey.label },
      details: { ipAddress },
    });
  });
}

/**
 * Returns `{id, organizationId, label, isReadOnly, workspaceIds}` for a valid key, and throws a 401
 * error for any other. `workspaceIds` is null for a key to all the organization's workspaces.
 */
export async function authenticateApiKey({ database }, key, { ipAddress } = {}) {
  const record = typeof key === 'string' && (await findApiKeyByHash(database, hashToken(key)));
  if (!record) throw new ApiError('unauthenticated', { message: 'This API key is not valid.' });

  const { isRevoked, isLastUseStale, ...apiKey } = record;
  if (isRevoked) {
    await auditRefusal(database, { apiKey, ipAddress });
    throw new ApiError('api_key_revoked');
  }
  if (isLastUseStale) await recordApiKeyUse(database, apiKey.id);
  return apiKey;
}
