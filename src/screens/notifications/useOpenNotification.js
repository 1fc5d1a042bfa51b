import { router } from 'expo-router';
import { useToast } from '../../components/ui/index.js';
import { markNotificationRead } from '../../data/notifications/notificationCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { useLayout } from '../../theme/index.js';
import { useStableCallback } from '../table/useStableCallback.js';
import { describeNotification } from './describeNotification.js';
import { getTargetRoute } from './getTargetRoute.js';

/** Returns a stable function that marks a notification read and opens it, or says why it cannot. */
export function useOpenNotification() {
  const { isCompact } = useLayout();
  const showToast = useToast();
  const markRead = useCommand(markNotificationRead);

  return useStableCallback(async (notification) => {
    const { id, read, targetState } = notification;
    const { problem } = describeNotification(notification);
    if (problem) showToast(problem);
    else router.navigate(getTargetRoute(notification, { isCompact }));

    // A target that is still on its way stays unread, so that the user returns to it.
    if (read || targetState === 'missing') return;
    const { isOk, errorMessage } = await markRead.run({ notificationId: id });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  });
}
