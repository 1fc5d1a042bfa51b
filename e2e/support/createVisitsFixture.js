import { randomUUID } from 'node:crypto';

import { accentColors } from '@fieldstone/domain';

import { createApiUser } from './createApiUser.js';

function createChoices(labels) {
  return labels.map((label, index) => ({
    id: label.toLowerCase(),
    label,
    color: accentColors[index],
  }));
}

const visitFields = [
  { name: 'Site', required: true },
  {
    name: 'Status',
    type: 'list',
    options: { choices: createChoices(['Open', 'Done', 'Blocked']) },
  },
  { name: 'Visit date', type: 'date' },
  { name: 'Meter reading', type: 'number', options: { unit: 'kWh' } },
  { name: 'Safe to enter', type: 'checkbox' },
  {
    name: 'Work',
    type: 'list',
    options: { multiple: true, choices: createChoices(['Inspection', 'Repair', 'Cleaning']) },
  },
  { name: 'Follow-up', type: 'date', options: { includeTime: true } },
  { name: 'Notes', options: { multiline: true } },
];

/**
 * Creates a workspace whose table has each kind of field and the row "North depot".
 * `member` is the user to sign in as, and `owner` acts from another device.
 */
export async function createVisitsFixture(server, options = {}) {
  const { role = 'editor', values, extraFields = [], emailDomain = 'example.com' } = options;
  const createUser = (displayName) =>
    createApiUser(server, { displayName, email: `user-${randomUUID()}@${emailDomain}` });
  const owner = await createUser('Marco Rossi');
  const member = await createUser('Anna Weber');
  const workspace = await owner.createWorkspace();
  const table = await owner.createTable(workspace, { fields: [...visitFields, ...extraFields] });
  const row = await owner.createRow(table, {
    Site: 'North depot',
    Status: 'open',
    'Visit date': '2024-05-21',
    'Meter reading': 120,
    ...values,
  });
  const membership = await owner.addMember(workspace, member, role);
  const membershipPath = `/workspaces/${workspace.id}/members/${membership.id}`;

  return {
    owner,
    member,
    workspace,
    table,
    row,
    setMemberRole: (newRole) => owner.request('PATCH', membershipPath, { role: newRole }),
    getServerRow: async () => (await owner.getRows(table))[0],
  };
}
