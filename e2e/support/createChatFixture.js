import { randomUUID } from 'node:crypto';

import { createVisitsFixture } from './createVisitsFixture.js';

/** Returns `count` bodies, from "Note 1". */
export function createNotes(count) {
  return Array.from({ length: count }, (_, index) => `Note ${index + 1}`);
}

/** A `createVisitsFixture` with operations on its chat. `owner` is Marco Rossi, `member` Anna Weber. */
export async function createChatFixture(server, options) {
  const fixture = await createVisitsFixture(server, options);
  const { owner, member, workspace } = fixture;
  const pullWorkspace = () => owner.request('GET', `/sync/pull?workspaceId=${workspace.id}`);
  const listMessages = async () =>
    (await pullWorkspace()).messages.sort((first, second) => first.sequence - second.sequence);

  return {
    ...fixture,
    listMessages,
    listBodies: async () => (await listMessages()).map(({ body }) => body),

    /** Sends each of `bodies` as the owner. Resolves to the message ids. */
    async receiveMessages(bodies, data) {
      const items = bodies.map((body) => ({
        type: 'message.create',
        id: randomUUID(),
        data: { body, attachmentIds: [], mentions: [], ...data },
      }));
      await owner.push(workspace.id, items);
      return items.map(({ id }) => id);
    },

    async markAllRead(user) {
      const { sequence } = (await listMessages()).at(-1);
      await user.push(workspace.id, [{ type: 'readMarker.set', data: { sequence } }]);
    },

    /** Resolves to the body of the last message that the server knows the member to have read. */
    async getLastReadBody() {
      const { messages, readMarkers } = await pullWorkspace();
      const marker = readMarkers.find(({ userId }) => userId === member.id);
      return messages.find(({ sequence }) => sequence === marker?.sequence)?.body ?? null;
    },
  };
}
