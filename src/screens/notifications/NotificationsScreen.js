import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EmailSwitchCard } from '../../components/notifications/EmailSwitchCard.js';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { SyncSubtitle } from '../../components/shell/SyncSubtitle.js';
import { Button, IconButton, useToast } from '../../components/ui/index.js';
import { markAllNotificationsRead } from '../../data/notifications/notificationCommands.js';
import { useUnreadNotificationCount } from '../../data/notifications/notificationHooks.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { FilterCard, FilterChips } from './FilterPicker.js';
import { notificationFilters } from './notificationFilters.js';
import { NotificationList } from './NotificationList.js';

const [allFilter] = notificationFilters;
const sidebarWidth = 300;
const minimumWidthForLabel = 340;

function MarkAllReadButton() {
  const { isCompact, width, fontScale } = useLayout();
  const showToast = useToast();
  const { run, isRunning } = useCommand(markAllNotificationsRead);

  async function markAllRead() {
    const { isOk, errorMessage } = await run();
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  const props = { loading: isRunning, onPress: markAllRead };
  if (width / fontScale < minimumWidthForLabel) {
    return <IconButton icon="check-all" accessibilityLabel="Mark all read" {...props} />;
  }
  return (
    <Button
      label="Mark all read"
      icon={isCompact ? undefined : 'check-all'}
      variant={isCompact ? 'text' : 'secondary'}
      {...props}
    />
  );
}

export function NotificationsScreen() {
  const styles = useStyles();
  const { isWide, gap, fontScale } = useLayout();
  const unreadCount = useUnreadNotificationCount();
  const [filter, setFilter] = useState(allFilter);
  const pickerProps = { value: filter, onChange: setFilter };

  return (
    <MainScaffold
      title="Notifications"
      subtitle={<SyncSubtitle />}
      actions={unreadCount > 0 && <MarkAllReadButton />}
      belowHeader={!isWide && <FilterChips {...pickerProps} />}
    >
      <View style={[styles.columns, { gap }]}>
        {isWide && (
          <View style={{ width: sidebarWidth * fontScale }}>
            <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={{ gap }}>
              <FilterCard {...pickerProps} unreadCount={unreadCount} />
              <EmailSwitchCard />
            </ScrollView>
          </View>
        )}
        <View style={styles.fill}>
          <NotificationList
            key={filter.key}
            filter={filter}
            onShowAll={filter === allFilter ? undefined : () => setFilter(allFilter)}
          />
        </View>
      </View>
    </MainScaffold>
  );
}

const useStyles = createStyles(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
}));
