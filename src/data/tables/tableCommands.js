import { failures, limits } from '@fieldstone/domain';

import { listStructureRecords } from '../../database/structure.js';
import { CommandError } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';
import { createFieldItem } from './fieldCommands.js';
import { createReorderItems, getNextPosition } from './positions.js';

const defaultFields = [{ name: 'Name', type: 'text', required: true }];

/**
 * @param {{ name: string, type: string, required?: boolean, options?: object }[]} [parameters.fields]
 * @returns {Promise<{ tableId: string, fieldIds: string[] }>}
 */
export async function createTable(session, { workspaceId, name, fields = defaultFields }) {
  const tableId = session.createId();
  const fieldItems = fields.map((field, position) =>
    createFieldItem(session, { ...field, tableId, position }),
  );
  await writeItems(session, workspaceId, async (transaction) => {
    const tables = await listStructureRecords(transaction, 'table', workspaceId);
    if (tables.length >= limits.tablesPerWorkspace) throw new CommandError(failures.tooManyTables);
    const data = { name: name.trim(), position: getNextPosition(tables) };
    return [{ type: 'table.create', id: tableId, data }, ...fieldItems];
  });
  return { tableId, fieldIds: fieldItems.map((item) => item.id) };
}

export function renameTable(session, { workspaceId, tableId, name }) {
  return writeItems(session, workspaceId, () => [
    { type: 'table.update', id: tableId, data: { name: name.trim() } },
  ]);
}

export function reorderTables(session, { workspaceId, tableIds }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const tables = await listStructureRecords(transaction, 'table', workspaceId);
    return createReorderItems('table', tables, tableIds);
  });
}

export function deleteTable(session, { workspaceId, tableId }) {
  return writeItems(session, workspaceId, () => [{ type: 'table.delete', id: tableId }]);
}

export function restoreTable(session, { workspaceId, tableId }) {
  return writeItems(session, workspaceId, () => [{ type: 'table.restore', id: tableId }]);
}
