// The workspace's creator has no device and makes these changes through the API.

export const memberActions = {
  /** Also invites a removed member again. */
  changeRole: {
    weight: 6,
    async run({ account }, { creator, workspaceId, random }) {
      const role = random.pick([...Array(5).fill('owner'), 'editor', 'editor', 'viewer']);
      const membersPath = `/workspaces/${workspaceId}/members`;
      account.membership = account.membership
        ? await creator.request('PATCH', `${membersPath}/${account.membership.id}`, { role })
        : await creator.request('POST', membersPath, { email: account.user.email, role });
    },
  },

  removeMember: {
    weight: 1,
    async run({ account }, { creator, workspaceId }) {
      if (!account.membership) return;
      await creator.request(
        'DELETE',
        `/workspaces/${workspaceId}/members/${account.membership.id}`,
      );
      account.membership = null;
    },
  },
};
