import { expect, test } from 'vitest';
import { TestClient } from '../support/TestClient.js';
import { createGuestFixture, createOrganizationFixture } from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const device = { model: 'iPad Air', platform: 'ios', appVersion: '1.2.0' };

/** Tom is signed in twice. `tablet` is the newer session. */
async function createTabletFixture() {
  const fixture = await createOrganizationFixture(server);
  const tom = await fixture.addUser('Tom Becker');
  const { email } = tom.user;
  const code = await server.requestCode(email);
  const { body } = await server.anonymous.post('/auth/verify', { email, code, device }).expect(200);
  const [{ id: deviceId }] = (await fixture.read(tom.adminPath)).devices;
  const eraseTablet = () => fixture.admin.delete(`/admin/devices/${deviceId}`).expect(204);
  const tablet = new TestClient({ url: server.url, ...body });
  return { ...fixture, tom, tablet, deviceId, eraseTablet };
}

function setLastUse(deviceId, daysAgo) {
  return server.database.query(
    'UPDATE sessions SET last_used_at = now() - make_interval(days => $2) WHERE id = $1',
    [deviceId, daysAgo],
  );
}

test('a device is found by its model', async () => {
  const { read } = await createTabletFixture();

  const { devices } = await read('/admin/devices', { search: 'ipad' });

  expect(devices).toMatchObject([{ ...device, user: { displayName: 'Tom Becker' } }]);
});

test('an erased device gets the error that makes it erase its data', async () => {
  const { tablet, eraseTablet } = await createTabletFixture();

  await eraseTablet();

  expect((await tablet.get('/workspaces')).body.error.code).toBe('session_revoked');
});

test('an erased device loses its socket', async () => {
  const { tablet, eraseTablet } = await createTabletFixture();
  const { socket } = await tablet.connectSocket();

  await eraseTablet();

  await expect.poll(() => socket.connected).toBe(false);
});

test("erasing a device leaves the user's other device signed in", async () => {
  const { tom, eraseTablet } = await createTabletFixture();

  await eraseTablet();

  expect((await tom.get('/me')).status).toBe(200);
});

test('a device shows as erased only after its next contact', async () => {
  const { tom, tablet, read, eraseTablet } = await createTabletFixture();
  await eraseTablet();
  const [before] = (await read(tom.adminPath)).signedOutDevices;

  await tablet.get('/workspaces').expect(401);

  const [after] = (await read(tom.adminPath)).signedOutDevices;
  expect([before.erasedAt, after.erasedAt]).toEqual([null, expect.any(String)]);
});

test.each([
  [6, 0],
  [8, 1],
  [91, 0],
])('a device last used %i days ago counts as %i stale', async (daysAgo, expected) => {
  const { deviceId, read } = await createTabletFixture();

  await setLastUse(deviceId, daysAgo);

  expect((await read('/admin/devices', { filter: 'stale' })).devices).toHaveLength(expected);
  expect((await read('/admin/overview')).devices.staleCount).toBe(expected);
});

test("a device with an expired session stays in its user's detail", async () => {
  const { tom, deviceId, read } = await createTabletFixture();

  await setLastUse(deviceId, 91);

  const { devices } = await read(tom.adminPath);
  expect(devices).toMatchObject([{ isExpired: false }, { id: deviceId, isExpired: true }]);
});

test('a device with an expired session can be erased', async () => {
  const { tablet, deviceId, eraseTablet } = await createTabletFixture();
  await setLastUse(deviceId, 91);

  await eraseTablet();

  expect((await tablet.get('/workspaces')).body.error.code).toBe('session_revoked');
});

test('signing out removes a device with an expired session', async () => {
  const { tom, tablet, deviceId, read } = await createTabletFixture();
  await setLastUse(deviceId, 91);

  await tablet.post('/auth/sign-out').expect(204);

  expect((await read(tom.adminPath)).devices).toMatchObject([{ isExpired: false }]);
});

test("a guest's devices are not listed", async () => {
  const { read } = await createGuestFixture(server);

  const { devices } = await read('/admin/devices');

  expect(devices).toMatchObject([{ user: { displayName: 'Anna Weber' }, isCurrent: true }]);
});

test("a guest's device cannot be erased", async () => {
  const { admin, guest, home } = await createGuestFixture(server);
  const [{ id }] = (await home.read(guest.adminPath)).devices;

  expect((await admin.delete(`/admin/devices/${id}`)).status).toBe(404);
});
