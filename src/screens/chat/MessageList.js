import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { formatDayHeading, formatClockTime } from '../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { ErrorState } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { createStyles } from '../../theme/index.js';
import { EmptyChat, MessageSkeletons } from './ChatStates.js';
import { FloatingDay } from './DayLabels.js';
import { listMessageItems } from './listMessageItems.js';
import { MessageRow } from './MessageRow.js';
import { useChatThread } from './useChatThread.js';
import { unreadViewPosition, useMessageScroll } from './useMessageScroll.js';

const positionOptions = { startRenderingFromBottom: true };
// The fraction of the free height that lies above a linked message.
const targetViewPosition = 0.4;

const getItemKey = ({ message }) => message.id;
const getItemType = ({ message }) => (message.attachmentIds.length > 0 ? 'attachments' : 'text');

function LoadedList({
  ref,
  thread,
  anchorMessageId,
  firstUnreadId,
  highlightedId,
  rowProps,
  ...scrollOptions
}) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { messages, hasOlder, hasNewer, loadOlder, loadNewer } = thread;
  const items = useMemo(
    () => listMessageItems(messages, { firstUnreadId, hasOlder }),
    [messages, firstUnreadId, hasOlder],
  );
  const floatingDayRef = useRef(null);
  const findIndex = (messageId) => items.findIndex(({ message }) => message.id === messageId);
  const [initialIndex] = useState(() => findIndex(anchorMessageId));
  const { listProps, isLoaded, scrollToEnd, scrollToIndex } = useMessageScroll({
    ...scrollOptions,
    items,
    thread,
    onUserScroll: (firstItem) => floatingDayRef.current.showDay(firstItem),
    startsAtEnd: initialIndex === -1,
  });

  function scrollToMessage(messageId, options) {
    const index = isLoaded ? findIndex(messageId) : -1;
    if (index !== -1) scrollToIndex(index, { viewPosition: targetViewPosition, ...options });
    return index !== -1;
  }

  // `initialScrollIndex` puts the anchor at the top edge. This brings what precedes it into view.
  const revealAnchor = useEffectEvent(() => {
    const isUnread = anchorMessageId !== highlightedId;
    scrollToMessage(anchorMessageId, isUnread && { viewPosition: unreadViewPosition });
  });
  useEffect(() => {
    if (isLoaded) revealAnchor();
  }, [isLoaded]);

  // Each returns false when its destination is outside the loaded messages.
  useImperativeHandle(ref, () => ({
    scrollToMessage: (messageId) => scrollToMessage(messageId, { animated: true }),
    scrollToLatest() {
      if (!hasNewer) scrollToEnd();
      return !hasNewer;
    },
  }));

  function renderItem({ item: { startsDay, ...item } }) {
    const { id, sentAt } = item.message;
    return (
      <MessageRow
        {...item}
        {...rowProps}
        dayHeading={startsDay ? formatDayHeading(sentAt, timeContext) : null}
        time={formatClockTime(sentAt, timeContext)}
        isHighlighted={id === highlightedId}
      />
    );
  }

  return (
    <>
      <FlashList
        {...listProps}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
        maintainVisibleContentPosition={positionOptions}
        onStartReached={hasOlder ? loadOlder : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<View style={styles.footer} />}
      />
      <FloatingDay ref={floatingDayRef} timeContext={timeContext} />
    </>
  );
}

/** The chat's messages, opened at `anchorMessageId` or at the end. A new `key` opens it again. */
export function MessageList({ workspace, isViewing, onHistoryArrived, ...props }) {
  const { anchorMessageId } = props;
  const { thread, isProvisional } = useChatThread({ workspace, anchorMessageId, onHistoryArrived });

  if (thread.error) {
    return <ErrorState message={getErrorMessage(thread.error)} onRetry={thread.refetch} />;
  }
  if (thread.isPending) return <MessageSkeletons />;
  if (thread.messages.length === 0) return <EmptyChat workspace={workspace} />;
  return <LoadedList thread={thread} isViewing={isViewing && !isProvisional} {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { height: spacing.sm },
}));
