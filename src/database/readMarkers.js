/** Gives a read marker the `id` and `revision` that `server_records` needs. It only moves forward. */
export function createReadMarkerRecord(workspaceId, { userId, sequence }) {
  return { id: `${workspaceId}/${userId}`, userId, sequence, revision: sequence };
}

/** Returns a Map from each workspace id to the sequence up to which the user has read its chat. */
export async function getReadSequences(reader, workspaceIds) {
  const markers = await reader.getAll(
    `SELECT value AS workspaceId, max(
       coalesce((SELECT data ->> 'sequence' FROM server_records
                 WHERE id = value || '/' || ? AND type = 'readMarker'), 0),
       coalesce((SELECT max(items ->> '$[0].data.sequence') FROM outbox
                 WHERE record_id = value AND record_type = 'readMarker'), 0)
     ) AS sequence
     FROM (SELECT value FROM json_each(?))`,
    [reader.userId, JSON.stringify(workspaceIds)],
  );
  return new Map(markers.map(({ workspaceId, sequence }) => [workspaceId, sequence]));
}

/** Returns the highest sequence that any other member has read, or 0. */
export async function getOthersReadSequence(reader, workspaceId) {
  const { sequence } = await reader.getFirst(
    // '0' is the character after '/', so the range holds exactly this workspace's markers.
    `SELECT max(data ->> 'sequence') AS sequence FROM server_records
     WHERE id > ?1 || '/' AND id < ?1 || '0' AND type = 'readMarker' AND data ->> 'userId' != ?2`,
    [workspaceId, reader.userId],
  );
  return sequence ?? 0;
}

/** Call this before queueing a later marker. An entry in an unanswered batch has to stay. */
export async function deleteSupersededReadMarkers(transaction, workspaceId) {
  await transaction.run(
    `DELETE FROM outbox WHERE record_id = ? AND record_type = 'readMarker'
       AND (batch_id IS NULL OR is_acknowledged = 1)`,
    [workspaceId],
  );
}
