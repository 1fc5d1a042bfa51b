import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { MessageAttachments } from '../../../components/attachments/MessageAttachments.js';
import { DeliveryFailure } from '../../../components/chat/DeliveryFailure.js';
import { DeliveryMark } from '../../../components/chat/DeliveryMark.js';
import { describeMessage } from '../../../components/chat/describeMessage.js';
import { MessageText } from '../../../components/chat/MessageText.js';
import { Quote } from '../../../components/chat/Quote.js';
import { Reactions } from '../../../components/chat/Reactions.js';
import { formatDayAndTime } from '../../../components/format/formatRecentTime.js';
import { AppText, Avatar, IconButton } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

const avatarSize = 32;
const albumWidth = 240;

function Byline({ comment, authorName, timeContext }) {
  const styles = useStyles();
  const { sentAt, editedAt, isOwn, isDeleted, delivery } = comment;
  return (
    <View style={styles.byline}>
      <AppText variant="secondaryStrong" numberOfLines={1} style={styles.author}>
        {authorName}
      </AppText>
      <AppText variant="metadata" color="textSecondary">
        {formatDayAndTime(sentAt, timeContext)}
        {editedAt && !isDeleted ? ' · edited' : ''}
      </AppText>
      {isOwn && !isDeleted && <DeliveryMark delivery={delivery} />}
    </View>
  );
}

function Content({ comment, people, commands, onLongPress }) {
  const styles = useStyles();
  const { body, replyTo, attachmentIds, reactions, isDeleted } = comment;
  if (isDeleted) {
    return (
      <AppText variant="secondary" color="textSecondary" style={styles.deleted}>
        This comment was deleted
      </AppText>
    );
  }
  return (
    <>
      {replyTo && (
        <Quote
          title={people.getName(replyTo.authorId)}
          text={replyTo.isDeleted ? 'Comment deleted' : describeMessage(replyTo, people.getName)}
          style={styles.block}
        />
      )}
      {body !== '' && <MessageText body={body} getName={people.getName} />}
      {attachmentIds.length > 0 && (
        <View style={styles.block}>
          <MessageAttachments {...{ attachmentIds, onLongPress }} width={albumWidth} />
        </View>
      )}
      <Reactions
        reactions={reactions}
        people={people}
        isOnCard
        onToggle={(emoji) => commands.react(comment, emoji)}
      />
    </>
  );
}

/** `people` is `usePeople` and `commands` is `useMessageCommands`. `onOpenMenu` must be stable. */
export const Comment = memo(function Comment({
  comment,
  people,
  commands,
  timeContext,
  isHighlighted,
  onOpenMenu,
  ref,
}) {
  const styles = useStyles();
  const authorName = people.getName(comment.authorId);
  const openMenu = comment.isDeleted ? undefined : () => onOpenMenu(comment.id);

  return (
    <View
      ref={ref}
      collapsable={false}
      testID={isHighlighted ? 'linked-comment' : 'comment'}
      style={[styles.comment, isHighlighted && styles.highlighted]}
    >
      <Pressable accessible={false} focusable={false} onLongPress={openMenu} style={styles.row}>
        <Avatar name={authorName} colorKey={comment.authorId} size={avatarSize} />
        <View style={styles.content}>
          <Byline {...{ comment, authorName, timeContext }} />
          <Content {...{ comment, people, commands }} onLongPress={openMenu} />
        </View>
      </Pressable>
      {openMenu && (
        <IconButton
          icon="dots-horizontal"
          accessibilityLabel={`Actions for the comment by ${authorName}`}
          onPress={openMenu}
          style={styles.menuButton}
        />
      )}
      {comment.delivery === 'failed' && <DeliveryFailure message={comment} commands={commands} />}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  comment: { marginHorizontal: -spacing.sm, padding: spacing.sm, borderRadius: radii.row },
  highlighted: { backgroundColor: colors.selected },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, cursor: 'auto' },
  content: { flex: 1 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginRight: spacing.xxxl,
  },
  author: { flexShrink: 1 },
  block: { marginVertical: spacing.xs },
  deleted: { fontStyle: 'italic' },
  menuButton: { position: 'absolute', top: -spacing.xs, right: 0 },
}));
