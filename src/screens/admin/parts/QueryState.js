import { Card, EmptyState, ErrorState, SkeletonList } from '../../../components/ui/index.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles } from '../../../theme/index.js';

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query: { isOffline, error, refetch }, noun }) {
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="Admin data isn’t kept on this device. It loads as soon as you’re connected again."
        action={{ label: 'Retry', icon: 'refresh', variant: 'tonal', onPress: () => refetch() }}
      />
    );
  }
  if (error) {
    const title = `Couldn’t load the ${noun}`;
    return <ErrorState title={title} message={getErrorMessage(error)} onRetry={refetch} />;
  }
  return <SkeletonList accessibilityLabel={`Loading ${noun}`} />;
}

/** Renders `children(data)`, or a card with the reason why `query` has no data. */
export function QueryState({ query, noun, children }) {
  const styles = useStyles();
  if (query.data !== undefined) return children(query.data);
  return (
    <Card padding="list" style={styles.card}>
      <QueryPlaceholder query={query} noun={noun} />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { flexShrink: 1 } }));
