import { describePerson, recordAuditEntry } from '../audit/recordAuditEntry.js';

/** `member` has the role that results from the change. */
export function auditMemberChange(transaction, { action, actor, workspace, member }) {
  return recordAuditEntry(transaction, {
    organizationId: workspace.organizationId,
    actor,
    action,
    target: { id: member.userId, name: describePerson(member) },
    workspace,
    details: { role: member.role, isGuest: member.isGuest },
  });
}
