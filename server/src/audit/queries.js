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
