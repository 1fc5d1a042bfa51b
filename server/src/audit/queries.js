import { createSearchPatterns } from '../database/searchPatterns.js';

export async function insertAuditEntries(database, entries) {
  await database.query(
    `INSERT INTO audit_entries (organization_id, created_at, category, action, actor_id, actor_name,
       actor_email, target_id, target, workspace_id, description)
     SELECT "organizationId", coalesce("at", clock_timestamp()), category, action, "actorId",
       "actorName", "actorEmail", "targetId", target, "workspaceId", description
     FROM json_to_recordset($1) AS entries ("organizationId" uuid, "at" timestamptz, category text,
       action text, "actorId" uuid, "actorName" text, "actorEmail" text, "targetId" uuid,
       target text, "workspaceId" uuid, description text)`,
    [JSON.stringify(entries)],
  );
}

/** Newest first. `beforeId` is the last entry of the previous page. */
export function listAuditEntries(database, filters) {
  const { organizationId, search, actorId, category, action, from, to, beforeId, limit } = filters;
  const patterns = createSearchPatterns(search);
  // An index cannot serve LIKE ALL, so each pattern is a condition of its own.
  const searchConditions = patterns.map((pattern, index) => `AND search_text LIKE $${index + 9}`);
  return database.queryRows(
    `SELECT id::text, created_at AS "at", category, action, actor_id AS "actorId",
       actor_name AS "actorName", actor_email AS "actorEmail", target_id AS "targetId", target,
       workspace_id AS "workspaceId", description
     FROM audit_entries
     WHERE organization_id = $1
       AND ($2::uuid IS NULL OR actor_id = $2)
       AND ($3::text IS NULL OR category = $3)
       AND ($4::text IS NULL OR action = $4)
       AND ($5::timestamptz IS NULL OR created_at >= $5)
       AND ($6::timestamptz IS NULL OR created_at < $6)
       AND ($7::bigint IS NULL OR (created_at, id) <
         ((SELECT created_at FROM audit_entries WHERE id = $7 AND organization_id = $1), $7))
       ${searchConditions.join(' ')}
     ORDER BY created_at DESC, audit_entries.id DESC LIMIT $8`,
    [organizationId, actorId, category, action, from, to, beforeId, limit, ...patterns],
  );
}
