import { randomUUID } from 'node:crypto';

import { formatMentionToken } from '@fieldstone/domain';

import { sendMessage } from '../../../src/data/chat/messageCommands.js';
import { getMessageWindow } from '../../../src/data/chat/messageQueries.js';
import { getInitialRange } from '../../../src/data/chat/messageRanges.js';
import { getChatReadState } from '../../../src/data/chat/readStateQueries.js';
import { listNotifications } from '../../../src/data/notifications/notificationQueries.js';
import { waitUntil } from '../../support/waitUntil.js';
import { queryDatabase } from './serverDatabase.js';
import { setUpScenarios } from './setUpScenarios.js';

/** Returns the `body` and `mentions` of a message that starts with a mention of `user`. */
export function createMention(user, text) {
  return { body: `${formatMentionToken(user.id)} ${text}`, mentions: [user.id] };
}

export function waitForSocket(device) {
  return waitUntil(() => device.runtime.getSession().socket.connected && device.isIdle());
}

async function addChatCommands(device, workspaceId) {
  const getMessages = async (rowId) =>
    (await device.read(getMessageWindow, { workspaceId, rowId }, getInitialRange(null))).messages;

  await waitForSocket(device);
  return Object.assign(device, {
    getMessages,
    getBodies: async (rowId) => (await getMessages(rowId)).map((message) => message.body),
    getReadState: () => device.read(getChatReadState, workspaceId),
    getMentions: async () =>
      (await device.read(listNotifications, 100)).notifications.filter(
        (notification) => notification.kind === 'mention',
      ),
    send: (parameters) => device.run(sendMessage, { workspaceId, ...parameters }),
    runOnMessage: (command, messageId, parameters) =>
      device.run(command, { workspaceId, messageId, ...parameters }),
  });
}

/** Like `setUpScenarios`, with chat commands on each device, whose socket is connected. */
export function setUpChatScenarios() {
  const createScenario = setUpScenarios();

  return async function createChatScenario(options) {
    const scenario = await createScenario(options);
    const { server, owner, workspaceId } = scenario;
    await addChatCommands(scenario.device, workspaceId);

    return {
      ...scenario,
      addDevice: async (user) => addChatCommands(await scenario.addDevice(user), workspaceId),

      /** Posts as the owner through the API, and resolves to the message's id. */
      async postAsOwner(content) {
        const id = randomUUID();
        const data = { attachmentIds: [], mentions: [], ...content };
        await owner.push(workspaceId, [{ type: 'message.create', id, data }]);
        return id;
      },

      async getServerBodies() {
        const sql = 'SELECT body FROM messages WHERE workspace_id = $1 ORDER BY sequence';
        return (await queryDatabase(server, sql, [workspaceId])).map(({ body }) => body);
      },

      async countServerMentions() {
        const sql = "SELECT id FROM notifications WHERE workspace_id = $1 AND kind = 'mention'";
        return (await queryDatabase(server, sql, [workspaceId])).length;
      },
    };
  };
}

/** Holds the server's next response on `path`. `hasStarted()` tells whether it is being held. */
export function holdNextResponse(device, path) {
  let release;
  let hasStarted = false;
  const released = new Promise((resolve) => (release = resolve));
  device.interceptOnce(path, async (request, forward) => {
    const response = await forward(request);
    hasStarted = true;
    await released;
    return response;
  });
  return { release, hasStarted: () => hasStarted };
}

/** Returns an array that collects the paths of the device's HTTP requests from now on. */
export function recordRequestPaths(device) {
  const paths = [];
  device.intercept(null, (request, forward) => {
    paths.push(request.path);
    return forward(request);
  });
  return paths;
}
