import { randomUUID } from 'node:crypto';
import { createFieldItem, createRowItem, createTableItem, createWorkspaceItem } from './items.js';

export const statusChoices = [
  { id: 'open', label: 'Open', color: '#1967ce' },
  { id: 'done', label: 'Done', color: '#007e76' },
];

/** Creates a workspace with an owner, one table of text, number and list, and one empty row. */
export async function createWorkspaceFixture(server) {
  const owner = await server.createClient();
  const workspaceId = randomUUID();
  const table = createTableItem();
  const textField = createFieldItem(table.id);
  const numberField = createFieldItem(table.id, { name: 'Reading', type: 'number' });
  const listField = createFieldItem(table.id, {
    name: 'Status',
    type: 'list',
    options: { choices: statusChoices },
  });
  const row = createRowItem(table.id);
  await owner.apply(workspaceId, [
    createWorkspaceItem(),
    table,
    textField,
    numberField,
    listField,
    row,
  ]);

  const membersPath = `/workspaces/${workspaceId}/members`;
  const [{ membershipId }] = await owner.listWorkspaces();
  owner.membershipPath = `${membersPath}/${membershipId}`;

  /** Returns the new member's client, with the path of its membership as `membershipPath`. */
  async function addMember(role, email) {
    const client = await server.createClient(email);
    const { body } = await owner.post(membersPath, { email: client.user.email, role }).expect(201);
    client.membershipPath = `${membersPath}/${body.id}`;
    return client;
  }

  return {
    owner,
    workspaceId,
    membersPath,
    addMember,
    tableId: table.id,
    textId: textField.id,
    numberId: numberField.id,
    listId: listField.id,
    rowId: row.id,
  };
}

export function listHistory(server, rowId) {
  return server.database.queryRows(
    `SELECT previous_data AS "from", data AS "to", changed_by AS "by", changed_at AS "at",
       row_version AS version, previous_field AS "previousField"
     FROM value_history WHERE row_id = $1 ORDER BY id`,
    [rowId],
  );
}
