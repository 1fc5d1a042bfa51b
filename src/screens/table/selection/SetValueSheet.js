import { isEmptyValue } from '@fieldstone/domain';
import { useState } from 'react';

import { formatCount } from '../../../components/format/formatCount.js';
import { FieldInput } from '../../../components/inputs/FieldInput.js';
import { Button, SelectField, Sheet } from '../../../components/ui/index.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { useValueEntry } from '../editing/useValueEntry.js';

/** Asks for one field and a value. `onSubmit(field, data)` resolves to a command's outcome. */
export function SetValueSheet({ fields, rowCount, onSubmit, onDismiss }) {
  const [fieldId, setFieldId] = useState(null);
  const field = fields.find(({ id }) => id === fieldId);
  const entry = useValueEntry(field);
  const rowsText = formatCount(rowCount, 'row');
  const isClearing = field && !field.required && !entry.problem && isEmptyValue(entry.data);
  const submitValue = () => entry.submitValue((data) => onSubmit(field, data));

  function selectField(id) {
    if (id !== fieldId) entry.changeValue(null);
    setFieldId(id);
  }

  return (
    <Sheet
      size="small"
      title="Set a value"
      subtitle={`It replaces the current value in ${rowsText}.`}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button
            label={`${isClearing ? 'Clear in' : 'Update'} ${rowsText}`}
            disabled={!field}
            loading={entry.isSaving}
            onPress={submitValue}
          />
        </>
      }
    >
      <SelectField
        label="Field"
        placeholder="Choose a field"
        options={fields
          .filter(({ type }) => type !== 'file')
          .map(({ id, name, type }) => ({
            value: id,
            label: name,
            icon: getFieldTypeIcon(type),
          }))}
        value={fieldId}
        onChange={selectField}
      />
      {field && (
        <FieldInput
          field={field}
          value={entry.data}
          error={entry.errorMessage}
          onChange={entry.changeValue}
          onSubmit={submitValue}
        />
      )}
    </Sheet>
  );
}
