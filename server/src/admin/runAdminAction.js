import { isActiveAdmin, lockOrganization } from '../organizations/queries.js';
import { createAdminRequiredError } from './requireAdmin.js';

/**
 * Runs `operation(transaction)` while no other admin action of the organization runs. The role is
 * read again under the lock, so an admin who was removed a moment ago changes nothing.
 */
export function runAdminAction({ database }, { actor, organizationId }, operation) {
  return database.runTransaction(async (transaction) => {
    await lockOrganization(transaction, organizationId);
    if (!(await isActiveAdmin(transaction, actor.id))) throw createAdminRequiredError();
    return operation(transaction);
  });
}
