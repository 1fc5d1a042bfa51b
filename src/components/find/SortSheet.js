import { limits, listApplicableSorts, sortDirections } from '@fieldstone/domain';
import { createStyles } from '../../theme/index.js';
import { AppText, Button, IconButton, SegmentedControl, Sheet } from '../ui/index.js';
import { FieldPicker } from './FieldPicker.js';
import { RuleCard } from './RuleCard.js';

const directionLabelsByType = {
  text: { ascending: 'A to Z', descending: 'Z to A' },
  number: { ascending: 'Lowest first', descending: 'Highest first' },
  date: { ascending: 'Earliest first', descending: 'Latest first' },
  list: { ascending: 'List order', descending: 'Reverse order' },
  checkbox: { ascending: 'Unchecked first', descending: 'Checked first' },
  file: { ascending: 'Fewest first', descending: 'Most first' },
};

export function SortSheet({ visible, fields, view, onChange, onDismiss }) {
  const styles = useStyles();
  const sorts = listApplicableSorts(view.sorts, fields);
  const unusedFields = fields.filter(({ id }) => !sorts.some((sort) => sort.fieldId === id));
  const isAtLimit = sorts.length >= limits.sortCount;
  const setSorts = (nextSorts) => onChange({ sorts: nextSorts });

  function moveSortUp(index) {
    setSorts([
      ...sorts.slice(0, index - 1),
      sorts[index],
      sorts[index - 1],
      ...sorts.slice(index + 1),
    ]);
  }

  return (
    <Sheet
      visible={visible}
      title="Sort"
      subtitle={
        sorts.length === 0
          ? 'Rows are in the order they were added.'
          : 'Rows without a value come last.'
      }
      onDismiss={onDismiss}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            variant="secondary"
            label="Clear all"
            disabled={sorts.length === 0}
            onPress={() => setSorts([])}
          />
          <Button label="Done" onPress={onDismiss} />
        </>
      }
    >
      {sorts.map((sort, index) => (
        <SortEditor
          key={sort.fieldId}
          field={fields.find(({ id }) => id === sort.fieldId)}
          direction={sort.direction}
          onDirectionChange={(direction) =>
            setSorts(sorts.map((other) => (other === sort ? { ...sort, direction } : other)))
          }
          onMoveUp={index > 0 ? () => moveSortUp(index) : null}
          onRemove={() => setSorts(sorts.filter((other) => other !== sort))}
        />
      ))}
      {isAtLimit && (
        <AppText variant="secondary" color="textSecondary">
          You can sort by up to {limits.sortCount} fields.
        </AppText>
      )}
      {!isAtLimit && unusedFields.length > 0 && (
        <FieldPicker
          title={sorts.length === 0 ? 'Sort by' : 'Then by'}
          actionLabel="Sort by"
          fields={unusedFields}
          onSelect={(field) => setSorts([...sorts, { fieldId: field.id, direction: 'ascending' }])}
        />
      )}
    </Sheet>
  );
}

function SortEditor({ field, direction, onDirectionChange, onMoveUp, onRemove }) {
  const labels = directionLabelsByType[field.type];
  return (
    <RuleCard
      field={field}
      accessibilityLabel={`Sort on ${field.name}`}
      detail={
        onMoveUp && (
          <AppText variant="secondary" color="textSecondary">
            breaks ties
          </AppText>
        )
      }
      actions={
        <>
          {onMoveUp && (
            <IconButton
              icon="chevron-double-up"
              accessibilityLabel={`Move ${field.name} up`}
              onPress={onMoveUp}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={`Stop sorting by ${field.name}`}
            onPress={onRemove}
          />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel={`Direction for ${field.name}`}
        options={sortDirections.map((value) => ({ value, label: labels[value] }))}
        value={direction}
        onChange={onDirectionChange}
      />
    </RuleCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.md },
}));
