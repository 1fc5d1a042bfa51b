import { indexById } from '../../database/collections.js';
import { getAttachments } from './attachmentQueries.js';

const openBatchesByDatabase = new WeakMap();

function openBatch(database) {
  const ids = new Set();
  const result = database.read(async (reader) => {
    openBatchesByDatabase.delete(database);
    return indexById(await getAttachments(reader, [...ids]));
  });
  const batch = { ids, result };
  openBatchesByDatabase.set(database, batch);
  return batch;
}

/**
 * Like `getAttachments`. Calls made before the read starts share it, so a screen of thumbnails
 * costs one read instead of one each.
 */
export async function loadAttachments(database, ids) {
  if (ids.length === 0) return [];
  const batch = openBatchesByDatabase.get(database) ?? openBatch(database);
  ids.forEach((id) => batch.ids.add(id));
  const attachmentsById = await batch.result;
  return ids.map((id) => attachmentsById.get(id));
}
