import { formatCount } from '../../components/format/formatCount.js';
import { ReorderableList } from '../../components/reorder/ReorderableList.js';
import {
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  SearchField,
  SkeletonList,
} from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { createStyles } from '../../theme/index.js';
import { FieldTypeTile } from './FieldTypeTile.js';
import { describeField } from './options/index.js';
import { PanelHeader } from './PanelHeader.js';
import { StructureRow, structureRowHeight } from './StructureRow.js';
import { useListSearch } from './useListSearch.js';

export function FieldsPanel({ table, fieldsQuery, fieldId, revealedId, actions, onOpen, onNew }) {
  const styles = useStyles();
  const { data: fields, error, refetch } = fieldsQuery;
  const search = useListSearch(fields ?? [], 'name');

  function renderField(field, moveActions) {
    return (
      <StructureRow
        record={field}
        noun="field"
        subtitle={describeField(field)}
        leading={<FieldTypeTile type={field.type} />}
        isSelected={field.id === fieldId}
        onPress={() => onOpen(field.id)}
        actions={[
          { label: 'Edit field', icon: 'pencil-outline', onPress: () => onOpen(field.id) },
          ...moveActions,
          {
            label: 'Delete field',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => actions.deleteField(field),
          },
        ]}
      />
    );
  }

  function renderContent() {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    if (!fields) return <SkeletonList accessibilityLabel="Loading fields" />;
    if (fields.length === 0) {
      return (
        <EmptyState
          icon="table-column-plus-after"
          title="No fields yet"
          message="A field is one thing that each row records, such as a name or a date."
          action={{ label: 'Add a field', icon: 'plus', onPress: onNew }}
        />
      );
    }
    if (search.matches.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No field found"
          message="Try another name."
        />
      );
    }
    return (
      <ReorderableList
        key={search.inputProps.value}
        accessibilityLabel="Fields"
        items={search.matches}
        selectedId={fieldId}
        revealedId={revealedId}
        rowHeight={structureRowHeight}
        renderItem={renderField}
        onReorder={search.isActive ? undefined : actions.reorderFields}
        style={styles.list}
      />
    );
  }

  return (
    <Card padding="none" style={styles.card}>
      <PanelHeader
        title="Fields"
        subtitle={fields ? `${formatCount(fields.length, 'field')} in ${table.name}` : table.name}
      >
        <IconButton icon="plus" variant="round" accessibilityLabel="New field" onPress={onNew} />
      </PanelHeader>
      {search.isOffered && (
        <SearchField placeholder="Find a field" {...search.inputProps} style={styles.search} />
      )}
      {renderContent()}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flex: 1 },
  search: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  list: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
}));
