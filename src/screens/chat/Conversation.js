import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Composer } from '../../components/chat/Composer.js';
import { MessageActions } from '../../components/chat/MessageActions.js';
import { TypingIndicator } from '../../components/chat/TypingIndicator.js';
import { useMessageCommands } from '../../components/chat/useMessageCommands.js';
import { ErrorState } from '../../components/ui/index.js';
import { useChatReadState } from '../../data/chat/chatHooks.js';
import { markChatRead } from '../../data/chat/messageCommands.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { MessageSkeletons } from './ChatStates.js';
import { JumpToLatestButton } from './JumpToLatestButton.js';
import { MessageList } from './MessageList.js';
import { useIsViewing } from './useIsViewing.js';
import { useLinkedMessage } from './useLinkedMessage.js';
import { useListPosition } from './useListPosition.js';
import { useUnreadDivider } from './useUnreadDivider.js';

function OpenConversation({
  ref,
  workspace,
  readState,
  refetchReadState,
  people,
  search,
  isCovered,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const workspaceId = workspace.id;
  const { firstUnreadMessageId, unreadCount, readSequence } = readState;
  const composerRef = useRef(null);
  const [menuMessage, setMenuMessage] = useState(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isViewing = useIsViewing() && !isCovered;
  const { listKey, listRef, anchorMessageId, highlightedId, openListAt, showMessage, showLatest } =
    useListPosition(firstUnreadMessageId);
  const [dividerMessageId, clearDivider] = useUnreadDivider({
    firstUnreadMessageId,
    isWatchingEnd: isViewing && isAtEnd,
  });
  const marking = useCommand(markChatRead);
  const messageCommands = useMessageCommands(workspaceId, people.getName);
  const commands = useMemo(
    () => ({
      ...messageCommands,
      showMessage,
      openActions: setMenuMessage,
      reply: (message) => composerRef.current?.startReply(message),
    }),
    [messageCommands, showMessage],
  );

  useLinkedMessage(showMessage);
  useImperativeHandle(ref, () => ({ showMessage }), [showMessage]);

  // A failure leaves the messages unread, and the next scroll tries again.
  function markSeen(sequence) {
    if (sequence > readSequence) marking.run({ workspaceId, sequence });
  }

  async function reopenList() {
    const { data } = await refetchReadState();
    openListAt(anchorMessageId ?? data.firstUnreadMessageId);
  }

  function handleSent() {
    clearDivider();
    showLatest();
  }

  return (
    <>
      <View style={styles.messages}>
        <MessageList
          key={listKey}
          ref={listRef}
          workspace={workspace}
          anchorMessageId={anchorMessageId}
          firstUnreadId={dividerMessageId}
          highlightedId={highlightedId}
          isViewing={isViewing}
          rowProps={{ people, commands, search }}
          onSeen={markSeen}
          onHistoryArrived={reopenList}
          onAtEndChange={setIsAtEnd}
        />
        {!isAtEnd && <JumpToLatestButton unreadCount={unreadCount} onPress={showLatest} />}
      </View>
      <View style={isCompact ? styles.compactDock : styles.dock}>
        <TypingIndicator workspaceId={workspaceId} getName={people.getName} />
        <Composer ref={composerRef} workspaceId={workspaceId} onSent={handleSent} />
      </View>
      <MessageActions
        workspaceId={workspaceId}
        message={menuMessage}
        composerRef={composerRef}
        onDismiss={() => setMenuMessage(null)}
      />
    </>
  );
}

/**
 * The messages and the composer. `ref` has `showMessage(messageId)`. Nothing is marked read while
 * `isCovered`.
 */
export function Conversation(props) {
  const { data: readState, error, refetch } = useChatReadState(props.workspace.id);
  if (readState)
    return <OpenConversation readState={readState} refetchReadState={refetch} {...props} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return <MessageSkeletons />;
}

const useStyles = createStyles(({ spacing }) => ({
  messages: { flex: 1 },
  dock: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  compactDock: { paddingHorizontal: spacing.md },
}));
