import { fieldTypes, limits } from '@fieldstone/domain';

import { formatNumberText, readNumberText } from '../../../components/inputs/numberText.js';

export function createNumberForm({ decimals, unit, min, max }, { decimalSeparator }) {
  return {
    decimals: decimals ?? null,
    unit: unit ?? '',
    min: formatNumberText(min, { decimalSeparator }),
    max: formatNumberText(max, { decimalSeparator }),
  };
}

export function readNumberForm(form, { decimalSeparator }) {
  const minimum = readNumberText(form.min, decimalSeparator);
  const maximum = readNumberText(form.max, decimalSeparator);
  const unit = form.unit.trim() || null;
  const values = { decimals: form.decimals, unit, min: minimum.data, max: maximum.data };
  const options = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
  const errors = {
    unit: unit?.length > limits.unitLength ? `Use at most ${limits.unitLength} characters` : null,
    min: minimum.problem ?? fieldTypes.number.getOptionsProblem(options),
    max: maximum.problem,
  };
  return { options, errors };
}
