import { formatCount } from '../../../components/format/formatCount.js';
import { Divider, FormField, SwitchRow, TextField } from '../../../components/ui/index.js';
import { typeDesigns } from '../options/index.js';
import { isTypeChange } from '../review/changeReview.js';
import { FieldPreview } from './FieldPreview.js';
import { TypePicker } from './TypePicker.js';

function describeType({ field, values, usage }) {
  if (!usage?.valueCount || !isTypeChange(field, values)) {
    return typeDesigns[values.type].description;
  }
  return `You’ll see what happens to its ${formatCount(usage.valueCount, 'value')} before anything changes.`;
}

function describeRequired({ values, usage }) {
  const emptyCount = usage ? usage.rowCount - usage.valueCount : 0;
  if (!values.required || emptyCount === 0) return 'A row can’t be saved without it.';
  return `Still empty in ${formatCount(emptyCount, 'row')}. It’s asked for at the next edit.`;
}

export function FieldInputs({ field, form, usage, hasTriedToSave }) {
  const { draft, values } = form;
  const { OptionsEditor } = typeDesigns[draft.type];
  return (
    <>
      <TextField
        label="Field name"
        placeholder="For example, Status"
        value={draft.name}
        error={(hasTriedToSave || values.name !== '') && form.nameError}
        autoFocus={!field}
        returnKeyType="done"
        onChangeText={(name) => form.changeDraft({ name })}
      />
      <FormField label="Type" hint={describeType({ field, values, usage })}>
        <TypePicker value={draft.type} onChange={(type) => form.changeDraft({ type })} />
      </FormField>
      <Divider />
      <SwitchRow
        label="Required"
        description={describeRequired({ values, usage })}
        value={draft.required}
        onValueChange={(required) => form.changeDraft({ required })}
      />
      {OptionsEditor && (
        <OptionsEditor
          form={draft.formsByType[draft.type]}
          errors={form.optionErrors}
          field={field}
          usage={usage}
          onChange={form.changeOptions}
        />
      )}
      <FieldPreview key={draft.type} values={values} />
    </>
  );
}
