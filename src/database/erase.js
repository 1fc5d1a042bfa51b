import { retainUnsentFields } from './retainedFields.js';
import { discardDraftFiles, queueAcceptedUploads } from './uploads.js';

const syncedTables = [
  'server_records',
  'pull_states',
  'structure',
  'latest_rows',
  'message_index',
  'notification_index',
  'attachment_uses',
];

/** Deletes everything that the device holds of a workspace, except its failed entries. */
export async function deleteWorkspaceData(transaction, workspaceId) {
  await queueAcceptedUploads(transaction);
  await discardDraftFiles(transaction, workspaceId);
  await transaction.run(
    'DELETE FROM row_index WHERE table_key IN (SELECT key FROM structure WHERE workspace_id = ?)',
    [workspaceId],
  );
  for (const table of [...syncedTables, 'outbox', 'drafts', 'retained_fields']) {
    await transaction.run(`DELETE FROM ${table} WHERE workspace_id = ?`, [workspaceId]);
  }
  for (const topic of [
    'structure',
    'rows',
    'outbox',
    'drafts',
    'downloads',
    'messages',
    'comments',
    'readMarkers',
    'notifications',
    'attachments',
    'messageOutbox',
  ]) {
    transaction.reportChange(topic, workspaceId);
  }
}

/** Deletes everything that the server also has. Pending entries, failed entries and drafts stay. */
export async function deleteSyncedData(transaction) {
  await retainUnsentFields(transaction);
  await queueAcceptedUploads(transaction);
  for (const table of [...syncedTables, 'row_index']) await transaction.run(`DELETE FROM ${table}`);
  await transaction.run('DELETE FROM outbox WHERE is_acknowledged = 1');
}
