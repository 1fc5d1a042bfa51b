import { formatSearchQuery, listSearchWords } from './searchWords.js';

/** A search first reads this many of the newest entries for each one that it has to return. */
const SCANNED_ENTRIES_PER_RESULT = 100;

const ENTRY_COLUMNS = `id::text, created_at AS "at", category, action, actor_id AS "actorId",
  actor_name AS "actorName", actor_email AS "actorEmail", target_id AS "targetId", target,
  workspace_id AS "workspaceId", description`;

const MATCHES_FILTERS = `organization_id = $1
  AND ($2::uuid IS NULL OR actor_id = $2)
  AND ($3::text IS NULL OR category = $3)
  AND ($4::text IS NULL OR action = $4)
  AND ($5::timestamptz IS NULL OR created_at >= $5)
  AND ($6::timestamptz IS NULL OR created_at < $6)
  AND ($7::bigint IS NULL OR (created_at, id) <
    ((SELECT created_at FROM audit_entries WHERE id = $7 AND organization_id = $1), $7))`;

const NEWEST_FIRST = 'ORDER BY created_at DESC, entries.id DESC';
const FILTERED_ENTRIES = `audit_entries AS entries WHERE ${MATCHES_FILTERS} ${NEWEST_FIRST}`;

export async function insertAuditEntries(database, entries) {
  const records = entries.map((entry) => ({
    ...entry,
    words: listSearchWords(`${entry.description} ${entry.actorEmail ?? ''}`),
  }));
  await database.query(
    `INSERT INTO audit_entries (organization_id, created_at, category, action, actor_id, actor_name,
       actor_email, target_id, target, workspace_id, description, search_words)
     SELECT "organizationId", coalesce("at", clock_timestamp()), category, action, "actorId",
       "actorName", "actorEmail", "targetId", target, "workspaceId", description,
       array_to_tsvector(words)
     FROM json_to_recordset($1) AS entries ("organizationId" uuid, "at" timestamptz, category text,
       action text, "actorId" uuid, "actorName" text, "actorEmail" text, "targetId" uuid,
       target text, "workspaceId" uuid, description text, words text[])`,
    [JSON.stringify(records)],
  );
}

/**
 * Frequent words fill a page from the newest entries, and rare ones need the search index. The
 * planner misjudges which applies, and either mistake reads most of the log, so this tries both.
 */
async function searchEntries(database, { filterValues, searchQuery, limit }) {
  const scanLimit = limit * SCANNED_ENTRIES_PER_RESULT;
  const recentMatches = await database.queryRows(
    `SELECT ${ENTRY_COLUMNS} FROM (SELECT * FROM ${FILTERED_ENTRIES} LIMIT $8) AS entries
     WHERE search_words @@ $9::tsquery ${NEWEST_FIRST} LIMIT $10`,
    [...filterValues, scanLimit, searchQuery, limit],
  );
  if (recentMatches.length === limit) return recentMatches;

  const olderEntry = await database.queryRow(
    `SELECT id FROM ${FILTERED_ENTRIES} OFFSET $8 LIMIT 1`,
    [...filterValues, scanLimit],
  );
  if (!olderEntry) return recentMatches;

  // MATERIALIZED rules out a scan by time, and the subquery hides the words from the estimate.
  return database.queryRows(
    `WITH entries AS MATERIALIZED (
       SELECT id, created_at FROM audit_entries
       WHERE ${MATCHES_FILTERS} AND search_words @@ (SELECT $8::tsquery)
     )
     SELECT ${ENTRY_COLUMNS} FROM audit_entries AS entries
     WHERE id IN (SELECT id FROM entries ${NEWEST_FIRST} LIMIT $9) ${NEWEST_FIRST}`,
    [...filterValues, searchQuery, limit],
  );
}

/** Newest first. `beforeId` is the last entry of the previous page. */
export async function listAuditEntries(database, filters) {
  const { organizationId, search, actorId, category, action, from, to, beforeId, limit } = filters;
  const filterValues = [organizationId, actorId, category, action, from, to, beforeId];
  const searchQuery = formatSearchQuery(search);
  if (searchQuery) return searchEntries(database, { filterValues, searchQuery, limit });
  // A search for only punctuation or symbols has no word that an entry could match.
  if (search?.trim()) return [];
  return database.queryRows(`SELECT ${ENTRY_COLUMNS} FROM ${FILTERED_ENTRIES} LIMIT $8`, [
    ...filterValues,
    limit,
  ]);
}
