import { FormField } from '../ui/index.js';
import { ReadableValue } from '../values/ReadableValue.js';

export function FileInput({ field, value, formFieldProps }) {
  return (
    <FormField {...formFieldProps}>
      <ReadableValue field={field} data={value} />
    </FormField>
  );
}
