import { requireNativeModule } from 'expo';
import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';

import { runScheduledTask } from '../../e2e/native/support/createBackgroundModules.js';
import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { backgroundTask } from './backgroundTask.js';

// jest-expo's default modules describe Expo Go, where background tasks are restricted.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

afterEach(resetNativeDevice);

test('registers one task with an interval of 15 minutes', async () => {
  await backgroundTask.schedule(async () => true);

  expect([...nativeDevice.scheduledTasks]).toEqual([['fieldstone.sync', { minimumInterval: 15 }]]);
});

test('defines the task synchronously, for a launch that the system starts', async () => {
  const run = jest.fn(async () => true);

  const scheduling = backgroundTask.schedule(run);
  await Promise.all([runScheduledTask('fieldstone.sync'), scheduling]);

  expect(run).toHaveBeenCalledTimes(1);
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('reports the outcome %s to the system', async (outcome, expectedResult) => {
  await backgroundTask.schedule(async () => outcome);

  expect(await runScheduledTask('fieldstone.sync')).toBe(expectedResult);
});

test('registers nothing where the system restricts background tasks', async () => {
  jest
    .spyOn(requireNativeModule('ExpoBackgroundTask'), 'getStatusAsync')
    .mockResolvedValueOnce(BackgroundTaskStatus.Restricted);

  await backgroundTask.schedule(async () => true);

  expect(nativeDevice.scheduledTasks.size).toBe(0);
});
