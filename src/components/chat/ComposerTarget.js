import { View } from 'react-native';
import { useMessage } from '../../data/chat/chatHooks.js';
import { createStyles } from '../../theme/index.js';
import { Icon, IconButton } from '../ui/index.js';
import { describeMessage } from './describeMessage.js';
import { Quote } from './Quote.js';

/** The message that the composer replies to or edits. */
export function ComposerTarget({ messageId, isEditing, getName, onCancel }) {
  const styles = useStyles();
  const { data: message, isPending } = useMessage(messageId);
  const replyTitle = message ? `Reply to ${getName(message.authorId)}` : 'Reply';
  const missingText = isPending ? '\u00a0' : 'Message deleted';

  return (
    <View style={styles.target}>
      <Icon name={isEditing ? 'pencil-outline' : 'reply'} color="accentText" />
      <Quote
        title={isEditing ? 'Edit message' : replyTitle}
        text={message ? describeMessage(message, getName) : missingText}
        style={styles.quote}
      />
      <IconButton
        icon="close"
        accessibilityLabel={isEditing ? 'Cancel editing' : 'Cancel reply'}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  quote: { flex: 1 },
}));
