import { refreshProjections } from '../../../database/refreshProjections.js';
import { storeServerRecords } from '../../../database/serverRecords.js';
import { storeChatRecords } from '../../../sync/messages/storeChatRecords.js';
import { createWorkspace } from '../../workspaces/workspaceCommands.js';

/** Creates a workspace with one `colleague`, and stores records in it as a pull would. */
export async function createChatFixture(session) {
  const workspace = { name: 'Site visits', kind: 'activity', color: '#007e76' };
  const workspaceId = await createWorkspace(session, workspace);
  const colleague = { id: session.createId(), userId: session.createId(), role: 'editor' };
  let lastSequence = 0;

  function renameColleague(displayName) {
    return session.database.write(async (transaction) => {
      const records = [{ ...colleague, displayName, status: 'active' }];
      await storeServerRecords(transaction, { workspaceId, type: 'member', records });
      await refreshProjections(transaction, workspaceId, [
        { recordType: 'member', recordId: colleague.id },
      ]);
    });
  }

  function receiveRecords(page) {
    return session.database.write(async (transaction) => {
      const targets = await storeChatRecords(transaction, workspaceId, page);
      await refreshProjections(transaction, workspaceId, targets);
    });
  }

  function createMessage(properties) {
    lastSequence += 1;
    return {
      id: session.createId(),
      rowId: null,
      replyToId: null,
      authorId: colleague.userId,
      body: `Message ${lastSequence}`,
      attachmentIds: [],
      mentions: [],
      reactions: {},
      sequence: lastSequence,
      revision: lastSequence,
      sentAt: new Date(Date.UTC(2025, 0, 1, 0, lastSequence)).toISOString(),
      editedAt: null,
      deletedAt: null,
      ...properties,
    };
  }

  await renameColleague('Marco Rossi');
  return {
    workspaceId,
    colleague,
    renameColleague,
    receiveRecords,

    /** Takes the properties of each message that differ from the defaults. Resolves to the records. */
    async receiveMessages(propertyList) {
      const messages = propertyList.map(createMessage);
      await receiveRecords({ messages });
      return messages;
    },
  };
}
