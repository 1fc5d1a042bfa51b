import { findChoice } from '@fieldstone/domain';
import { getFieldReferences } from './names.js';

function replaceChoiceIds(field, data) {
  if (field.type !== 'list' || data === null) return data;
  const getLabel = (choiceId) => findChoice(field, choiceId)?.label ?? choiceId;
  return Array.isArray(data) ? data.map(getLabel) : getLabel(data);
}

/** Returns `formatRow(row)`. `format` is `names` for field names and choice labels, or `ids`. */
export function createRowFormatter(fields, format) {
  const references = getFieldReferences(fields);

  function formatEntry(field, data) {
    if (format === 'ids') return [field.id, data];
    return [references.get(field.id), replaceChoiceIds(field, data)];
  }

  return function formatRow({ id, version, createdAt, updatedAt, updatedBy, values }) {
    const entries = fields.map((field) => formatEntry(field, values[field.id]?.data ?? null));
    return { id, version, createdAt, updatedAt, updatedBy, values: Object.fromEntries(entries) };
  };
}
