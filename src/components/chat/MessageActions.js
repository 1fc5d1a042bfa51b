import { reactionEmojis } from '@fieldstone/domain';
import { View } from 'react-native';
import { useMessage } from '../../data/chat/chatHooks.js';
import { createStyles } from '../../theme/index.js';
import { AppText, Divider, ListRow, Sheet, Touchable } from '../ui/index.js';
import { describeMessage } from './describeMessage.js';
import { listReactions } from './Reactions.js';
import { useMessageCommands } from './useMessageCommands.js';
import { usePeople } from './usePeople.js';

function ReactionPicker({ reactions, currentUserId, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {reactionEmojis.map((emoji) => {
        const isSelected = Boolean(reactions[emoji]?.includes(currentUserId));
        return (
          <Touchable
            key={emoji}
            accessibilityLabel={isSelected ? `Remove your ${emoji}` : `React with ${emoji}`}
            onPress={() => onSelect(emoji)}
            style={[styles.emoji, isSelected && styles.selectedEmoji]}
          >
            <AppText variant="title" allowFontScaling={false}>
              {emoji}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function ReactionAuthors({ reactions, getName }) {
  const styles = useStyles();
  const entries = listReactions(reactions);
  if (entries.length === 0) return null;
  return (
    <>
      <Divider style={styles.divider} />
      {entries.map(({ emoji, userIds }) => (
        <View key={emoji} style={styles.authors}>
          <AppText>{emoji}</AppText>
          <AppText variant="secondary" color="textSecondary" style={styles.authorNames}>
            {userIds.map(getName).join(', ')}
          </AppText>
        </View>
      ))}
    </>
  );
}

/**
 * The menu of `message`, open while that is not null: react, reply, copy, edit and delete, or retry
 * and delete for a refused message. `composerRef` is the ref of the thread's Composer.
 */
export function MessageActions({ workspaceId, message: pressedMessage, composerRef, onDismiss }) {
  const styles = useStyles();
  const message = useMessage(pressedMessage?.id).data ?? pressedMessage;
  const { currentUserId, getName } = usePeople(workspaceId);
  const commands = useMessageCommands(workspaceId, getName);
  if (!message || message.isDeleted) return <Sheet visible={false} size="small" />;

  const isFailed = message.delivery === 'failed';
  const actions = [
    isFailed && { label: 'Retry', icon: 'refresh', run: commands.retry },
    !isFailed && {
      label: 'Reply',
      icon: 'reply',
      run: () => composerRef.current?.startReply(message),
    },
    message.body !== '' && { label: 'Copy text', icon: 'content-copy', run: commands.copy },
    message.isOwn &&
      !isFailed && {
        label: 'Edit',
        icon: 'pencil-outline',
        run: () => composerRef.current?.startEdit(message),
      },
    message.isOwn && {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      run: commands.remove,
    },
  ].filter(Boolean);

  function runAction(run) {
    onDismiss();
    run(message);
  }

  return (
    <Sheet
      size="small"
      title={getName(message.authorId)}
      subtitle={describeMessage(message, getName)}
      onDismiss={onDismiss}
      contentStyle={styles.content}
    >
      {!isFailed && (
        <ReactionPicker
          reactions={message.reactions}
          currentUserId={currentUserId}
          onSelect={(emoji) => runAction(() => commands.react(message, emoji))}
        />
      )}
      {actions.map(({ label, run, ...rowProps }) => (
        <ListRow
          key={label}
          {...rowProps}
          role="menuitem"
          accessibilityLabel={label}
          title={label}
          onPress={() => runAction(run)}
        />
      ))}
      <ReactionAuthors reactions={message.reactions} getName={getName} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  content: { gap: 0, paddingLeft: spacing.sm, paddingRight: spacing.sm, paddingBottom: spacing.md },
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    margin: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
  emoji: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedEmoji: { backgroundColor: colors.selectedBorder },
  divider: { marginVertical: spacing.sm },
  authors: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  authorNames: { flex: 1 },
}));
