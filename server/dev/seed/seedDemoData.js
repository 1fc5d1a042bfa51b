import { canWriteRows } from '@fieldstone/domain';
import { addMember } from '../../src/members/service.js';
import { insertOrganization, upsertAdmin } from '../../src/organizations/queries.js';
import { updateDisplayName } from '../../src/users/queries.js';
import { addUserPermissions, registerUser } from '../../src/users/service.js';
import { seedConsole } from './console/seedConsole.js';
import { staff, staffWorkspaces } from './console/staff.js';
import { getSeedId } from './definitions.js';
import { depotRenovation } from './depotRenovation.js';
import { expenses } from './expenses.js';
import { harborLogistics } from './harborLogistics.js';
import { openDay } from './openDay.js';
import { organization, people } from './people.js';
import { seedAttachments, uploadSeedFile } from './seedFiles.js';
import { seedMessages } from './seedMessages.js';
import { siteVisits } from './siteVisits.js';
import { writeSeedItems } from './writeSeedItems.js';

const HOUR_MS = 3_600_000;

/**
 * The first of a workspace's `members` creates it. A row lists its values in field order.
 * `idleHours` is the time since the workspace's latest edit.
 */
const workspaces = [
  siteVisits,
  harborLogistics,
  expenses,
  depotRenovation,
  openDay,
  ...staffWorkspaces,
];

function createTableItems(workspace, table, position) {
  const getId = (...names) => getSeedId(workspace.name, table.name, ...names);
  const groupFieldId = table.groupBy ? getId(table.groupBy) : null;
  return [
    { type: 'table.create', id: getId(), data: { name: table.name, position, groupFieldId } },
    ...table.fields.map((field, index) => ({
      type: 'field.create',
      id: getId(field.name),
      data: { ...field, tableId: getId(), position: index },
    })),
  ];
}

function toData(workspace, field, value) {
  if (field.type === 'file') return value.map((name) => getSeedId(workspace.name, name));
  if (field.type !== 'list') return value;
  const getChoiceId = (label) => getSeedId(field.name, label);
  return field.options.multiple ? value.map(getChoiceId) : getChoiceId(value);
}

/** Rows are created in their listed order, and the first is the one that was edited last. */
function createRowItems(workspace, table, rowIndex) {
  const getId = (...names) => getSeedId(workspace.name, table.name, ...names);
  const getTime = (hoursAgo) => new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
  const rowId = getId('row', rowIndex);
  const createdAt = getTime(workspace.idleHours + 6 * table.rows.length - rowIndex);
  const updatedAt = getTime(workspace.idleHours + 5 * rowIndex);

  const valueItems = table.fields.flatMap((field, fieldIndex) => {
    const value = table.rows[rowIndex][fieldIndex];
    if (value === null) return [];
    const fieldId = getId(field.name);
    return { type: 'value.set', rowId, fieldId, data: toData(workspace, field, value), updatedAt };
  });
  return [{ type: 'row.create', id: rowId, data: { tableId: getId(), createdAt } }, ...valueItems];
}

async function seedUsers({ context, transaction }, organizationId) {
  const users = {};
  for (const [key, { email, displayName, isAdmin }] of Object.entries({ ...people, ...staff })) {
    if (isAdmin) await upsertAdmin(transaction, { organizationId, email });
    const user = await registerUser(context, transaction, email);
    await updateDisplayName(transaction, { userId: user.id, displayName });
    users[key] = addUserPermissions({ ...user, displayName }, context.config);
  }
  return users;
}

async function seedWorkspace(seeder, workspace) {
  const { name, kind, color, templateKey, tables } = workspace;
  const workspaceId = getSeedId(name);
  const members = Object.entries(workspace.members).map(([key, role]) => ({
    user: seeder.users[key],
    role,
  }));
  const [{ user: creator }, ...invitees] = members;

  await writeSeedItems(seeder, {
    workspaceId,
    // Outside an organization nothing is audited. seedConsole adds the workspace with dated entries.
    user: { ...creator, organization: null },
    items: [
      { type: 'workspace.create', data: { name, kind, color, templateKey } },
      ...tables.flatMap((table, position) => createTableItems(workspace, table, position)),
    ],
  });
  for (const { user, role } of invitees) {
    const membership = { workspaceId, email: user.email, role, invitedBy: creator.id };
    await addMember(seeder.transaction, membership);
  }
  await seedAttachments(seeder, workspace);

  const authors = [...invitees, members[0]].filter(({ role }) => canWriteRows(role));
  for (const [authorIndex, { user }] of authors.entries()) {
    const items = tables.flatMap((table) =>
      [...table.rows.keys()]
        .filter((rowIndex) => rowIndex % authors.length === authorIndex)
        .flatMap((rowIndex) => createRowItems(workspace, table, rowIndex)),
    );
    await writeSeedItems(seeder, { workspaceId, user, items });
  }
  if (workspace.messages.length > 0) await seedMessages(seeder, workspace);
}

/** Adds the demo organization in one transaction, then its files. Does nothing when it exists. */
export async function seedDemoData(context) {
  const uploads = [];
  await context.database.runTransaction(async (transaction) => {
    const created = await insertOrganization(transaction, organization);
    if (!created) return;
    const users = await seedUsers({ context, transaction }, created.id);
    const seeder = { context, transaction, organizationId: created.id, users, uploads };
    for (const workspace of workspaces) await seedWorkspace(seeder, workspace);
    await seedConsole(seeder, workspaces);
  });
  await Promise.all(uploads.map((upload) => uploadSeedFile(context, upload)));
}
