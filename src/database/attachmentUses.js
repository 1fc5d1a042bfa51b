/**
 * Replaces what these rows or messages hold in `attachment_uses`. The server keeps a file that was
 * removed from a row, for the row's history; this table says which files members can still see.
 *
 * @param {{ id: string, tableId?: string, attachmentIds: string[] }[]} records
 */
export async function storeAttachmentUses(transaction, workspaceId, records) {
  if (records.length === 0) return;
  const { changes } = await transaction.run(
    'DELETE FROM attachment_uses WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map(({ id }) => id))],
  );
  const tuples = records.flatMap(({ id, tableId = null, attachmentIds }) =>
    attachmentIds.map((attachmentId) => [id, attachmentId, tableId]),
  );
  if (tuples.length > 0) {
    await transaction.run(
      `INSERT OR IGNORE INTO attachment_uses (workspace_id, record_id, attachment_id, table_id)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [workspaceId, JSON.stringify(tuples)],
    );
  }
  if (changes + tuples.length > 0) transaction.reportChange('attachmentUses', workspaceId);
}

/** An SQL condition: a message, or a row of a table that is not deleted, holds `attachments.id`. */
export const isAttachmentUsedSql = `EXISTS (
  SELECT 1 FROM attachment_uses WHERE attachment_id = attachments.id AND NOT EXISTS (
    SELECT 1 FROM structure
    WHERE structure.id = table_id AND type = 'table' AND data ->> 'deletedAt' IS NOT NULL))`;
