import { randomUUID } from 'node:crypto';

import { nativeDevice } from './nativeDevice.js';

const availableStatus = 2;
const executeEventName = 'TaskManager.executeTask';
const resolversByEventId = new Map();

/** Starts a task as the system does, and resolves to the result that the app reports. */
export function runScheduledTask(taskName) {
  const taskManager = require('expo-modules-core').requireNativeModule('ExpoTaskManager');
  const eventId = randomUUID();
  return new Promise((resolve) => {
    resolversByEventId.set(eventId, resolve);
    taskManager.emit(executeEventName, { error: null, executionInfo: { eventId, taskName } });
  });
}

export function createBackgroundModules() {
  return {
    ExpoBackgroundTask: {
      getStatusAsync: async () => availableStatus,
      registerTaskAsync: async (name, options) =>
        void nativeDevice.scheduledTasks.set(name, options),
    },
    ExpoTaskManager: {
      __expo_module_name__: 'ExpoTaskManager',
      EVENT_NAME: executeEventName,
      isTaskRegisteredAsync: async (name) => nativeDevice.scheduledTasks.has(name),
      async notifyTaskFinishedAsync(_name, { eventId, result }) {
        resolversByEventId.get(eventId)(result);
        resolversByEventId.delete(eventId);
      },
    },
  };
}
