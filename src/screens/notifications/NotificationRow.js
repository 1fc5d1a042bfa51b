import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../components/format/formatRecentTime.js';
import { AppText, Avatar, Icon, Touchable } from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { describeNotification } from './describeNotification.js';

const avatarSize = 44;
const kindBadgeSize = 22;

function ActorAvatar({ notification: { actorId, workspace }, name, icon }) {
  const styles = useStyles();
  const { getAccent } = useTheme();
  return (
    <View>
      <Avatar name={name} colorKey={actorId} size={avatarSize} />
      <View style={[styles.kindBadge, { backgroundColor: getAccent(workspace.color).fill }]}>
        <Icon name={icon} size={12} color="onFill" />
      </View>
    </View>
  );
}

function Preview({ text, userName, color }) {
  const mention = `@${userName}`;
  const [firstPart, ...otherParts] = text.split(mention);
  return (
    <AppText color={color} numberOfLines={2}>
      {firstPart}
      {otherParts.map((part, index) => (
        <Fragment key={index}>
          <AppText variant="bodyStrong" color="accentText">
            {mention}
          </AppText>
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

/** One row of a day's card. `onPress` must be stable. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  isFirst,
  isLast,
  userName,
  timeContext,
  onPress,
}) {
  const styles = useStyles();
  const { actor, action, subject, location, icon, preview, problem } =
    describeNotification(notification);
  const isUnread = !notification.read;
  const time = formatClockTime(notification.at, timeContext);
  const spokenParts = [`${actor} ${action} ${subject}`, problem ?? preview, location, time];

  return (
    <View style={[styles.surface, isFirst && styles.firstSurface, isLast && styles.lastSurface]}>
      <Touchable
        feedback="highlight"
        accessibilityLabel={[isUnread && 'Unread', ...spokenParts].filter(Boolean).join(', ')}
        onPress={() => onPress(notification)}
        style={[styles.row, isUnread && styles.unreadRow]}
      >
        <ActorAvatar notification={notification} name={actor} icon={icon} />
        <View style={styles.text}>
          <AppText variant="secondary" numberOfLines={3}>
            <AppText variant="secondaryStrong">{actor}</AppText> {action}{' '}
            <AppText variant="secondaryStrong">{subject}</AppText>
          </AppText>
          {preview && (
            <Preview
              text={preview}
              userName={userName}
              color={isUnread ? 'text' : 'textSecondary'}
            />
          )}
          {problem && (
            <View style={styles.problem}>
              <Icon name="cancel" size="sm" />
              <AppText variant="secondary" color="textSecondary" style={styles.problemText}>
                {problem}
              </AppText>
            </View>
          )}
          <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
            {[time, location].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  surface: { padding: spacing.xs, paddingTop: 0, backgroundColor: colors.card },
  firstSurface: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSurface: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  unreadRow: { backgroundColor: colors.selected },
  kindBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: kindBadgeSize,
    height: kindBadgeSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
  },
  text: { flex: 1, gap: spacing.xxs },
  problem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  problemText: { flex: 1, fontStyle: 'italic' },
  dot: { width: spacing.md, height: spacing.md, alignSelf: 'center', borderRadius: radii.round },
  unreadDot: { backgroundColor: colors.accentText },
}));
