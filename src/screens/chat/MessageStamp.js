import { View } from 'react-native';
import { DeliveryMark } from '../../components/chat/DeliveryMark.js';
import { AppText, Touchable } from '../../components/ui/index.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';

// An upper bound on the average width of a stamp's characters, as a fraction of the font size.
const characterWidthRatio = 0.55;

function formatStamp({ editedAt }, time) {
  return editedAt ? `edited ${time}` : time;
}

/** Reserves room for the stamp at the end of a text's last line. */
export function StampSpacer({ message, time }) {
  const { iconSizes, spacing, typography } = useTheme();
  const { fontScale } = useLayout();
  const characterWidth = typography.metadata.fontSize * characterWidthRatio * fontScale;
  const markWidth = message.isOwn ? iconSizes.sm + spacing.xs : 0;
  const width = spacing.sm + formatStamp(message, time).length * characterWidth + markWidth;
  return <View style={{ width, height: 1 }} />;
}

/** The time and the delivery mark. The time is also how a screen reader opens the message's menu. */
export function MessageStamp({ message, time, authorName, onPress, style }) {
  const styles = useStyles();
  const stamp = formatStamp(message, time);
  return (
    <View style={[styles.stamp, style]}>
      <Touchable accessibilityLabel={`Message actions, ${authorName}, ${stamp}`} onPress={onPress}>
        <AppText variant="metadata" color="textSecondary" isTabular>
          {stamp}
        </AppText>
      </Touchable>
      {message.isOwn && <DeliveryMark delivery={message.delivery} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stamp: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
}));
