import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sendMentionMail } from '../src/notifications/mentionMail.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createMany, createMentionData, createMessageItem } from './support/items.js';
import { createEmail, useTestServer } from './support/testServer.js';

const server = useTestServer();

let fixture, owner, viewer, workspaceId;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, workspaceId } = fixture);
  viewer = await fixture.addMember('viewer');
});

const mentionViewer = (text) => owner.postMessage(workspaceId, createMentionData([viewer], text));
const markRead = (client, { id }) => client.apply(workspaceId, [{ type: 'notification.read', id }]);

describe('mentions', () => {
  test('a mention in a comment refers to the message and its row', async () => {
    const { rowId } = fixture;

    const refId = await owner.postMessage(workspaceId, { rowId, ...createMentionData([viewer]) });

    expect(await viewer.listNotifications('mention')).toMatchObject([
      { workspaceId, refType: 'message', refId, rowId, actorId: owner.user.id, read: false },
    ]);
  });

  test('edits notify each person once, even after removing and restoring a mention', async () => {
    const editor = await fixture.addMember('editor');
    const id = await mentionViewer();

    for (const clients of [[], [viewer, editor], [editor]]) {
      await owner.apply(workspaceId, [
        { type: 'message.update', id, data: createMentionData(clients) },
      ]);
    }

    expect(await viewer.listNotifications('mention')).toHaveLength(1);
    expect(await editor.listNotifications('mention')).toHaveLength(1);
  });

  test('non-members and removed members cannot be mentioned', async () => {
    await owner.delete(viewer.membershipPath).expect(204);

    const id = await owner.postMessage(
      workspaceId,
      createMentionData([viewer, await server.createClient()]),
    );

    expect((await owner.pullMessage(workspaceId, id)).mentions).toEqual([]);
  });

  test('the author is not notified', async () => {
    await owner.postMessage(workspaceId, createMentionData([owner]));

    expect(await owner.listNotifications('mention')).toEqual([]);
  });

  test("a pull carries only the caller's notifications", async () => {
    await mentionViewer();

    expect((await viewer.pull(workspaceId)).notifications).toHaveLength(2);
    expect((await owner.pull(workspaceId)).notifications).toEqual([]);
  });
});

describe('the list', () => {
  test('an invitation appears for an existing account', async () => {
    expect(await viewer.listNotifications('invite')).toMatchObject([
      { refType: 'workspace', refId: workspaceId, actorId: owner.user.id },
    ]);
  });

  test('an invitation appears at the first sign-in of a new account', async () => {
    const email = createEmail();
    await owner.post(fixture.membersPath, { email, role: 'viewer' }).expect(201);

    const invitee = await server.signIn(email);

    expect(await invitee.listNotifications('invite')).toMatchObject([{ actorId: owner.user.id }]);
  });

  test('reading a notification reaches the next pull', async () => {
    const { cursor, notifications } = await viewer.pull(workspaceId);

    await markRead(viewer, notifications[0]);

    expect((await viewer.pull(workspaceId, cursor)).notifications).toMatchObject([{ read: true }]);
  });

  test("reading an unknown or another user's notification changes nothing", async () => {
    const [notification] = await viewer.listNotifications('invite');

    await markRead(owner, notification);
    await markRead(owner, { id: randomUUID() });

    expect(await viewer.listNotifications('invite')).toEqual([notification]);
  });

  test('pages are newest first, and skip nothing when timestamps are equal', async () => {
    await owner.apply(
      workspaceId,
      createMany(3, () => createMessageItem(createMentionData([viewer]))),
    );

    const { body: first } = await viewer.get('/notifications?limit=2').expect(200);
    const { body: second } = await viewer.get(`/notifications?limit=2&cursor=${first.nextCursor}`);

    const notifications = [...first.notifications, ...second.notifications];
    expect(new Set(notifications.map(({ id }) => id)).size).toBe(4);
    expect(notifications.at(-1).kind).toBe('invite');
    expect(second.nextCursor).toBeNull();
  });

  test('a removed member no longer sees the notifications of that workspace', async () => {
    await mentionViewer();

    await owner.delete(viewer.membershipPath).expect(204);

    expect((await viewer.get('/notifications')).body.notifications).toEqual([]);
  });
});

describe('mail', () => {
  function listJobs() {
    return server.database.queryRows(
      `SELECT id, payload, run_at AS "runAt" FROM graphile_worker._private_jobs
       WHERE payload::jsonb -> 'userIds' ? $1 ORDER BY id`,
      [viewer.user.id],
    );
  }

  /** Runs the viewer's jobs at the same time, as if their delay had passed. */
  async function runJobs() {
    await Promise.all(
      (await listJobs()).map(({ payload }) => sendMentionMail(server.context, payload)),
    );
  }

  async function listMentionMail() {
    return (await server.listMail(viewer.user.email)).filter(({ subject }) =>
      /mention/.test(subject),
    );
  }

  test('it is due ten minutes after the mention', async () => {
    await mentionViewer();

    const [{ at }] = await viewer.listNotifications('mention');
    const [{ runAt }] = await listJobs();

    expect(Date.parse(runAt) - Date.parse(at)).toBe(10 * 60_000);
  });

  test('the job runner sends it when it is due', async () => {
    await owner.patch('/me', { displayName: 'Anna Weber' }).expect(200);
    await viewer.patch('/me', { displayName: 'Tom Becker' }).expect(200);
    await mentionViewer('drain is on page 2');

    const [{ id }] = await listJobs();
    await server.database.query('SELECT graphile_worker.reschedule_jobs($1, now())', [[id]]);

    await expect.poll(listMentionMail).toMatchObject([
      {
        subject: 'Anna Weber mentioned you in Site visits',
        text: expect.stringContaining('@Tom Becker drain is on page 2'),
      },
    ]);
  });

  test('several mentions are sent in one mail, once', async () => {
    await mentionViewer('first');
    await mentionViewer('second');

    await runJobs();
    await runJobs();

    expect(await listMentionMail()).toMatchObject([{ subject: 'You have 2 unread mentions' }]);
  });

  test('the job of a read mention does not send a newer one early', async () => {
    await mentionViewer('first');
    await markRead(viewer, (await viewer.listNotifications('mention'))[0]);
    await mentionViewer('second');

    await sendMentionMail(server.context, (await listJobs())[0].payload);

    expect(await listMentionMail()).toEqual([]);
  });

  test("users' text stays text", async () => {
    await mentionViewer('<img src=x>');

    await runJobs();

    expect((await listMentionMail())[0].html).toContain('&lt;img src=x&gt;');
  });

  test('it is sent by the retry after an SMTP failure', async () => {
    await mentionViewer();
    const mailer = { sendMail: vi.fn().mockRejectedValue(new Error('Connection refused')) };
    const [{ payload }] = await listJobs();
    await expect(sendMentionMail({ ...server.context, mailer }, payload)).rejects.toThrow();

    await runJobs();

    expect(await listMentionMail()).toHaveLength(1);
  });

  test('a mention is not marked as mailed while its mail is being sent', async () => {
    const messageId = await mentionViewer();
    const sendMail = vi.fn(() =>
      server.database.queryRow('SELECT is_mailed FROM notifications WHERE ref_id = $1', [
        messageId,
      ]),
    );

    await sendMentionMail(
      { ...server.context, mailer: { sendMail } },
      (await listJobs())[0].payload,
    );

    expect(sendMail).toHaveResolvedWith({ is_mailed: false });
  });

  test.each([
    [
      'the mention was read',
      async () => markRead(viewer, (await viewer.listNotifications('mention'))[0]),
    ],
    [
      'the user turned it off',
      () => viewer.patch('/me', { emailsNotifications: false }).expect(200),
    ],
    ['the message was deleted', (id) => owner.apply(workspaceId, [{ type: 'message.delete', id }])],
    ['the member was removed', () => owner.delete(viewer.membershipPath).expect(204)],
    ['the workspace was deleted', () => owner.apply(workspaceId, [{ type: 'workspace.delete' }])],
  ])('nothing is sent when %s', async (description, makeChange) => {
    await makeChange(await mentionViewer());

    await runJobs();

    expect(await listMentionMail()).toEqual([]);
  });
});
