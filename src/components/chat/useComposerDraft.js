import { useRef } from 'react';
import { editMessage, sendMessage } from '../../data/chat/messageCommands.js';
import { useDraftStore } from '../../data/drafts/draftHooks.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { emptyDraft, getDraftId, isDraftEmpty, removeSentDraft } from './composerDraft.js';
import { convertToMessage } from './mentionText.js';

/** Holds a composer's stored draft. `submitDraft()` sends it, or saves the edit that it holds. */
export function useComposerDraft({ workspaceId, rowId, initialDraft, onSent }) {
  const draftId = getDraftId({ workspaceId, rowId });
  const { data, error, store } = useDraftStore({ workspaceId, draftId, initialData: initialDraft });
  const sending = useCommand(sendMessage);
  const editing = useCommand(editMessage);
  const isSubmittingRef = useRef(false);
  const commandErrorMessage = sending.errorMessage ?? editing.errorMessage;
  const getDraft = () => store.getState().data ?? emptyDraft;

  function updateDraft(update) {
    const draft = update(getDraft());
    store.setData(isDraftEmpty(draft) ? null : draft);
    if (sending.error) sending.reset();
    if (editing.error) editing.reset();
  }

  async function sendDraft(draft) {
    const { content, files, replyToId } = draft;
    const message = { ...convertToMessage(content), replyToId, files };
    const outcome = await sending.run({ workspaceId, rowId, draftId, ...message });
    if (!outcome.isOk) return;
    updateDraft((currentDraft) => removeSentDraft(currentDraft, draft));
    onSent?.(outcome.result);
  }

  async function saveEdit({ messageId, content }) {
    const outcome = await editing.run({ workspaceId, messageId, ...convertToMessage(content) });
    if (outcome.isOk) updateDraft((draft) => ({ ...draft, edit: null }));
  }

  async function submitDraft() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const draft = getDraft();
    await (draft.edit ? saveEdit(draft.edit) : sendDraft(draft));
    isSubmittingRef.current = false;
  }

  return {
    draft: data ?? emptyDraft,
    updateDraft,
    submitDraft,
    errorMessage: commandErrorMessage ?? (error && 'This draft could not be saved on the device'),
  };
}
