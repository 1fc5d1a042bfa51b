import { indexById } from './collections.js';

// A sign-out erases all structure. If the workspace is gone at the next sign-in, no pull brings the
// fields back, and the failed list could show unsent values only as bare data and choice ids.

const unsentFieldIdsSql = `SELECT item.value ->> 'fieldId' FROM outbox, json_each(outbox.items) AS item
  WHERE is_acknowledged = 0 AND item.value ->> 'fieldId' IS NOT NULL`;

/** Keeps the definitions of the fields that pending entries write to, and of no others. */
export async function retainUnsentFields(transaction) {
  await transaction.run(`DELETE FROM retained_fields WHERE id NOT IN (${unsentFieldIdsSql})`);
  await transaction.run(
    `INSERT OR REPLACE INTO retained_fields (id, workspace_id, data)
     SELECT id, workspace_id, data FROM structure
     WHERE type = 'field' AND id IN (${unsentFieldIdsSql})`,
  );
}

/** Returns a Map from id to each field of a workspace that the last sign-out retained. */
export async function getRetainedFields(reader, workspaceId) {
  const fields = await reader.getAll('SELECT data FROM retained_fields WHERE workspace_id = ?', [
    workspaceId,
  ]);
  return indexById(fields.map(({ data }) => JSON.parse(data)));
}
