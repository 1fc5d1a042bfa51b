import { expect, test } from 'vitest';
import { people, testLogins } from '../dev/seed/people.js';
import { seedDemoData } from '../dev/seed/seedDemoData.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer({ seed: true });

test.each(testLogins)('$email signs in with a mailed code', async ({ email }) => {
  const { user } = await server.signIn(email);

  expect(user.displayName).toEqual(expect.any(String));
});

test('Site visits has 248 visits', async () => {
  const anna = await server.createClient(people.anna.email);
  const workspace = (await anna.listWorkspaces()).find(({ name }) => name === 'Site visits');

  const { tables, rows } = await anna.pull(workspace.id);

  const visits = tables.find(({ name }) => name === 'Visits');
  expect(rows.filter(({ tableId }) => tableId === visits.id)).toHaveLength(248);
});

test('seeding again changes nothing', async () => {
  const anna = await server.createClient(people.anna.email);
  const workspaces = await anna.listWorkspaces();

  await seedDemoData(server.context);

  expect(await anna.listWorkspaces()).toEqual(workspaces);
});

test('Anna has two unread mentions', async () => {
  const anna = await server.createClient(people.anna.email);

  const mentions = await anna.listNotifications('mention');

  expect(mentions.filter(({ read }) => !read)).toHaveLength(2);
});

test('the newest files of Site visits are two photos and a PDF', async () => {
  const anna = await server.createClient(people.anna.email);
  const workspace = (await anna.listWorkspaces()).find(({ name }) => name === 'Site visits');

  const { attachments } = await anna.pull(workspace.id);

  attachments.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  expect(attachments.slice(-3)).toMatchObject([
    { mime: 'image/jpeg', hasThumbnail: true },
    { mime: 'image/jpeg', hasThumbnail: true },
    { mime: 'application/pdf', isUploaded: true },
  ]);
});

test('the console has users and things that need attention', async () => {
  const sofia = await server.createClient(people.sofia.email);

  const { body } = await sofia.get('/admin/overview').expect(200);

  expect(body).toMatchObject({
    users: { memberCount: 48, guestCount: 6, deactivatedCount: 1 },
    devices: { staleCount: 2 },
    workspaces: { count: 11, needsOwnerCount: 1 },
    activeKeyCount: 3,
  });
});
