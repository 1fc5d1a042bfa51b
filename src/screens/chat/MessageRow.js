import { memo } from 'react';
import { View } from 'react-native';
import { DeliveryFailure } from '../../components/chat/DeliveryFailure.js';
import { Reactions } from '../../components/chat/Reactions.js';
import { AppText, Avatar } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { DaySeparator } from './DayLabels.js';
import { MessageBubble } from './MessageBubble.js';
import { SwipeToReply } from './SwipeToReply.js';

const avatarSize = 32;

function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.unreadLine} />
      <AppText variant="label" color="accentText" role="heading">
        New messages
      </AppText>
      <View style={styles.unreadLine} />
    </View>
  );
}

/** One list item: the separators above a message, its bubble and its reactions. */
export const MessageRow = memo(function MessageRow({
  dayHeading,
  startsUnread,
  endsGroup,
  isHighlighted,
  ...bubbleProps
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { message, startsGroup, people, commands } = bubbleProps;
  const { isOwn, authorId } = message;
  const isFailed = message.delivery === 'failed';

  return (
    <View style={startsGroup && styles.groupStart}>
      {dayHeading && <DaySeparator heading={dayHeading} />}
      {startsUnread && <UnreadDivider />}
      <SwipeToReply
        isEnabled={!message.isDeleted && !isFailed}
        testId={`swipe-${message.id}`}
        onReply={() => commands.reply(message)}
      >
        <View
          testID={isHighlighted ? 'highlighted-message' : 'message'}
          style={[
            styles.message,
            isCompact && styles.compactMessage,
            isHighlighted && styles.highlighted,
          ]}
        >
          <View style={[styles.line, isOwn && styles.ownLine]}>
            {!isOwn && (
              <View style={styles.avatar}>
                {endsGroup && (
                  <Avatar name={people.getName(authorId)} colorKey={authorId} size={avatarSize} />
                )}
              </View>
            )}
            <MessageBubble {...bubbleProps} />
          </View>
          <Reactions
            reactions={message.reactions}
            people={people}
            onToggle={(emoji) => commands.react(message, emoji)}
            style={isOwn ? styles.ownLine : styles.indented}
          />
          {isFailed && <DeliveryFailure message={message} commands={commands} />}
        </View>
      </SwipeToReply>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  groupStart: { paddingTop: spacing.xs + spacing.xxs },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.selectedBorder },
  message: { paddingVertical: 1, paddingHorizontal: spacing.lg },
  compactMessage: { paddingHorizontal: spacing.md },
  highlighted: { backgroundColor: colors.messageHighlight },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: avatarSize },
  indented: { marginLeft: avatarSize + spacing.sm },
}));
