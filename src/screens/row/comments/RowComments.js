import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Composer } from '../../../components/chat/Composer.js';
import { MessageActions } from '../../../components/chat/MessageActions.js';
import { TypingIndicator } from '../../../components/chat/TypingIndicator.js';
import { useMessageCommands } from '../../../components/chat/useMessageCommands.js';
import { usePeople } from '../../../components/chat/usePeople.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { AppText, Banner, Button, SkeletonList } from '../../../components/ui/index.js';
import { useMessages } from '../../../data/chat/useMessages.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles } from '../../../theme/index.js';
import { Comment } from './Comment.js';
import { useMarkCommentsRead } from './useMarkCommentsRead.js';

function ThreadState({ thread, commentCount }) {
  if (thread.error) {
    return (
      <Banner
        tone="error"
        title="Couldn’t load the comments"
        message={getErrorMessage(thread.error)}
        actions={[{ label: 'Retry', onPress: () => thread.refetch() }]}
      />
    );
  }
  if (commentCount === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        Ask a question or leave a note. Type @ to notify someone.
      </AppText>
    );
  }
  if (!thread.isPending) return null;
  return (
    <SkeletonList rowCount={Math.min(commentCount, 3)} accessibilityLabel="Loading comments" />
  );
}

/** A row's comments and their composer. `scroll` is the result of `useCommentScroll`. */
export function RowComments({ workspaceId, row, linkedCommentId, scroll }) {
  const styles = useStyles();
  const { id: rowId, commentCount } = row;
  const timeContext = useTimeContext();
  const people = usePeople(workspaceId);
  const commands = useMessageCommands(workspaceId, people.getName);
  const thread = useMessages({ workspaceId, rowId, anchorMessageId: linkedCommentId });
  useMarkCommentsRead({ rowId, thread, isAtEnd: scroll.isAtEnd });
  const composerRef = useRef(null);
  const [menuCommentId, setMenuCommentId] = useState(null);
  // A deleted comment leaves no trace, unless a link leads to it.
  const comments = thread.messages.filter(
    ({ id, isDeleted }) => !isDeleted || id === linkedCommentId,
  );

  function showSentComment() {
    thread.showLatest();
    scroll.revealComposer();
  }

  return (
    <View ref={scroll.sectionRef} collapsable={false} style={styles.section}>
      <AppText variant="itemTitle" role="heading">
        {commentCount > 0 ? `Comments · ${commentCount.toLocaleString()}` : 'Comments'}
      </AppText>
      <ThreadState thread={thread} commentCount={commentCount} />
      {thread.hasOlder && (
        <Button label="Show earlier comments" variant="text" onPress={() => thread.loadOlder()} />
      )}
      {comments.map((comment) => (
        <Comment
          key={comment.id}
          ref={comment.id === linkedCommentId ? scroll.linkedCommentRef : undefined}
          {...{ comment, people, commands, timeContext }}
          isHighlighted={comment.id === scroll.highlightedId}
          onOpenMenu={setMenuCommentId}
        />
      ))}
      {thread.hasNewer && (
        <Button label="Show newer comments" variant="text" onPress={() => thread.loadNewer()} />
      )}
      <View {...scroll.composerProps}>
        <TypingIndicator {...{ workspaceId, rowId }} getName={people.getName} />
        <Composer
          ref={composerRef}
          {...{ workspaceId, rowId }}
          label="Add a comment"
          isOnCard
          onSent={showSentComment}
        />
      </View>
      <MessageActions
        workspaceId={workspaceId}
        message={comments.find(({ id }) => id === menuCommentId) ?? null}
        composerRef={composerRef}
        onDismiss={() => setMenuCommentId(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.xs },
}));
