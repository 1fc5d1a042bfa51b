import { formatMentionToken, reactionEmojis } from '@fieldstone/domain';

import {
  deleteMessage,
  editMessage,
  markChatRead,
  sendMessage,
  toggleReaction,
} from '../../../../src/data/chat/messageCommands.js';
import { getMessageWindow } from '../../../../src/data/chat/messageQueries.js';
import { markAllNotificationsRead } from '../../../../src/data/notifications/notificationCommands.js';
import { listFailedEntries } from '../../../../src/database/failedEntries.js';
import { pickTextFile } from '../../support/pickTextFile.js';
import { pickRecords } from './pickRecords.js';

// Few messages, so that devices often act on the same one.
const recentRange = { olderCount: 6, newerCount: 0 };

/** Picks the chat, or less often the comments of a row, and returns its recent messages. */
async function pickThread(device, world) {
  const { workspaceId, random } = world;
  const { rowId = null } = random.drawChance(0.3) ? await pickRecords(device, world) : {};
  const { messages } = await device.read(getMessageWindow, { workspaceId, rowId }, recentRange);
  return { rowId, messages };
}

function createContent({ random, takeNumber, participants }) {
  const mentions = participants
    .filter(() => random.drawChance(0.2))
    .map(({ account }) => account.user.id);
  return {
    body: [...mentions.map(formatMentionToken), `Text ${takeNumber()}`].join(' '),
    mentions,
  };
}

function createMessageAction({ weight, isOwnOnly, runOnMessage }) {
  return {
    weight,
    async run(participant, world) {
      const { messages } = await pickThread(participant.device, world);
      const message = world.random.pick(messages.filter(({ isOwn }) => isOwn || !isOwnOnly));
      if (!message) return;
      const target = { workspaceId: world.workspaceId, messageId: message.id };
      await runOnMessage(participant, world, target);
    },
  };
}

export const chatActions = {
  sendMessage: {
    weight: 24,
    async run({ device }, world) {
      const { workspaceId, random, takeNumber } = world;
      const { rowId, messages } = await pickThread(device, world);
      const replyToId = random.drawChance(0.3) ? random.pick(messages)?.id : null;
      const files = [];
      while (files.length < 3 && random.drawChance(0.2)) {
        files.push(await pickTextFile(device, `File ${takeNumber()}`));
      }
      await device.run(sendMessage, {
        workspaceId,
        rowId,
        replyToId,
        files,
        ...createContent(world),
      });
    },
  },

  editMessage: createMessageAction({
    weight: 5,
    isOwnOnly: true,
    runOnMessage: ({ device }, world, target) =>
      device.run(editMessage, { ...target, ...createContent(world) }),
  }),

  deleteMessage: createMessageAction({
    weight: 3,
    isOwnOnly: true,
    async runOnMessage({ device, ledger }, world, target) {
      // Deleting a message also discards the failed changes to it. Both calls queue at once, so
      // that no sync step falls between them.
      const [entriesBefore] = await Promise.all([
        device.read(listFailedEntries, { recordId: target.messageId }),
        device.run(deleteMessage, target),
      ]);
      const remainingIds = (await device.read(listFailedEntries)).map(({ id }) => id);
      ledger.resolvedEntries.push(...entriesBefore.filter(({ id }) => !remainingIds.includes(id)));
    },
  }),

  toggleReaction: createMessageAction({
    weight: 6,
    isOwnOnly: false,
    runOnMessage: ({ device }, { random }, target) =>
      device.run(toggleReaction, { ...target, emoji: random.pick(reactionEmojis.slice(0, 2)) }),
  }),

  markChatRead: {
    weight: 5,
    run: ({ device }, { workspaceId }) => device.run(markChatRead, { workspaceId }),
  },

  markNotificationsRead: { weight: 2, run: ({ device }) => device.run(markAllNotificationsRead) },

  /** Acknowledgements time out meanwhile, and events arrive after the pulls that cover them. */
  delaySocketEvents: {
    weight: 5,
    run: ({ device }, { random }) => setTimeout(device.holdSocketEvents(), random.getInteger(600)),
  },
};
