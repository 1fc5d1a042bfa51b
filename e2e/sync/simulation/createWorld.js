import { createApiUser } from '../../support/createApiUser.js';
import { startDevice } from '../support/startDevice.js';
import { createListOptions } from './actions/structureActions.js';
import { createLedger } from './createLedger.js';
import { createRandom } from './createRandom.js';

/**
 * @typedef {object} Participant
 * @property {string} name
 * @property {Awaited<ReturnType<typeof startDevice>>} device
 * @property {ReturnType<typeof createLedger>} ledger
 * @property {{ user: object, membership: object | null }} account Shared by one user's devices.
 */

const accountRoles = ['owner', 'owner', 'editor'];
// The first user has two devices.
const deviceAccountIndexes = [0, 1, 2, 0];

async function createInitialTable(world) {
  const { creator, workspaceId } = world;
  const fields = [
    { name: 'Name' },
    { name: 'Count', type: 'number' },
    { name: 'Status', type: 'list', options: createListOptions(world) },
  ];
  const table = await creator.createTable({ id: workspaceId }, { fields });
  for (const name of ['First', 'Second', 'Third']) await creator.createRow(table, { Name: name });
}

async function createAccount({ server, creator, workspaceId }, role) {
  const user = await createApiUser(server);
  return { user, membership: await creator.addMember({ id: workspaceId }, user, role) };
}

async function addParticipant(world, account) {
  const index = world.participants.length;
  const device = await startDevice(world.server, {
    platform: index % 2 ? 'ios' : 'android',
    timing: { acknowledgementTimeout: 200 },
  });
  const ledger = createLedger(device);
  world.participants.push({ name: `device ${index}`, device, ledger, account });
  await device.signIn(account.user);
  await ledger.startJournal();
  await device.synchronize();
}

/** Creates a shared workspace with one table, and four synchronized devices of three members. */
export async function createWorld(server, seed) {
  const creator = await createApiUser(server);
  let lastNumber = 0;
  const world = {
    server,
    creator,
    workspaceId: (await creator.createWorkspace()).id,
    random: createRandom(seed),
    /** Returns a number that it has not returned before. */
    takeNumber: () => (lastNumber += 1),
    /** @type {Participant[]} */
    participants: [],
    stop: () => Promise.all(world.participants.map(({ device }) => device.stop())),
  };

  await createInitialTable(world);
  const accounts = await Promise.all(accountRoles.map((role) => createAccount(world, role)));
  for (const index of deviceAccountIndexes) await addParticipant(world, accounts[index]);
  return world;
}
