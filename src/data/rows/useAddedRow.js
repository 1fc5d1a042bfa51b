import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getRows } from '../../database/rows.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { useFindRowIndex } from './rowQueryHooks.js';

async function getNewestRow(reader, tableId) {
  const newest = await reader.getFirst(
    `SELECT row_index.id, created_at AS createdAt
     FROM structure JOIN row_index ON table_key = structure.key
     WHERE structure.type = 'table' AND structure.id = ?
     ORDER BY created_at DESC, row_index.id DESC LIMIT 1`,
    [tableId],
  );
  if (!newest) return { createdAt: 0, isLocal: false };
  const row = (await getRows(reader, [newest.id])).get(newest.id);
  return { ...newest, isLocal: Boolean(row.isPending) && row.createdBy === reader.userId };
}

/**
 * Returns `{ id, index }` of the row last added on this device since the hook mounted, or null.
 * `index` is its position among the rows of `query` at that moment, or -1 when it is filtered out.
 */
export function useAddedRow(query) {
  const { workspaceId, tableId } = query;
  const findCommand = useFindRowIndex();
  const [addedRow, setAddedRow] = useState(null);
  const latestCreatedAt = useRef(null);
  const { data: newestRow } = useLiveQuery({
    key: ['newestRow', tableId],
    topics: ['rows'],
    workspaceId,
    read: (reader) => getNewestRow(reader, tableId),
  });

  const locateRow = useEffectEvent(async (id) => {
    const { result: index = -1 } = await findCommand.run({ query, rowId: id });
    setAddedRow({ id, index });
  });

  useEffect(() => {
    if (!newestRow) return;
    const { id, createdAt, isLocal } = newestRow;
    if (isLocal && createdAt > (latestCreatedAt.current ?? Infinity)) locateRow(id);
    latestCreatedAt.current = Math.max(latestCreatedAt.current ?? 0, createdAt);
  }, [newestRow]);

  return addedRow;
}
