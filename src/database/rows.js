import { getEntriesByRecordId } from './outbox.js';
import { projectRecord } from './projectRecord.js';
import { getServerRecords } from './serverRecords.js';

/**
 * Returns a Map from id to each record with the outbox applied, deleted ones included.
 * An id that the device does not know is absent.
 *
 * @param {Map<string, object>} [knownServerRecords] Saves reading records that were just stored.
 */
export async function getProjectedRecords(reader, type, ids, knownServerRecords) {
  const records = new Map();
  if (ids.length === 0) return records;

  const serverRecords = knownServerRecords ?? (await getServerRecords(reader, type, ids));
  const entriesByRecordId = await getEntriesByRecordId(reader, type, ids);
  for (const id of new Set(ids)) {
    const entries = entriesByRecordId.get(id) ?? [];
    const record = projectRecord(serverRecords.get(id), entries, reader.userId);
    if (record) records.set(id, record);
  }
  return records;
}

/** Returns a Map from id to row, in the shape of a pulled row, with the outbox applied. */
export function getRows(reader, rowIds) {
  return getProjectedRecords(reader, 'row', rowIds);
}
