import { getFieldTypeIcon } from '../values/fieldTypeIcons.js';
import { CheckboxInput } from './CheckboxInput.js';
import { DateInput } from './DateInput.js';
import { FileInput } from './FileInput.js';
import { ListInput } from './ListInput.js';
import { NumberInput } from './NumberInput.js';
import { TextValueInput } from './TextValueInput.js';

const inputsByType = {
  text: TextValueInput,
  number: NumberInput,
  date: DateInput,
  list: ListInput,
  checkbox: CheckboxInput,
  file: FileInput,
};

/**
 * The input for one value of `field`. A cleared input reports null.
 *
 * @param {(data: unknown, entry: { problem?: string, text?: string }) => void} props.onChange
 *   While the typed `text` is not a value, `data` is null and `problem` is user text.
 * @param {string} [props.initialText] The `text` of an earlier `onChange` that had a `problem`.
 * @param {boolean} [props.hasError] Highlights the input without an `error` message.
 * @param {boolean} [props.autoFocus] Focuses a typed input, and opens a date picker.
 * @param {() => void} [props.onSubmit] Called by the return key of a single-line input.
 * @param {() => void} [props.onBlur] Called when a typed input loses focus.
 */
export function FieldInput({
  field,
  error,
  hint,
  marks,
  hasError = Boolean(error),
  isLabelHidden = false,
  style,
  ...inputProps
}) {
  const Input = inputsByType[field.type];
  const formFieldProps = {
    label: isLabelHidden ? undefined : field.name,
    icon: getFieldTypeIcon(field.type),
    isRequired: field.required,
    marks,
    error,
    hint,
    style,
  };
  return (
    <Input
      key={field.id}
      field={field}
      hasError={hasError}
      formFieldProps={formFieldProps}
      {...inputProps}
    />
  );
}
