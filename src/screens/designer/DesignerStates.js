import { Card, EmptyState, ErrorState, SkeletonList } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { createStyles } from '../../theme/index.js';

function StateCard({ children }) {
  return (
    <Card padding="list" style={useStyles().card}>
      {children}
    </Card>
  );
}

export function OwnersOnlyState({ onLeave }) {
  return (
    <StateCard>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="Only owners can design tables"
        message="Ask an owner of this workspace to make the change, or to make you an owner."
        action={{ label: 'Back to tables', onPress: onLeave }}
      />
    </StateCard>
  );
}

/** What the designer shows while it has no table: an error, a skeleton, or the first step. */
export function NoTableState({ tablesQuery, isDownloading, onNewTable }) {
  const { error, isPending, refetch } = tablesQuery;

  function renderState() {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    if (isPending || isDownloading) return <SkeletonList accessibilityLabel="Loading tables" />;
    return (
      <EmptyState
        icon="table-plus"
        title="No tables yet"
        message="A table holds one kind of thing, such as visits or expenses."
        action={{ label: 'New table', icon: 'plus', onPress: onNewTable }}
      />
    );
  }

  return <StateCard>{renderState()}</StateCard>;
}

export function DeletedTableState({ table, onRestore }) {
  return (
    <StateCard>
      <EmptyState
        icon="table-off"
        tone="neutral"
        title={`“${table.name}” was deleted`}
        message="Restore it to get its fields and rows back."
        action={{ label: 'Restore table', onPress: onRestore }}
      />
    </StateCard>
  );
}

export function NoFieldState({ isLoading }) {
  if (isLoading) return <StateCard />;
  return (
    <StateCard>
      <EmptyState
        icon="form-textbox"
        tone="neutral"
        title="No field is open"
        message="A field’s name, type and settings appear here."
      />
    </StateCard>
  );
}

const useStyles = createStyles(() => ({ card: { flex: 1 } }));
