import { describe, expect, test } from 'vitest';
import { recordAuditEntries } from '../../src/audit/recordAuditEntry.js';
import { createFieldItem, createMany, createRowItem, getPastTime } from '../support/items.js';
import {
  createGuestFixture,
  createOrganizationFixture,
  createOwnedWorkspace,
} from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Adds `count` sign-outs on "Tablet0", "Tablet1" and so on, at `getMinute(index)`. */
function addSignOuts({ organizationId, admin }, count, getMinute = (index) => index) {
  const entries = createMany(count, (index) => ({
    organizationId,
    actor: admin.user,
    action: 'session.end',
    target: { name: `Tablet${index}` },
    at: getPastTime(getMinute(index)),
  }));
  return recordAuditEntries(server.database, entries);
}

const getTargets = ({ entries }) => entries.map(({ target }) => target);

test.each([
  'UPDATE audit_entries SET target = target',
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('the database refuses %s', async (statement) => {
  await expect(server.database.query(statement)).rejects.toThrow('append-only');
});

describe('coverage', () => {
  test('signing in and out', async () => {
    const { admin, listSentences } = await createOrganizationFixture(server);

    await (await server.signIn(admin.user.email)).post('/auth/sign-out').expect(204);

    expect(await listSentences({ limit: 2 })).toEqual([
      'Anna Weber signed out on an unknown device.',
      'Anna Weber signed in on an unknown device with an e-mail code.',
    ]);
  });

  test("a guest's sign-in is not in the host's log", async () => {
    const { guest, listSentences } = await createGuestFixture(server);

    await server.signIn(guest.user.email);

    expect(await listSentences({ actorId: guest.user.id })).toEqual([]);
  });

  test('membership', async () => {
    const { admin, listSentences } = await createOrganizationFixture(server);
    const { membersPath, invite } = await createOwnedWorkspace(admin);
    const email = 'maria@harbor.example';

    const { body } = await invite({ user: { email } }).expect(201);
    await server.signIn(email);
    await admin.patch(`${membersPath}/${body.id}`, { role: 'viewer' }).expect(200);
    await admin.delete(`${membersPath}/${body.id}`).expect(204);

    expect(await listSentences({ category: 'membership' })).toEqual([
      'Anna Weber removed maria@harbor.example from “Site visits”.',
      'Anna Weber made maria@harbor.example a viewer of “Site visits”.',
      'maria@harbor.example joined “Site visits”.',
      'Anna Weber invited the guest maria@harbor.example to “Site visits” as an editor.',
    ]);
  });

  test('structure', async () => {
    const { admin, listSentences } = await createOrganizationFixture(server);
    const { workspaceId, tableId } = await createOwnedWorkspace(admin);
    const field = createFieldItem(tableId);

    await admin.apply(workspaceId, [
      field,
      { type: 'field.update', id: field.id, data: { name: 'Depot', required: true } },
      { type: 'table.delete', id: tableId },
      { type: 'workspace.update', data: { name: 'Audits' } },
    ]);

    expect(await listSentences({ category: 'structure' })).toEqual([
      'Anna Weber renamed the workspace “Site visits” to “Audits”.',
      'Anna Weber deleted the table “Visits” in “Site visits”.',
      'Anna Weber changed the field “Depot” of “Visits” in “Site visits”: renamed from “Site”, now required.',
      'Anna Weber added the field “Site” to “Visits” in “Site visits”.',
      'Anna Weber created the table “Visits” in “Site visits”.',
      'Anna Weber created the workspace “Site visits”.',
    ]);
  });

  test('rows, moves and refused items add nothing', async () => {
    const { admin, guest, workspaceId, tableId, listSentences } = await createGuestFixture(server);
    const before = await listSentences();

    const move = { type: 'table.update', id: tableId, data: { position: 3 } };
    await admin.apply(workspaceId, [createRowItem(tableId), move]);
    await guest.push(workspaceId, [{ type: 'table.delete', id: tableId }]);

    expect(await listSentences()).toEqual(before);
  });

  test('admin actions', async () => {
    const { admin, addUser, read } = await createOrganizationFixture(server);
    const tom = await addUser();
    const [device] = (await read(tom.adminPath)).devices;

    await admin.delete(`/admin/devices/${device.id}`).expect(204);
    await admin.patch(tom.adminPath, { isAdmin: true }).expect(200);
    await admin.patch(tom.adminPath, { isAdmin: false, isActive: false }).expect(200);
    await admin.patch(tom.adminPath, { isActive: true }).expect(200);
    await admin.patch('/admin/policy', { allowsGuestInvitations: false }).expect(200);
    await admin.get('/admin/audit/export').expect(200);

    const { entries } = await read('/admin/audit', { category: 'administration' });
    expect(entries.map(({ action }) => action).reverse()).toEqual([
      'organization.create',
      'device.erase',
      'user.grantAdmin',
      'user.revokeAdmin',
      'user.deactivate',
      'user.activate',
      'policy.update',
      'audit.export',
    ]);
  });
});

describe('the list', () => {
  test('includes `from` and excludes `to`', async () => {
    const fixture = await createOrganizationFixture(server);
    await addSignOuts(fixture, 4);

    const page = await fixture.read('/admin/audit', { from: getPastTime(1), to: getPastTime(3) });

    expect(getTargets(page)).toEqual(['Tablet2', 'Tablet1']);
  });

  test('pages entries with the same time', async () => {
    const fixture = await createOrganizationFixture(server);
    await addSignOuts(fixture, 3, () => 0);
    const query = { action: 'session.end', limit: 2 };

    const { nextCursor: cursor } = await fixture.read('/admin/audit', query);

    const page = await fixture.read('/admin/audit', { ...query, cursor });
    expect(getTargets(page)).toEqual(['Tablet0']);
  });

  test('finds an old entry behind many newer ones', async () => {
    const fixture = await createOrganizationFixture(server);
    await addSignOuts(fixture, 500);

    const page = await fixture.read('/admin/audit', { search: 'tablet0', limit: 1 });

    expect(getTargets(page)).toEqual(['Tablet0']);
  });

  test.each(['zoe', 'O’Brien', "o'brien@harbor.ex", 'harbor.example', '(zoë) & ! \\'])(
    'searching for %s finds the invitation',
    async (search) => {
      const { admin, addUser, listSentences } = await createOrganizationFixture(server);
      const guest = await addUser('Zoë', "o'brien@harbor.example");
      await (await createOwnedWorkspace(admin)).invite(guest).expect(201);

      expect(await listSentences({ search })).toEqual([expect.stringContaining('invited')]);
    },
  );

  test('searching for only punctuation finds nothing', async () => {
    const { listSentences } = await createOrganizationFixture(server);

    expect(await listSentences({ search: '???' })).toEqual([]);
  });

  test("searches only this organization's entries", async () => {
    const fixture = await createOrganizationFixture(server);
    await addSignOuts(fixture, 3);
    await addSignOuts(await createOrganizationFixture(server), 3);

    const page = await fixture.read('/admin/audit', { search: 'TABLET2' });

    expect(getTargets(page)).toEqual(['Tablet2']);
  });
});

describe('the export', () => {
  async function exportLines(admin, query) {
    const { text } = await admin.get('/admin/audit/export').query(query).expect(200);
    return text.split('\r\n').slice(0, -1);
  }

  test('has a header and every matching entry, across pages', async () => {
    const fixture = await createOrganizationFixture(server);
    await addSignOuts(fixture, 2500);

    const lines = await exportLines(fixture.admin, { action: 'session.end' });

    expect(lines[0]).toBe('\uFEFF"Time (UTC)","Person","E-mail","Action","Target","Description"');
    expect(lines).toHaveLength(2501);
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(1)'])('keeps the name %s as text', async (name) => {
    const { admin } = await createOrganizationFixture(server);
    await createOwnedWorkspace(admin, name);

    const [, line] = await exportLines(admin, { action: 'workspace.create' });

    expect(line).toContain(`,"'${name}",`);
  });
});
