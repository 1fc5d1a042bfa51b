import { Button, EmptyState } from '../../../components/ui/index.js';

/** `onAddField` is absent for those who cannot change the table. */
export function NoGroupFieldState({ onAddField, onShowGrid }) {
  const explanation = 'Each choice of a single-select list, such as Status, becomes a column.';
  return (
    <EmptyState
      icon="view-column-outline"
      title="Cards need a list field"
      message={onAddField ? explanation : `${explanation} Ask an owner to add one.`}
      action={onAddField && { label: 'Add a field', icon: 'plus', onPress: onAddField }}
    >
      <Button label="Show the grid" variant="text" onPress={onShowGrid} />
    </EmptyState>
  );
}
