import { updateMemberStatus } from '../../../src/admin/users/queries.js';
import { insertApiKey } from '../../../src/apiKeys/queries.js';
import { generateApiKey } from '../../../src/apiKeys/service.js';
import { describePerson, recordAuditEntries } from '../../../src/audit/recordAuditEntry.js';
import { getSeedId } from '../definitions.js';
import { getTime, seedActivity, seedDevices, seedWorkspaceHistory } from './history.js';
import { DEACTIVATED_MEMBER_NAME } from './staff.js';

/** Times are in days before now. The keys themselves are random and are not kept. */
const apiKeys = [
  { label: 'Old reporting script', isReadOnly: true, createdAt: 40, usedAt: 9.3, revokedAt: 9.1 },
  { label: 'Accounting export', isReadOnly: true, names: ['Expenses'], createdAt: 33, usedAt: 0.3 },
  {
    label: 'Work order import',
    isReadOnly: false,
    names: ['City Works contract', 'Fleet maintenance'],
    createdAt: 21,
    usedAt: 0.01,
  },
  {
    label: 'Management dashboard',
    isReadOnly: true,
    names: ['Fire safety checks', 'Site visits'],
    createdAt: 9,
    usedAt: 0.05,
  },
];

/** Returns the key's audit entries. */
async function seedApiKey({ transaction, organizationId, users }, definition) {
  const { label, isReadOnly, names, createdAt, usedAt, revokedAt } = definition;
  const actor = users.sofia;
  const { id, workspaces } = await insertApiKey(transaction, {
    ...generateApiKey(),
    organizationId,
    label,
    isReadOnly,
    workspaceIds: names?.map((name) => getSeedId(name)),
    createdBy: actor.id,
  });
  await transaction.query(
    'UPDATE api_keys SET created_at = $2, last_used_at = $3, revoked_at = $4 WHERE id = $1',
    [id, getTime(createdAt), getTime(usedAt), revokedAt && getTime(revokedAt)],
  );

  const target = { id, name: label };
  const details = { isReadOnly, workspaces, ipAddress: '203.0.113.24' };
  const creation = { actor, action: 'key.create', target, details, at: getTime(createdAt) };
  if (!revokedAt) return [creation];
  return [
    creation,
    { actor, action: 'key.revoke', target, at: getTime(revokedAt) },
    { actor: { id, label }, action: 'key.useRevoked', target, details, at: getTime(0.4) },
  ];
}

/** Returns the audit entries. */
async function seedAdminActions({ transaction, organizationId, users }) {
  const leaver = users[DEACTIVATED_MEMBER_NAME];
  const toTarget = (user) => ({ id: user.id, name: describePerson(user) });
  const deactivatedAt = getTime(3.1);
  await updateMemberStatus(transaction, { organizationId, userId: leaver.id, isActive: false });
  await transaction.query('UPDATE sessions SET revoked_at = $2 WHERE user_id = $1', [
    leaver.id,
    deactivatedAt,
  ]);
  return [
    {
      actor: users.anna,
      action: 'user.grantAdmin',
      target: toTarget(users.sofia),
      at: getTime(48),
    },
    { actor: users.sofia, action: 'user.deactivate', target: toTarget(leaver), at: deactivatedAt },
  ];
}

/** Gives the organization a past: devices, API keys, daily activity and the audit log. */
export async function seedConsole(seeder, workspaces) {
  const { transaction, organizationId } = seeder;
  const entries = [...(await seedDevices(seeder)), ...(await seedAdminActions(seeder))];
  for (const [index, workspace] of workspaces.entries()) {
    entries.push(...(await seedWorkspaceHistory(seeder, workspace, index)));
    await seedActivity(transaction, workspace);
  }
  for (const apiKey of apiKeys) entries.push(...(await seedApiKey(seeder, apiKey)));
  await recordAuditEntries(
    transaction,
    entries.map((entry) => ({ ...entry, organizationId })),
  );
}
