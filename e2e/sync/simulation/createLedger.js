// The trigger runs in the transaction that saves, so it records exactly what the user was told is
// saved, whichever command wrote it.
const createJournalSql = [
  'CREATE TEMP TABLE saved_entries (items TEXT NOT NULL)',
  `CREATE TEMP TRIGGER record_saved_entry AFTER INSERT ON outbox
   BEGIN INSERT INTO saved_entries VALUES (new.items); END`,
];

/** Records, from outside the sync code, what a device saved and what the server answered. */
export function createLedger(device) {
  const savedItems = [];
  const answersByBatchId = new Map();

  // Added before any other handler, so it sees requests as the server does.
  device.intercept('/sync/push', async (request, forward) => {
    const response = await forward(request);
    if (response?.status === 200) {
      const { batchId, items } = request.body;
      const answers = answersByBatchId.get(batchId) ?? [];
      answersByBatchId.set(batchId, [...answers, { items, results: response.body.results }]);
    }
    return response;
  });

  const write = (task) => device.runtime.getSession().database.write(task);

  return {
    savedItems,
    /** Failed entries that the user has retried or discarded. */
    resolvedEntries: [],
    /** Items that are invalid on purpose. */
    malformedItems: [],
    /** Every answer to each batch, replays included. */
    answersByBatchId,

    /** Call this whenever the device has opened its database. */
    startJournal: () =>
      write(async (transaction) => {
        for (const statement of createJournalSql) await transaction.run(statement);
      }),

    async readJournal() {
      const entries = await write((transaction) =>
        transaction.getAll('DELETE FROM saved_entries RETURNING items'),
      );
      savedItems.push(...entries.flatMap(({ items }) => JSON.parse(items)));
    },

    listAppliedItems: () =>
      [...answersByBatchId.values()].flatMap(([{ items, results }]) =>
        items.filter((item, index) => results[index].status === 'ok'),
      ),
  };
}
