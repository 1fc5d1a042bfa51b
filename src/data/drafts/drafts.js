// A draft is unsaved input, as any JSON value under an id that its form chooses. It never syncs.

/** Resolves to null when there is no draft. */
export async function getDraft(reader, draftId) {
  const draft = await reader.getFirst('SELECT data FROM drafts WHERE id = ?', [draftId]);
  return draft && JSON.parse(draft.data);
}

/** Replaces the draft, or deletes it when `data` is null. */
export async function writeDraft(transaction, { workspaceId, draftId, data }) {
  if (data === null) {
    await transaction.run('DELETE FROM drafts WHERE id = ?', [draftId]);
  } else {
    await transaction.run(
      'INSERT OR REPLACE INTO drafts (id, workspace_id, data) VALUES (?, ?, ?)',
      [draftId, workspaceId, JSON.stringify(data)],
    );
  }
  transaction.reportChange('drafts', workspaceId);
}

/** Runs `writeDraft` in a transaction of its own. */
export function saveDraft(session, draft) {
  return session.database.write((transaction) => writeDraft(transaction, draft));
}
