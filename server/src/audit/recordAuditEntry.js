import { auditActions } from './actions.js';
import { insertAuditEntries } from './queries.js';

function getActorName(actor) {
  if (!actor) return 'The server operator';
  return actor.label ? `The API key “${actor.label}”` : (actor.displayName ?? actor.email);
}

/** Includes the address, because anyone can choose any display name. */
export function describePerson({ displayName, email }) {
  return displayName ? `${displayName} (${email})` : email;
}

export function describeDevice(device) {
  return device?.model || 'an unknown device';
}

/** Returns the stored form of an entry for `recordAuditEntry`. */
export function formatAuditEntry(entry) {
  const { organizationId, actor, action, target, workspace, details, at } = entry;
  if (!auditActions[action]) throw new Error(`action must be in auditActions, got "${action}"`);
  const { category, describe } = auditActions[action];
  const actorName = getActorName(actor);
  const predicate = describe({ ...details, target: target.name, workspace: workspace?.name });
  return {
    organizationId,
    at,
    category,
    action,
    actorId: actor?.id,
    actorName,
    actorEmail: actor?.email,
    targetId: target.id,
    // JSON input for PostgreSQL must not contain a lone surrogate.
    target: target.name.toWellFormed(),
    workspaceId: workspace?.id,
    description: `${actorName} ${predicate}.`.toWellFormed(),
  };
}

/** Like `recordAuditEntry`, with one INSERT for all entries. */
export async function recordAuditEntries(transaction, entries) {
  const rows = entries.filter((entry) => entry.organizationId).map(formatAuditEntry);
  if (rows.length > 0) await insertAuditEntries(transaction, rows);
}

/**
 * Appends to an organization's audit log. Call it in the transaction of the action.
 *
 * @param {object} entry
 * @param {string | null} entry.organizationId Without an organization nothing is recorded.
 * @param {object | null} entry.actor A user, an API key `{id, label}`, or null for the operator.
 * @param {string} entry.action A key of `auditActions`.
 * @param {{id?: string, name: string}} entry.target
 * @param {{id: string, name: string}} [entry.workspace]
 * @param {object} [entry.details] Further values for the action's sentence.
 * @param {string} [entry.at] Defaults to the current time.
 */
export function recordAuditEntry(transaction, entry) {
  return recordAuditEntries(transaction, [entry]);
}
