import { formatMessageBody } from '@fieldstone/domain';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/AdapterContext.js';
import {
  deleteMessage,
  discardMessage,
  retryMessage,
  toggleReaction,
} from '../../data/chat/messageCommands.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useSession } from '../../data/runtime/RuntimeContext.js';
import { useConfirm, useToast } from '../ui/index.js';

function describeDeletion({ rowId, delivery, attachmentIds }) {
  const noun = rowId ? 'comment' : 'message';
  const subject = attachmentIds.length > 0 ? `The ${noun} and its files` : `The ${noun}`;
  const outcome = delivery === 'failed' ? 'from this device' : 'for everyone';
  return {
    title: `Delete this ${noun}?`,
    message: `${subject} will be removed ${outcome}.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

/**
 * Returns `{ react(message, emoji), copy(message), retry(message), remove(message) }` with a stable
 * identity. `remove` asks first, and each shows its own failure.
 */
export function useMessageCommands(workspaceId, getName) {
  const session = useSession();
  const { clipboard } = useAdapters();
  const confirm = useConfirm();
  const showToast = useToast();

  return useMemo(() => {
    const showError = (error) => showToast(getErrorMessage(error), { tone: 'error' });
    const runCommand = (command, message, parameters) =>
      command(session, { workspaceId, messageId: message.id, ...parameters }).catch(showError);

    return {
      react: (message, emoji) => runCommand(toggleReaction, message, { emoji }),
      retry: (message) => runCommand(retryMessage, message),
      copy: ({ body }) =>
        clipboard
          .setText(formatMessageBody(body, getName))
          .then(() => showToast('Copied'), showError),
      async remove(message) {
        if (!(await confirm(describeDeletion(message)))) return;
        await runCommand(message.delivery === 'failed' ? discardMessage : deleteMessage, message);
      },
    };
  }, [session, workspaceId, getName, clipboard, confirm, showToast]);
}
