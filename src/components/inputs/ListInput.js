import { isEmptyValue } from '@fieldstone/domain';
import { useMemo } from 'react';
import { SelectField } from '../ui/index.js';

export function ListInput({ field, value, onChange, formFieldProps, hasError, disabled }) {
  const { choices, multiple } = field.options;
  const options = useMemo(
    () => (choices ?? []).map(({ id, label, color }) => ({ value: id, label, color })),
    [choices],
  );

  return (
    <SelectField
      {...formFieldProps}
      accessibilityLabel={field.name}
      options={options}
      value={value}
      onChange={(selection) => onChange(isEmptyValue(selection) ? null : selection, {})}
      isMultiple={Boolean(multiple)}
      isClearable={!field.required}
      hasError={hasError}
      disabled={disabled}
    />
  );
}
