import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import { formatRecentTime } from '../../components/format/formatRecentTime.js';
import {
  ActionMenu,
  AppText,
  AvatarStack,
  Badge,
  Card,
  Icon,
  Pill,
} from '../../components/ui/index.js';
import { describeWaitingWork } from '../../components/shell/getSyncSummary.js';
import { WorkspaceIcon } from '../../components/workspaces/WorkspaceIcon.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { describeActivity, describeUnread, describeWorkspace } from './workspaceText.js';

const getActivityColor = ({ unreadCount }) => (unreadCount > 0 ? 'text' : 'textSecondary');

function SyncPills({ workspace: { pendingCount, uploadCount, failedCount }, isShort }) {
  const styles = useStyles();
  const waitingCount = pendingCount || uploadCount;
  const getLabel = (count, word) => {
    if (!isShort) return `${count.toLocaleString()} ${word}`;
    return count > 99 ? '99+' : String(count);
  };
  return (
    <View style={[styles.pills, !isShort && styles.fill]}>
      {failedCount > 0 && (
        <Pill tone="error" icon="alert-circle-outline" label={getLabel(failedCount, 'failed')} />
      )}
      {waitingCount > 0 && (
        <Pill tone="warning" icon="clock-outline" label={getLabel(waitingCount, 'waiting')} />
      )}
    </View>
  );
}

function UnreadMarks({ workspace: { unreadCount, mentionCount }, style }) {
  const styles = useStyles();
  if (!unreadCount && !mentionCount) return null;
  return (
    <View style={[styles.unreadMarks, style]}>
      {mentionCount > 0 && <Icon name="at" size={18} color="accentText" />}
      <Badge count={unreadCount} tone="primary" />
    </View>
  );
}

function CompactContent({ workspace, activity }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.compactTop}>
        <WorkspaceIcon workspace={workspace} />
        <View style={styles.compactMarks}>
          <UnreadMarks workspace={workspace} />
          <SyncPills workspace={workspace} isShort />
        </View>
      </View>
      <View style={styles.grow}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {workspace.name}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
          {describeWorkspace(workspace)}
        </AppText>
      </View>
      <AppText variant="metadata" color={getActivityColor(workspace)} numberOfLines={1}>
        {activity.text}
      </AppText>
    </>
  );
}

function RegularContent({ workspace, activity, user, timeContext }) {
  const styles = useStyles();
  // A workspace has no member records until its creation has synced.
  const members = workspace.members.length > 0 ? workspace.members : [{ ...user, userId: user.id }];
  const people = members.map((member) => ({ id: member.userId, name: getMemberName(member) }));
  return (
    <>
      <View style={[styles.row, styles.grow, styles.titleRow]}>
        <WorkspaceIcon workspace={workspace} size={48} />
        <View style={styles.fill}>
          <AppText variant="section" numberOfLines={2}>
            {workspace.name}
          </AppText>
          <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
            {describeWorkspace(workspace)}
          </AppText>
        </View>
        <UnreadMarks workspace={workspace} style={styles.besideMenu} />
      </View>
      <View style={styles.row}>
        <AppText
          variant="secondary"
          color={getActivityColor(workspace)}
          numberOfLines={1}
          style={styles.fill}
        >
          {activity.text}
        </AppText>
        {activity.at && (
          <AppText variant="metadata" color="textSecondary" isTabular>
            {formatRecentTime(activity.at, timeContext)}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <AvatarStack people={people} />
        <SyncPills workspace={workspace} />
      </View>
    </>
  );
}

function Tile({ workspace, user, timeContext, actions }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const activity = describeActivity(workspace, user.id);
  const { failedCount } = workspace;
  const waitingWork = describeWaitingWork(workspace);
  const cardProps = {
    accessibilityLabel: [
      workspace.name,
      describeWorkspace(workspace),
      describeUnread(workspace),
      activity.text,
      failedCount > 0 && `${formatCount(failedCount, 'change')} failed`,
      waitingWork && `${waitingWork} waiting`,
    ]
      .filter(Boolean)
      .join(', '),
    onPress: () => router.navigate(`/workspaces/${workspace.id}`),
  };
  const menuProps = {
    title: workspace.name,
    accessibilityLabel: `Actions for ${workspace.name}`,
    actions,
  };

  if (isCompact) {
    return (
      <ActionMenu
        {...menuProps}
        style={styles.grow}
        renderAnchor={(openMenu) => (
          <Card {...cardProps} onLongPress={openMenu} style={styles.compactCard}>
            <CompactContent workspace={workspace} activity={activity} />
          </Card>
        )}
      />
    );
  }
  return (
    <View style={styles.grow}>
      <Card {...cardProps} style={styles.card}>
        <RegularContent {...{ workspace, activity, user, timeContext }} />
      </Card>
      <ActionMenu {...menuProps} style={styles.menu} />
    </View>
  );
}

/**
 * `actions` open from the tile's menu button, or from a long press on compact widths. They derive
 * from `workspace`, so a change in another workspace does not render this tile again.
 */
export const WorkspaceTile = memo(Tile, (previous, next) =>
  ['workspace', 'user', 'timeContext'].every((name) => previous[name] === next[name]),
);

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.md },
  compactCard: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  compactTop: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  compactMarks: { flex: 1, alignItems: 'flex-end', gap: spacing.xxs },
  unreadMarks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  besideMenu: { marginTop: spacing.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  menu: { position: 'absolute', top: spacing.sm, right: spacing.xs },
}));
