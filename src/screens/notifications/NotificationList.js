import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import { useMemo, useState } from 'react';
import { formatRecentTime } from '../../components/format/formatRecentTime.js';
import { groupByDay } from '../../components/format/groupByDay.js';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { AppText, Card, EmptyState, ErrorState, SkeletonList } from '../../components/ui/index.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { useNotifications } from '../../data/notifications/notificationHooks.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { NotificationRow } from './NotificationRow.js';
import { useOpenNotification } from './useOpenNotification.js';

const pageSize = 100;

function DayHeading({ day, isFirst, timeContext }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const style = isCompact ? [styles.day, isFirst && styles.firstDay] : styles.dayInCard;
  return (
    <AppText variant="itemTitle" role="heading" style={style}>
      {isSameDay(day, timeContext.now) ? 'Today' : formatRecentTime(day, timeContext)}
    </AppText>
  );
}

function Placeholder({ query, filter, onShowAll }) {
  const { connection, lastSyncedAt } = useSyncStatus();
  const isFirstDownload = lastSyncedAt === null && ['connecting', 'online'].includes(connection);
  if (query.error) {
    return (
      <ErrorState
        title="Couldn’t load your notifications"
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (query.isPending || isFirstDownload) {
    return <SkeletonList accessibilityLabel="Loading notifications" />;
  }
  const isCaughtUp = filter.key === 'unread';
  return (
    <EmptyState
      icon={isCaughtUp ? 'check-all' : filter.icon}
      tone={isCaughtUp ? 'success' : 'info'}
      title={filter.emptyTitle}
      message={filter.emptyMessage}
      action={onShowAll && { label: 'Show all', variant: 'tonal', onPress: onShowAll }}
    />
  );
}

/** Lists the notifications that match `filter`, a page at a time. Mount it once per filter. */
export function NotificationList({ filter, onShowAll }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { user } = useAccount();
  const bottomInset = useBottomInset();
  const timeContext = useTimeContext();
  const openNotification = useOpenNotification();
  const [limit, setLimit] = useState(pageSize);
  const query = useNotifications(limit, filter.condition);
  const { notifications, hasMore } = query.data ?? {};
  const items = useMemo(() => groupByDay(notifications ?? []), [notifications]);

  function loadNextPage() {
    if (hasMore) setLimit(notifications.length + pageSize);
  }

  function renderItem({ item: { type, day, entry: notification, isFirst, isLast }, index }) {
    if (type === 'day') return <DayHeading day={day} isFirst={index === 0} {...{ timeContext }} />;
    return (
      <NotificationRow
        {...{ notification, isFirst, isLast, timeContext }}
        userName={user?.displayName}
        onPress={openNotification}
      />
    );
  }

  if (items.length === 0) {
    return (
      <Card padding="list" style={[styles.fill, { marginBottom: bottomInset }]}>
        <Placeholder {...{ query, filter, onShowAll }} />
      </Card>
    );
  }

  const list = (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // New notifications arrive at the top, where they have to be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
  // On a tablet one card holds every day; on a phone each day is a card.
  return isCompact ? (
    list
  ) : (
    <Card padding="none" style={styles.fill}>
      {list}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  day: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  dayInCard: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  firstDay: { paddingTop: 0 },
}));
