import { listOperators } from '@fieldstone/domain';
import { requireKeyTable, requireKeyWorkspace } from './access.js';
import * as queries from './queries.js';

export function listWorkspaces({ database }, apiKey) {
  return queries.listKeyWorkspaces(database, apiKey);
}

export async function listTables({ database }, target) {
  const workspace = await requireKeyWorkspace(database, target);
  return queries.listTables(database, workspace.id);
}

export async function listFields({ database }, target) {
  const { fields } = await requireKeyTable(database, target);
  return fields.map((field) => {
    const { id, name, type, required, options } = field;
    const operators = listOperators(field).map((operator) => operator.name);
    return { id, name, type, required, options, operators };
  });
}
