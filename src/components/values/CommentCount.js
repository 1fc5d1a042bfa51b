import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { formatCount } from '../format/formatCount.js';
import { AppText, Icon } from '../ui/index.js';

const maximumCount = 99;

/** Returns the spoken form of a row's comment count, or '' when it has none. */
export function describeCommentCount(count) {
  return count > 0 ? formatCount(count, 'comment') : '';
}

/** A row's number of comments; renders nothing for zero. */
export function CommentCount({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View accessibilityLabel={describeCommentCount(count)} style={styles.count}>
      <Icon name="comment-outline" size="xs" />
      <AppText variant="metadata" color="textSecondary" isTabular>
        {count > maximumCount ? `${maximumCount}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
