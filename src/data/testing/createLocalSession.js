import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeAdapters } from '../../../dev/node/createNodeAdapters.js';
import { openDatabase } from '../../database/openDatabase.js';
import { createTable } from '../tables/tableCommands.js';
import { listFields } from '../tables/tableQueries.js';
import { createWorkspace } from '../workspaces/workspaceCommands.js';

/** Returns a session on a real database that never syncs. `close` deletes the database. */
export async function createLocalSession({ platform } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'fieldstone-session-'));
  const adapters = createNodeAdapters({ directory, platform });
  const userId = adapters.createId();
  const database = await openDatabase({ sqlite: adapters.sqlite, name: 'test.db', userId });
  return {
    storageId: 'local',
    userId,
    database,
    adapters,
    createId: adapters.createId,
    getServerTime: adapters.clock.now,
    async close() {
      await database.close();
      rmSync(directory, { recursive: true });
    },
  };
}

/** Creates a workspace with one table, and returns `{ workspaceId, tableId, fields }`. */
export async function createTableFixture(session, fieldDefinitions) {
  const workspace = { name: 'Site visits', kind: 'activity', color: '#007e76' };
  const workspaceId = await createWorkspace(session, workspace);
  const table = { workspaceId, name: 'Visits', fields: fieldDefinitions };
  const { tableId } = await createTable(session, table);
  const fields = await session.database.read((reader) => listFields(reader, tableId));
  return { workspaceId, tableId, fields };
}
