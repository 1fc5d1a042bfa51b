import { emitMessage } from '../../api/emitMessage.js';
import { claimBatch } from '../../database/batches.js';
import {
  deleteEntries,
  listMessageEntries,
  listPendingWorkspaceIds,
} from '../../database/outbox.js';
import { isReadStateItem, queues, queueTopics } from '../../database/queues.js';
import { syncRequested } from '../../store/syncSlice.js';
import { createStepRunner } from '../createStepRunner.js';
import { pushBatch, storeResults } from '../push.js';
import { readMessageQueue } from './readMessageQueue.js';
import { acceptsEvents, storeChatEvents } from './storeChatRecords.js';

const queue = queues.messages;
const isMessageCreation = ({ items }) => items[0].type === 'message.create';

/** Sends the message queue, at the same time as `createSyncRunner` pushes and pulls. */
export function createMessageRunner(session, timing) {
  const { database, socket, dispatch } = session;

  /** Returns false when the socket gave no final answer, so that the entry still has to be sent. */
  async function sendBySocket(workspaceId, entry, { signal }) {
    const [item] = entry.items;
    const timeout = timing.acknowledgementTimeout;
    const result = await emitMessage(socket, { workspaceId, item }, { timeout, signal });
    if (!result) return false;

    await database.write(async (transaction) => {
      if (result.status === 'ok') {
        await deleteEntries(transaction, [entry]);
        await storeChatEvents(transaction, [{ name: 'message:new', payload: result.message }]);
        transaction.reportChange(queueTopics[queue].changed, workspaceId);
        return;
      }
      const entries = [{ ...entry, items: JSON.stringify(entry.items) }];
      await storeResults(transaction, { workspaceId, queue, entries }, [result]);
    });
    // A refusal usually means that the row or the membership has changed.
    if (result.status !== 'ok') dispatch(syncRequested({ workspaceId }));
    return true;
  }

  async function sendByPush(workspaceId, transfer) {
    const batch = await database.write(async (transaction) => {
      const { blockedSequences } = await readMessageQueue(transaction, workspaceId);
      return claimBatch(transaction, { workspaceId, queue, blockedSequences }, session.createId);
    });
    if (!batch) return;
    await pushBatch(session, batch, transfer);
    // An acknowledged read marker already shows the outcome, and can wait for any later pull.
    const needsPull = batch.entries.some(({ items }) => !isReadStateItem(JSON.parse(items)[0]));
    if (needsPull) dispatch(syncRequested({ workspaceId }));
  }

  async function findNextStep(reader, skippedIds) {
    for (const workspaceId of await listPendingWorkspaceIds(reader, queue)) {
      if (skippedIds.has(workspaceId)) continue;
      const { readyEntries } = await readMessageQueue(reader, workspaceId);
      if (readyEntries.length === 0) continue;

      const usesSocket =
        socket.connected && (await canUseSocket(reader, workspaceId, readyEntries));
      const run = async (transfer) => {
        const isSent = usesSocket && (await sendBySocket(workspaceId, readyEntries[0], transfer));
        if (!isSent) await sendByPush(workspaceId, transfer);
      };
      return { workspaceId, run };
    }
    return null;
  }

  return createStepRunner(
    (skippedIds) => database.read((reader) => findNextStep(reader, skippedIds)),
    timing,
  );
}

async function canUseSocket(reader, workspaceId, [entry, ...laterEntries]) {
  if (!isMessageCreation(entry) || entry.batchId) return false;
  // One batch applies an edit or a deletion before anyone has seen the original text.
  if (laterEntries.some(({ recordId, batchId }) => batchId || recordId === entry.recordId)) {
    return false;
  }
  // The answer carries a sequence, which would put this message above one that still awaits its own.
  const acknowledgedEntries = await listMessageEntries(reader, workspaceId, {
    isAcknowledged: true,
  });
  return !acknowledgedEntries.some(isMessageCreation) && acceptsEvents(reader, workspaceId);
}
