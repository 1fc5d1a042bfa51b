import { getIndexKey } from '../../database/rowIndex.js';

const tableCondition = `table_key = (SELECT key FROM structure WHERE id = ? AND type = 'table')`;

/**
 * Counts the rows of a field's table, those with a value in the field, and those with each choice.
 *
 * @returns {Promise<{ rowCount: number, valueCount: number, rowCountsByChoiceId: object }>}
 */
export async function getFieldUsage(reader, field) {
  const parameters = [`$.${getIndexKey(field)}`, field.tableId];
  const counts = await reader.getFirst(
    `SELECT count(*) AS rowCount, count(json_type(comparable_values, ?)) AS valueCount
     FROM row_index WHERE ${tableCondition}`,
    parameters,
  );
  if (field.type !== 'list') return { ...counts, rowCountsByChoiceId: {} };

  const choiceCounts = await reader.getAll(
    `SELECT choice.value AS choiceId, count(*) AS rowCount
     FROM row_index, json_each(comparable_values, ?) AS choice
     WHERE ${tableCondition} GROUP BY choice.value`,
    parameters,
  );
  const entries = choiceCounts.map(({ choiceId, rowCount }) => [choiceId, rowCount]);
  return { ...counts, rowCountsByChoiceId: Object.fromEntries(entries) };
}

/** Returns up to `limit` rows that have a value in `field`, from after `lastRow` of the last call. */
export function listFilledRows(reader, field, { lastRow, limit }) {
  return reader.getAll(
    `SELECT id, created_at AS createdAt FROM row_index
     WHERE ${tableCondition} AND (created_at, id) > (?, ?)
       AND json_type(comparable_values, ?) IS NOT NULL
     ORDER BY created_at, id LIMIT ?`,
    [
      field.tableId,
      lastRow?.createdAt ?? Number.MIN_SAFE_INTEGER,
      lastRow?.id ?? '',
      `$.${getIndexKey(field)}`,
      limit,
    ],
  );
}
