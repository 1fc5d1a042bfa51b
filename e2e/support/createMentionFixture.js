import { formatMentionToken } from '@fieldstone/domain';

import { createChatFixture } from './createChatFixture.js';

/** A `createChatFixture` whose owner mentions the member. The member also has an invitation. */
export async function createMentionFixture(server, options) {
  const fixture = await createChatFixture(server, options);
  const { member } = fixture;

  return {
    ...fixture,

    /** Posts in the chat, or as a comment on `row`. Resolves to the message's id. */
    async mentionMember(text, row) {
      const body = `${formatMentionToken(member.id)} ${text}`;
      const [id] = await fixture.receiveMessages([body], { mentions: [member.id], rowId: row?.id });
      return id;
    },

    async listUnreadKinds() {
      const { notifications } = await member.request('GET', '/notifications');
      return notifications.filter(({ read }) => !read).map(({ kind }) => kind);
    },
  };
}
