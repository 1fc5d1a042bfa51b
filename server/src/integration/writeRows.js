import { randomUUID } from 'node:crypto';
import { failures, getMissingRequiredFields } from '@fieldstone/domain';
import { okResult, writeItems } from '../sync/writeItems.js';
import { lockWorkspace } from '../workspaces/queries.js';
import { createKeyActor, requireKeyTable, requireKeyWorkspace } from './access.js';
import { integrationFailures } from './failures.js';
import { getFieldReferences } from './names.js';
import { parseRows } from './parseRows.js';
import { recordIntegration } from './queries.js';

const statusesByAction = { create: 'created', update: 'updated', delete: 'deleted' };
const skippedResult = Object.freeze({ status: 'skipped' });

/** Adds a failed value for each required field that a new row does not mention. */
function addMissingValues(writes, fields) {
  const references = getFieldReferences(fields);
  const requiredFields = getMissingRequiredFields(fields, {});
  for (const { values } of writes.filter(({ action }) => action === 'create')) {
    for (const field of requiredFields) {
      if (values.some((value) => value.field === field)) continue;
      values.push({ reference: references.get(field.id), field, failure: failures.required });
    }
  }
}

function getValuesFailure(values) {
  const references = values.filter(({ failure }) => failure).map(({ reference }) => reference);
  return references.length > 0 ? integrationFailures.invalidValues(references) : null;
}

/** Rows with one `createdAt` are ordered by id, so ascending ids keep the request's order. */
function assignIds(creations) {
  const ids = creations.map(() => randomUUID()).sort();
  for (const [index, creation] of creations.entries()) creation.id = ids[index];
}

function createItems({ action, id, values }, { tableId, now }) {
  if (action === 'delete') return [{ type: 'row.delete', id }];
  const valueItems = values.map(({ field, data }) => ({
    type: 'value.set',
    rowId: id,
    fieldId: field.id,
    data,
    updatedAt: now,
  }));
  if (action === 'update') return valueItems;
  return [{ type: 'row.create', id, data: { tableId, createdAt: now } }, ...valueItems];
}

/** Throws for a partly written row, which undoes the call. Validation has left no known cause. */
function recordOutcome(write, results) {
  const failure = results.find(({ status }) => status !== 'ok');
  if (!failure) return;
  if (results.some(({ status }) => status === 'ok')) {
    throw new Error(`Row ${write.id} must be written completely, got ${failure.code}`);
  }
  write.failure = { code: failure.code, reason: failure.reason };
  if (write.action === 'create') write.id = null;
}

async function applyWrites(context, transaction, { target, writes }) {
  if (writes.length === 0) return;
  const { apiKey, workspaceId, tableId } = target;
  assignIds(writes.filter(({ action }) => action === 'create'));
  // Read under the lock, so that no stored value has a later timestamp.
  const now = new Date().toISOString();
  const itemLists = writes.map((write) => createItems(write, { tableId, now }));

  await recordIntegration(transaction, { workspaceId, apiKeyId: apiKey.id });
  const actor = createKeyActor(apiKey);
  const items = itemLists.flat();
  const results = await writeItems(context, transaction, { workspaceId, actor, items });
  let startIndex = 0;
  for (const [index, { length }] of itemLists.entries()) {
    recordOutcome(writes[index], results.slice(startIndex, startIndex + length));
    startIndex += length;
  }
}

function formatResult({ action, id = null, values, failure }) {
  const validValueResult = failure ? skippedResult : okResult;
  const valueResults = values.map((value) => [
    value.reference,
    value.failure ? { status: 'failed', ...value.failure } : validValueResult,
  ]);
  const status = failure ? 'failed' : statusesByAction[action];
  return { status, id, ...failure, values: Object.fromEntries(valueResults) };
}

/**
 * Writes each of `rows` completely or not at all, in one transaction.
 *
 * @param {{apiKey: object, workspaceId: string, tableId: string}} target
 * @param {Function} request.planWrites One of the planners in planWrites.js.
 */
export async function writeRows(context, target, { planWrites, rows: inputs, keyField }) {
  await context.rateLimiters.writtenRowsPerApiKey.consume(target.apiKey.id, inputs.length);
  // A key must not be able to lock a workspace outside its scope.
  await requireKeyWorkspace(context.database, target);

  return context.database.runTransaction(async (transaction) => {
    await lockWorkspace(transaction, target.workspaceId);
    const table = await requireKeyTable(transaction, target);
    const rows = await parseRows(transaction, { target, fields: table.fields, rows: inputs });
    const writes = await planWrites(transaction, { table, rows, keyField });
    addMissingValues(writes, table.fields);
    for (const write of writes) write.failure ??= getValuesFailure(write.values);

    const validWrites = writes.filter(({ failure }) => !failure);
    await applyWrites(context, transaction, { target, writes: validWrites });
    return {
      failedCount: writes.filter(({ failure }) => failure).length,
      results: writes.map(formatResult),
    };
  });
}
