import { failures, isEmptyValue, isUuid } from '@fieldstone/domain';
import { integrationFailures } from './failures.js';
import { createParameterError, requireField } from './names.js';
import { listKeyMatches, listRowStates } from './queries.js';

/**
 * What to do with one row of a request. Each planner returns one per row, in order.
 *
 * @typedef {object} PlannedWrite
 * @property {'create' | 'update' | 'delete'} [action] Absent when the row cannot be identified.
 * @property {string} [id] Absent for a row that does not exist yet.
 * @property {import('./parseRows.js').ParsedValue[]} values
 * @property {{code: string, reason: string} | null} [failure]
 */

const keyFieldTypes = ['text', 'number'];

async function getRowStates(transaction, { table, rows }) {
  const ids = rows.map(({ id }) => id).filter(isUuid);
  const states = await listRowStates(transaction, { tableId: table.id, ids });
  return new Map(states.map((state) => [state.id, state]));
}

export function planCreations(transaction, { rows }) {
  return rows.map(({ values }) => ({ action: 'create', values }));
}

export async function planUpdates(transaction, { table, rows }) {
  const statesById = await getRowStates(transaction, { table, rows });
  return rows.map(({ id, values }) => {
    const state = statesById.get(id);
    if (!state) return { id, values, failure: integrationFailures.unknownRow(id) };
    return state.deletedAt
      ? { id, values, failure: failures.rowDeleted }
      : { action: 'update', id, values };
  });
}

export async function planDeletions(transaction, { table, rows }) {
  const statesById = await getRowStates(transaction, { table, rows });
  return rows.map(({ id, values }) =>
    statesById.has(id)
      ? { action: 'delete', id, values }
      : { id, values, failure: integrationFailures.unknownRow(id) },
  );
}

function requireKeyField(fields, reference) {
  const field = requireField(fields, { reference, parameterName: 'keyField' });
  if (keyFieldTypes.includes(field.type)) return field;
  throw createParameterError('keyField', `Use a text or number field, not a ${field.type} field`);
}

/** The workspace's lock is held, so no other call can create a key between this and the write. */
export async function planUpserts(transaction, { table, rows, keyField }) {
  const field = requireKeyField(table.fields, keyField);
  const keyValues = rows.map(({ values }) => values.find((value) => value.field === field));
  const keys = keyValues.filter((value) => value && !value.failure).map(({ data }) => data);
  const matches = await listKeyMatches(transaction, { tableId: table.id, fieldId: field.id, keys });
  const matchesByKey = new Map(matches.map((match) => [match.key, match]));
  const seenKeys = new Set();

  return rows.map(({ values }, index) => {
    const { data: key, failure } = keyValues[index] ?? {};
    if (failure) return { values };
    if (isEmptyValue(key)) return { values, failure: integrationFailures.missingKey(field) };
    if (seenKeys.has(key)) return { values, failure: integrationFailures.duplicateKey(key) };
    seenKeys.add(key);

    const match = matchesByKey.get(key);
    if (!match) return { action: 'create', values };
    if (match.rowCount === 1) return { action: 'update', id: match.rowId, values };
    return { values, failure: integrationFailures.ambiguousKey(key, match.rowCount) };
  });
}
