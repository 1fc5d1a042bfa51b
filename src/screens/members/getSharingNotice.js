const notSyncedNotice = {
  tone: 'info',
  icon: 'cloud-upload-outline',
  title: 'This workspace hasn’t synced yet',
  message: 'You can invite people as soon as it has reached the server.',
};

const noticesByConnection = {
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    message: 'Changing who has access needs a connection.',
  },
  expired: {
    tone: 'warning',
    icon: 'lock-clock',
    title: 'Your session has ended',
    message: 'Sign in again to change who has access.',
  },
};

/** Returns the Banner props that say why membership cannot change now, or null when it can. */
export function getSharingNotice(workspace, connection) {
  if (!workspace.membershipId) return notSyncedNotice;
  return noticesByConnection[connection] ?? null;
}
