import { findOperator, limits, listApplicableConditions, listOperators } from '@fieldstone/domain';
import { useState } from 'react';
import { useRowSummary } from '../../data/rows/rowQueryHooks.js';
import { formatCount } from '../format/formatCount.js';
import { AppText, Button, Sheet } from '../ui/index.js';
import { ConditionEditor } from './ConditionEditor.js';
import { FieldPicker } from './FieldPicker.js';
import { RuleList } from './RuleList.js';

/**
 * Edits the conditions that `view` has when it mounts. Each complete one applies at once; an
 * incomplete one stays in the sheet only.
 */
export function FilterSheet({ visible, fields, view, search, onChange, onDismiss }) {
  const [drafts, setDrafts] = useState(() =>
    view.conditions.map((condition, key) => ({ key, condition, isNew: false })),
  );
  // Another device can delete or retype a field while the sheet is open.
  const editableDrafts = drafts.filter(({ condition }) => {
    const field = findField(fields, condition);
    return field && findOperator(field, condition.operator);
  });
  const isAtLimit = editableDrafts.length >= limits.conditionCount;

  function applyDrafts(nextDrafts) {
    const conditions = nextDrafts.map((draft) => draft.condition);
    setDrafts(nextDrafts);
    onChange({ conditions: listApplicableConditions(conditions, fields) });
  }

  function addCondition(field) {
    const key = Math.max(-1, ...drafts.map((draft) => draft.key)) + 1;
    const condition = { fieldId: field.id, operator: listOperators(field)[0].name, value: null };
    applyDrafts([...editableDrafts, { key, condition, isNew: true }]);
  }

  function changeCondition(key, condition) {
    applyDrafts(
      editableDrafts.map((draft) => (draft.key === key ? { ...draft, condition } : draft)),
    );
  }

  const editors = editableDrafts.map(({ key, condition, isNew }) => (
    <ConditionEditor
      key={key}
      field={findField(fields, condition)}
      condition={condition}
      autoFocus={isNew}
      onChange={(nextCondition) => changeCondition(key, nextCondition)}
      onRemove={() => applyDrafts(editableDrafts.filter((draft) => draft.key !== key))}
    />
  ));
  const picker = isAtLimit ? (
    <AppText variant="secondary" color="textSecondary">
      A table can have up to {limits.conditionCount} filters.
    </AppText>
  ) : (
    <FieldPicker
      title={editableDrafts.length === 0 ? 'Filter by' : 'Add another filter'}
      actionLabel="Filter by"
      fields={fields}
      onSelect={addCondition}
    />
  );

  return (
    <Sheet
      visible={visible}
      title="Filter"
      subtitle={
        editableDrafts.length > 1
          ? 'Rows must match all of these.'
          : 'Only you see this, on this device.'
      }
      onDismiss={onDismiss}
      scroll={false}
      footer={
        <>
          <Button
            variant="secondary"
            label="Clear all"
            disabled={editableDrafts.length === 0}
            onPress={() => applyDrafts([])}
          />
          <ShowRowsButton fields={fields} view={view} search={search} onPress={onDismiss} />
        </>
      }
    >
      <RuleList cards={editors} footer={picker} />
    </Sheet>
  );
}

function ShowRowsButton({ fields: [{ workspaceId, tableId }], view, search, onPress }) {
  const { data } = useRowSummary({ workspaceId, tableId, search, conditions: view.conditions });
  return <Button label={getShowRowsLabel(data?.matchCount)} aria-live="polite" onPress={onPress} />;
}

function getShowRowsLabel(matchCount) {
  if (matchCount === undefined) return 'Show rows';
  return matchCount === 0 ? 'No rows match' : `Show ${formatCount(matchCount, 'row')}`;
}

function findField(fields, { fieldId }) {
  return fields.find((field) => field.id === fieldId);
}
