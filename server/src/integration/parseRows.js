import { validateValue } from '@fieldstone/domain';
import { attachmentStore } from '../attachments/queries.js';
import { canKeyUseAttachment } from './access.js';
import { integrationFailures } from './failures.js';
import { createFieldResolver, resolveChoices } from './names.js';

/**
 * One value of a request. Without `failure`, `data` is a valid value of `field`.
 *
 * @typedef {object} ParsedValue
 * @property {string} reference The field's name or id, as it was sent.
 * @property {object} [field]
 * @property {unknown} [data]
 * @property {{code: string, reason: string} | null} failure
 */

function parseData(field, input) {
  const isChoice = field.type === 'list' && input !== null;
  const { data, failure } = isChoice ? resolveChoices(field, input) : { data: input };
  // JSON.parse has already rounded such a number.
  const isInexact = typeof data === 'number' && Math.abs(data) > Number.MAX_SAFE_INTEGER;
  const invalidity = failure ?? validateValue(field, data);
  return { data, failure: invalidity ?? (isInexact ? integrationFailures.inexactNumber() : null) };
}

function parseValues(resolveField, inputs) {
  const seenFields = new Set();
  return Object.entries(inputs).map(([reference, input]) => {
    const { field, failure } = resolveField(reference);
    if (failure) return { reference, failure };
    if (seenFields.has(field)) {
      return { reference, field, failure: integrationFailures.duplicateField(field) };
    }
    seenFields.add(field);
    return { reference, field, ...parseData(field, input) };
  });
}

async function refuseUnknownAttachments(transaction, target, values) {
  const fileValues = values.filter(
    ({ field, data, failure }) => !failure && field.type === 'file' && data !== null,
  );
  const ids = fileValues.flatMap(({ data }) => data);
  const usableIds = new Set(
    (await attachmentStore.listByIds(transaction, ids))
      .filter((attachment) => canKeyUseAttachment(target, attachment))
      .map(({ id }) => id),
  );
  for (const value of fileValues) {
    const unknownId = value.data.find((id) => !usableIds.has(id));
    if (unknownId) value.failure = integrationFailures.unknownAttachment(unknownId);
  }
}

/** @returns {Promise<{id?: string, values: ParsedValue[]}[]>} One entry for each of `rows`. */
export async function parseRows(transaction, { target, fields, rows }) {
  const resolveField = createFieldResolver(fields);
  const parsedRows = rows.map(({ id, values = {} }) => ({
    id,
    values: parseValues(resolveField, values),
  }));
  const values = parsedRows.flatMap((row) => row.values);
  await refuseUnknownAttachments(transaction, target, values);
  return parsedRows;
}
