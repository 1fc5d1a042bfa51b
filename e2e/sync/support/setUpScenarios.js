import { accentColors } from '@fieldstone/domain';

import { createRow, updateRow } from '../../../src/data/rows/rowCommands.js';
import { createApiUser } from '../../support/createApiUser.js';
import { startServer } from '../../support/startServer.js';
import { listRowValues } from './deviceQueries.js';
import { startDevice } from './startDevice.js';

export const createChoice = (label) => ({ id: label.toLowerCase(), label, color: accentColors[0] });

/** The values of the row that every scenario starts with. */
export const initialValues = { Name: 'Harbor depot', Notes: 'Gate 4', Status: 'open' };

const fields = [
  { name: 'Name' },
  { name: 'Notes' },
  { name: 'Status', type: 'list', options: { choices: ['Open', 'Done'].map(createChoice) } },
];

/** Adds commands that address the scenario's table, and its fields by name. */
function addTableCommands(device, table) {
  const { workspaceId } = table;
  const getFieldId = (fieldName) => table.fields.find(({ name }) => name === fieldName).id;
  const keyByFieldId = (values) =>
    Object.fromEntries(Object.entries(values).map(([name, data]) => [getFieldId(name), data]));

  return Object.assign(device, {
    getRows: () => device.read(listRowValues, table),
    setValues: (row, values) =>
      device.run(updateRow, { workspaceId, rowId: row.id, values: keyByFieldId(values) }),
    async createRow(values) {
      const parameters = { workspaceId, tableId: table.id, values: keyByFieldId(values) };
      return { id: await device.run(createRow, parameters), table };
    },
  });
}

/**
 * Starts one server for the calling test file, and returns `createScenario({ role?, timing? })`.
 * A scenario is a workspace with one table and one row, whose `owner` acts through the API, and a
 * `member` with `role` who is signed in on a synchronized `device`.
 */
export function setUpScenarios() {
  const devices = [];
  let server;

  beforeAll(async () => {
    server = await startServer();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));
  afterAll(() => server.stop());

  return async function createScenario({ role = 'editor', timing } = {}) {
    const [owner, member] = await Promise.all([createApiUser(server), createApiUser(server)]);
    const workspace = await owner.createWorkspace();
    const table = await owner.createTable(workspace, { fields });
    const row = await owner.createRow(table, initialValues);
    const membership = await owner.addMember(workspace, member, role);

    async function addDevice(user) {
      const device = await startDevice(server, { timing });
      devices.push(device);
      await device.signIn(user);
      await device.synchronize();
      return addTableCommands(device, table);
    }

    const membershipPath = `/workspaces/${workspace.id}/members/${membership.id}`;
    return {
      server,
      owner,
      member,
      workspace,
      workspaceId: workspace.id,
      table,
      row,
      device: await addDevice(member),
      addDevice,
      changeRole: (nextRole) => owner.request('PATCH', membershipPath, { role: nextRole }),
      removeMember: () => owner.request('DELETE', membershipPath),
    };
  };
}
