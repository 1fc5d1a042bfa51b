import { areValuesEqual, convertValue } from '@fieldstone/domain';
import { insertHistoryEntries, listFieldData, replaceFieldData } from './queries.js';

const CHUNK_ROW_COUNT = 1000;

async function convertChunk(batch, { previousField, field, storedValues }) {
  const changes = storedValues
    .map(({ data, ...row }) => ({ ...row, previousData: data, data: convertValue(field, data) }))
    .filter(({ previousData, data }) => !areValuesEqual(previousData, data));

  await replaceFieldData(batch.transaction, {
    fieldId: field.id,
    replacements: changes.map(({ rowId, data }) => ({
      rowId,
      data,
      changeSequence: batch.takeChangeSequence(),
    })),
  });
  await insertHistoryEntries(
    batch.transaction,
    changes.map((change) => ({
      ...change,
      fieldId: field.id,
      previousField: { type: previousField.type, options: previousField.options },
      changedBy: batch.actor.id,
      changedAt: batch.now,
    })),
  );
}

/** Rewrites every stored value of `field` for its new definition. Originals go to the history. */
export async function convertFieldValues(batch, { previousField, field }) {
  // The conversion works in the database, so earlier items of the batch have to be there first.
  await batch.saveRecords();

  let storedValues = [];
  do {
    storedValues = await listFieldData(batch.transaction, {
      tableId: field.tableId,
      fieldId: field.id,
      afterRowId: storedValues.at(-1)?.rowId,
      limit: CHUNK_ROW_COUNT,
    });
    await convertChunk(batch, { previousField, field, storedValues });
  } while (storedValues.length === CHUNK_ROW_COUNT);

  await batch.rows.reload();
}
