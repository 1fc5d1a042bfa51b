import { getDraft, writeDraft } from './drafts.js';

/** Replaces a draft with `update(data)` in one transaction. Null stands for no draft. */
export function updateDraft(session, { workspaceId, draftId, update }) {
  return session.database.write(async (transaction) => {
    const data = update(await getDraft(transaction, draftId));
    await writeDraft(transaction, { workspaceId, draftId, data });
  });
}
