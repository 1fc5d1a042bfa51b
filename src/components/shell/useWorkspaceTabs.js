import { useChatReadState } from '../../data/chat/chatHooks.js';
import { workspaceTabs } from './destinations.js';

/** Returns the workspace's tabs, with the number of unread messages on Chat. */
export function useWorkspaceTabs(workspaceId) {
  const unreadCount = useChatReadState(workspaceId).data?.unreadCount ?? 0;
  const chatBadge = unreadCount > 0 && {
    badgeCount: unreadCount,
    badgeHint: `${unreadCount} unread`,
  };
  return workspaceTabs.map((tab) => (tab.key === 'chat' ? { ...tab, ...chatBadge } : tab));
}
