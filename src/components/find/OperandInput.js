import { limits, periods } from '@fieldstone/domain';
import { useMemo, useState } from 'react';
import { FieldInput } from '../inputs/FieldInput.js';
import { AppText, SelectField, TextField } from '../ui/index.js';
import { getOperandField } from './describeCondition.js';
import { OptionChips } from './OptionChips.js';

const maximumChipCount = 12;
const periodOptions = Object.entries(periods).map(([value, { label }]) => ({ value, label }));

const inputsByOperand = {
  text: TextOperand,
  number: ValueOperand,
  day: ValueOperand,
  period: PeriodOperand,
  choices: ChoicesOperand,
};

/** The input for a condition's `value`. `operand` is that of its operator, other than `none`. */
export function OperandInput({ operand, ...props }) {
  const Input = inputsByOperand[operand];
  return <Input key={operand} {...props} />;
}

function TextOperand({ field, value, onChange, autoFocus }) {
  return (
    <TextField
      accessibilityLabel={field.name}
      placeholder="Text to look for"
      value={value ?? ''}
      onChangeText={onChange}
      maxLength={limits.conditionTextLength}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="done"
    />
  );
}

function ValueOperand({ field, value, onChange, autoFocus }) {
  const [problem, setProblem] = useState();
  const operandField = useMemo(() => getOperandField(field), [field]);

  function changeValue(data, entry) {
    setProblem(entry.problem);
    onChange(data);
  }

  return (
    <FieldInput
      field={operandField}
      value={value}
      onChange={changeValue}
      error={problem}
      autoFocus={autoFocus && field.type === 'number'}
      isLabelHidden
    />
  );
}

function PeriodOperand({ value, onChange }) {
  return (
    <OptionChips role="radio" options={periodOptions} selectedValues={[value]} onPress={onChange} />
  );
}

function ChoicesOperand({ field, value, onChange }) {
  const options = (field.options.choices ?? []).map(({ id, label, color }) => ({
    value: id,
    label,
    color,
  }));
  const selectedIds = value ?? [];

  function toggleChoice(choiceId) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== choiceId);
    onChange(selectedIds.includes(choiceId) ? otherIds : [...otherIds, choiceId]);
  }

  if (options.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        This list has no choices yet.
      </AppText>
    );
  }
  if (options.length > maximumChipCount) {
    return (
      <SelectField
        accessibilityLabel={field.name}
        options={options}
        value={selectedIds}
        onChange={onChange}
        isMultiple
      />
    );
  }
  return (
    <OptionChips
      role="checkbox"
      options={options}
      selectedValues={selectedIds}
      onPress={toggleChoice}
    />
  );
}
