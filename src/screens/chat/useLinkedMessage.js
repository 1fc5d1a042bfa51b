import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useToast } from '../../components/ui/index.js';
import { useMessage } from '../../data/chat/chatHooks.js';

/**
 * Calls `showMessage` with the route's `messageId`, then removes the parameter. A message that has
 * not synced yet is shown when it arrives.
 */
export function useLinkedMessage(showMessage) {
  const { messageId } = useLocalSearchParams();
  const navigation = useNavigation();
  const showToast = useToast();
  const { data: message } = useMessage(messageId);

  useEffect(() => {
    if (!messageId || message === undefined) return;
    if (message === null) {
      showToast('This message isn’t on this device yet');
      return;
    }
    if (message.isDeleted) showToast('This message was deleted');
    showMessage(messageId);
    navigation.setParams({ messageId: undefined });
  }, [messageId, message, navigation, showMessage, showToast]);
}
