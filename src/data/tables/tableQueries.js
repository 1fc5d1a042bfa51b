import { listStructureRecords } from '../../database/structure.js';

export function listTables(reader, workspaceId) {
  return listStructureRecords(reader, 'table', workspaceId);
}

export function listFields(reader, tableId) {
  return listStructureRecords(reader, 'field', tableId);
}
