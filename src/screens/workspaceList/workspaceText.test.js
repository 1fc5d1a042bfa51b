import { describeActivity, describeUnread } from './workspaceText.js';

const lastMessage = {
  authorName: 'Priya Nair',
  text: 'Roof is\ndone',
  sentAt: '2024-05-21T09:00Z',
};
const lastActivity = { authorName: 'Tom Becker', rowTitle: 'Depot', at: '2024-05-21T10:00Z' };

test('counts mentions and unread messages', () => {
  expect(describeUnread({ mentionCount: 2, unreadCount: 5 })).toBe('2 mentions · 5 unread');
});

test('says nothing about unread messages when there are none', () => {
  expect(describeUnread({ mentionCount: 0, unreadCount: 0 })).toBe('');
});

test('a tile shows a row change that is later than the read messages', () => {
  expect(describeActivity({ lastMessage, lastActivity, unreadCount: 0 }, 'anna')).toEqual({
    text: 'Tom edited “Depot”',
    at: '2024-05-21T10:00Z',
  });
});

test('a tile shows an unread message on one line, before a later row change', () => {
  expect(describeActivity({ lastMessage, lastActivity, unreadCount: 1 }, 'anna')).toEqual({
    text: 'Priya: Roof is done',
    at: '2024-05-21T09:00Z',
  });
});

test('a tile counts the files of a message without text', () => {
  const message = { ...lastMessage, isOwn: true, text: '', attachmentCount: 3 };

  expect(describeActivity({ lastMessage: message }, 'anna').text).toBe('You sent 3 files');
});
