import { router } from 'expo-router';
import { useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText, Icon, Touchable } from '../ui/index.js';
import { getSyncSummary } from './getSyncSummary.js';

/** The header's subtitle: the sync state of one workspace, or of all. It opens Sync status. */
export function SyncSubtitle({ workspaceId }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const status = useSyncStatus(workspaceId);
  const { text, icon, color } = getSyncSummary(status);

  return (
    <Touchable
      role="link"
      accessibilityLabel={`Sync status: ${text}`}
      hitSlop={{ top: spacing.md, bottom: spacing.lg, right: spacing.lg }}
      onPress={() => router.push(status.connection === 'expired' ? '/sign-in' : '/sync')}
      style={styles.subtitle}
    >
      <Icon name={icon} size="xs" color={color} />
      <AppText variant="label" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  subtitle: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
