import { screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';

import '../../index.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { runScheduledTask } from './support/createBackgroundModules.js';
import { nativeDevice } from './support/nativeDevice.js';
import { openVisitRow } from './support/rowForm.js';

jest.mock('../../src/routeContext.js', () => require('./support/routeContext.js'));

let server;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

test('the production entry’s task sends an offline edit while the app is closed', async () => {
  const { app, enterText, saveForm, getServerRow } = await openVisitRow(server);
  app.setAirplaneMode(true);
  await enterText('Notes', 'Pump replaced');
  await saveForm();
  screen.unmount();
  await waitUntil(() => nativeDevice.sqliteConnections.size === 0);
  app.setAirplaneMode(false);

  const result = await runScheduledTask('fieldstone.sync');

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(await getServerRow()).toMatchObject({ Notes: 'Pump replaced' });
});
