import { View } from 'react-native';
import { EmptyState, Skeleton } from '../../components/ui/index.js';
import { useConnection } from '../../data/sync/syncHooks.js';
import { createStyles, useTheme } from '../../theme/index.js';

const skeletonBubbles = [
  { width: '52%', height: 58 },
  { width: '38%', height: 38 },
  { width: '44%', height: 38, isOwn: true },
  { width: '60%', height: 80 },
  { width: '32%', height: 38, isOwn: true },
];

export function MessageSkeletons() {
  const { radii } = useTheme();
  const styles = useStyles();
  return (
    <View role="progressbar" accessibilityLabel="Loading messages" style={styles.skeletons}>
      {skeletonBubbles.map(({ isOwn, ...size }, index) => (
        <View key={index} style={isOwn && styles.own}>
          <Skeleton {...size} radius={radii.row} />
        </View>
      ))}
    </View>
  );
}

export function EmptyChat({ workspace }) {
  const connection = useConnection();
  if (!workspace.isDownloading) {
    return (
      <EmptyState
        icon="forum-outline"
        title="No messages yet"
        message="Write to everyone in this workspace, share photos and files, or type @ to get someone’s attention."
      />
    );
  }
  if (connection === 'online' || connection === 'connecting') return <MessageSkeletons />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Messages aren’t on this device yet"
      message="They download when you’re back online. You can already write."
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeletons: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg },
  own: { alignItems: 'flex-end' },
}));
