// A draft is unsaved input, as any JSON value under an id that its form chooses. It never syncs.

/** Resolves to null when there is no draft. */
export async function getDraft(reader, draftId) {
  const draft = await reader.getFirst('SELECT data FROM drafts WHERE id = ?', [draftId]);
  return draft && JSON.parse(draft.data);
}

export function saveDraft(session, { workspaceId, draftId, data }) {
  return session.database.write(async (transaction) => {
    await transaction.run(
      'INSERT OR REPLACE INTO drafts (id, workspace_id, data) VALUES (?, ?, ?)',
      [draftId, workspaceId, JSON.stringify(data)],
    );
    transaction.reportChange('drafts', workspaceId);
  });
}

export function deleteDraft(session, { workspaceId, draftId }) {
  return session.database.write(async (transaction) => {
    await transaction.run('DELETE FROM drafts WHERE id = ?', [draftId]);
    transaction.reportChange('drafts', workspaceId);
  });
}
