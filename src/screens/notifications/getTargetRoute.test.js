import { getTargetRoute } from './getTargetRoute.js';

const mention = { workspaceId: 'w1', refType: 'message', refId: 'm1', rowId: null };
const comment = { ...mention, rowId: 'r1', tableId: 't1' };

test('a chat mention opens the chat at its message', () => {
  expect(getTargetRoute(mention, { isCompact: false })).toEqual({
    pathname: '/workspaces/[workspaceId]/chat',
    params: { workspaceId: 'w1', messageId: 'm1' },
  });
});

test('a comment opens its row beside the table on a tablet', () => {
  expect(getTargetRoute(comment, { isCompact: false })).toEqual({
    pathname: '/workspaces/[workspaceId]',
    params: { workspaceId: 'w1', tableId: 't1', rowId: 'r1', commentId: 'm1' },
  });
});

test('a comment opens its row as a screen on a phone', () => {
  expect(getTargetRoute(comment, { isCompact: true }).pathname).toBe(
    '/workspaces/[workspaceId]/rows/[rowId]',
  );
});

test('an invitation opens its workspace', () => {
  const invitation = { workspaceId: 'w1', refType: 'workspace', refId: 'w1' };

  expect(getTargetRoute(invitation, { isCompact: true })).toEqual({
    pathname: '/workspaces/[workspaceId]',
    params: { workspaceId: 'w1' },
  });
});
