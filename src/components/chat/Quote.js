import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, Touchable } from '../ui/index.js';
import { describeMessage } from './describeMessage.js';

/** One line of another message, behind an accent bar. */
export function Quote({ title, text, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.quote, style]}>
      <View style={styles.bar} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong" color="accentText" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** The quote above a reply. `replyTo` is the message's summary of the quoted one. */
export function ReplyQuote({ replyTo, getName, onPress, onLongPress }) {
  const styles = useStyles();
  const title = getName(replyTo.authorId);
  const text = describeMessage(replyTo, getName);
  return (
    <Touchable
      accessibilityLabel={`In reply to ${title}: ${text}`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.reply}
    >
      <Quote title={title} text={text} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  quote: { flexDirection: 'row', gap: spacing.sm },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.accentText },
  text: { flexShrink: 1 },
  reply: { marginTop: spacing.xxs, marginBottom: spacing.xs },
}));
