import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { savePolicy } from '../organizations/queries.js';
import { runAdminAction } from './runAdminAction.js';

export function updatePolicy(context, admin, { allowsGuestInvitations }) {
  const policy = { allowsGuestInvitations };
  return runAdminAction(context, admin, async (transaction) => {
    if (await savePolicy(transaction, { organizationId: admin.organizationId, ...policy })) {
      await recordAuditEntry(transaction, {
        ...admin,
        action: 'policy.update',
        target: { name: 'Guest invitations' },
        details: policy,
      });
    }
    return policy;
  });
}
