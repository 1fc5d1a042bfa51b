import { validateKeyLabel } from '@fieldstone/domain';
import { runAdminAction } from '../admin/runAdminAction.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { generateToken, hashToken } from '../auth/secrets.js';
import { readPage } from '../database/paging.js';
import { ApiError } from '../errors.js';
import { scheduleNewKeyMail } from './keyAccessMail.js';
import * as queries from './queries.js';

const PREFIX_LENGTH = 10;

/** Returns `{key, keyHash, prefix}`. The fixed start lets secret scanners recognize a key. */
export function generateApiKey() {
  const key = `fsk_${generateToken()}`;
  return { key, keyHash: hashToken(key), prefix: key.slice(0, PREFIX_LENGTH) };
}

export async function listApiKeys({ database }, { organizationId }, query) {
  const { records: keys, nextCursor } = await readPage(query, (range) =>
    queries.listApiKeys(database, { ...query, ...range, organizationId }),
  );
  return { keys, nextCursor };
}

export function createApiKey(context, admin, { label: input, isReadOnly, workspaceIds = null }) {
  const { organizationId, actor } = admin;
  const label = input.trim();
  const failure = validateKeyLabel(label);
  if (failure) throw new ApiError('invalid_request', { message: failure.reason });

  const { key, ...storedKey } = generateApiKey();
  const scope = { organizationId, workspaceIds };
  return runAdminAction(context, admin, async (transaction) => {
    if (workspaceIds && !(await queries.hasEveryWorkspace(transaction, scope))) {
      throw new ApiError('not_found', { message: 'One of these workspaces no longer exists.' });
    }
    const apiKey = await queries.insertApiKey(transaction, {
      ...scope,
      ...storedKey,
      label,
      isReadOnly,
      createdBy: actor.id,
    });
    await recordAuditEntry(transaction, {
      ...admin,
      action: 'key.create',
      target: { id: apiKey.id, name: label },
      details: { isReadOnly, workspaces: apiKey.workspaces },
    });
    await scheduleNewKeyMail(transaction, { ...scope, apiKey });
    return { ...apiKey, key };
  });
}

export function revokeApiKey(context, admin, keyId) {
  const { organizationId } = admin;
  return runAdminAction(context, admin, async (transaction) => {
    const apiKey = await queries.findApiKey(transaction, { organizationId, keyId });
    if (!apiKey) throw new ApiError('not_found');
    if (apiKey.revokedAt) return;
    await queries.markApiKeyRevoked(transaction, keyId);
    const target = { id: keyId, name: apiKey.label };
    await recordAuditEntry(transaction, { ...admin, action: 'key.revoke', target });
  });
}
