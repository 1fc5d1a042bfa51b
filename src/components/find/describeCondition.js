import { findChoice, findOperator, periods } from '@fieldstone/domain';

const maximumLabelCount = 2;
// A longer name would push the value out of its chip.
const maximumNameLength = 24;
// A chip has little room, and "Status: Done" reads better than "Status is any of Done".
const shortConnectors = { isWithin: ':', isAnyOf: ':', isNoneOf: ': not', hasAllOf: ': all of' };

const operandFormatters = {
  none: () => '',
  text: (value) => `“${value.trim()}”`,
  number: (value, field, formatValue) => formatValue(getOperandField(field), value),
  day: (value, field, formatValue) => formatValue(getOperandField(field), value),
  period: (value) => periods[value].label,
  choices(value, field) {
    const labels = value.slice(0, maximumLabelCount).map((id) => findChoice(field, id).label);
    const hiddenCount = value.length - labels.length;
    return labels.join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
  },
};

/** Returns the field as it applies to an operand: with no rounding, range or time of day. */
export function getOperandField(field) {
  return { ...field, required: false, options: { unit: field.options.unit } };
}

/** Returns a valid condition as user text, such as "Amount is at least 50". */
export function describeCondition({ operator, value }, field, formatValue) {
  const { label, operand } = findOperator(field, operator);
  const connector = shortConnectors[operator] ?? ` ${label}`;
  const operandText = operandFormatters[operand](value, field, formatValue);
  return `${shortenName(field.name)}${connector} ${operandText}`.trim();
}

function shortenName(name) {
  const characters = [...name];
  if (characters.length <= maximumNameLength) return name;
  return `${characters
    .slice(0, maximumNameLength - 1)
    .join('')
    .trimEnd()}…`;
}
