/** `condition` is the second parameter of `useNotifications`. */
export const notificationFilters = [
  {
    key: 'all',
    label: 'All',
    icon: 'bell-outline',
    condition: {},
    emptyTitle: 'No notifications yet',
    emptyMessage: 'When someone mentions you or adds you to a workspace, you’ll see it here.',
  },
  {
    key: 'unread',
    label: 'Unread',
    icon: 'bell-badge-outline',
    condition: { isUnread: true },
    emptyTitle: 'You’re all caught up',
    emptyMessage: 'You have read every notification.',
  },
  {
    key: 'mentions',
    label: 'Mentions',
    icon: 'at',
    condition: { kind: 'mention' },
    emptyTitle: 'No mentions yet',
    emptyMessage: 'When someone types @ and your name in a chat or a comment, you’ll see it here.',
  },
  {
    key: 'invitations',
    label: 'Invitations',
    icon: 'account-plus-outline',
    condition: { kind: 'invite' },
    emptyTitle: 'No invitations yet',
    emptyMessage: 'When someone adds you to a workspace, you’ll see it here.',
  },
];
