import { applyRecordUpdate, convertValue } from '@fieldstone/domain';

import { groupBy } from '../../database/collections.js';
import { getFailedEntry } from '../../database/failedEntries.js';

/**
 * Reads the values inside a failed field, table or workspace, whose fields the entry itself creates.
 *
 * @returns {Promise<{ field: object, data: unknown }[][]>} The latest values of each row.
 */
export async function readFailedRows(session, { id }) {
  const entry = await session.database.read((reader) => getFailedEntry(reader, id));
  const items = entry?.items ?? [];
  const fieldsById = new Map();
  for (const item of items) {
    if (item.type === 'field.create') fieldsById.set(item.id, item.data);
    if (item.type === 'field.update' && fieldsById.has(item.id)) {
      fieldsById.set(item.id, applyRecordUpdate(fieldsById.get(item.id), item.data));
    }
  }

  const valueItems = items.filter((item) => fieldsById.has(item.fieldId));
  return [...groupBy(valueItems, (item) => item.rowId).values()].map((rowItems) => {
    const dataByFieldId = new Map(rowItems.map(({ fieldId, data }) => [fieldId, data]));
    return [...dataByFieldId].map(([fieldId, data]) => {
      const field = fieldsById.get(fieldId);
      return { field, data: convertValue(field, data) };
    });
  });
}
