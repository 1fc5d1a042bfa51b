import { test as baseTest, expect } from '@playwright/test';

import { startServer } from '../../support/startServer.js';
import { openDevice } from './openDevice.js';

export { expect };

export const test = baseTest.extend({
  serverOptions: [{}, { option: true, scope: 'worker' }],
  deviceOptions: [{}, { option: true }],

  /** The real server, shared by the tests of one worker. */
  server: [
    async ({ serverOptions }, use) => {
      const server = await startServer(serverOptions);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens one more device. The test fails when any device logged an error. */
  openDevice: async ({ browser, server, deviceOptions }, use) => {
    const devices = [];
    await use(async (options) => {
      const device = await openDevice(browser, server, { ...deviceOptions, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(
      devices.flatMap((device) => device.errors),
      'console errors',
    ).toEqual([]);
  },
});
