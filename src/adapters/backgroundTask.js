import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

// The system stores the name, so it must stay the same across app versions.
const taskName = 'fieldstone.sync';
// The shortest interval that Android allows. iOS chooses the time itself.
const minimumIntervalMinutes = 15;

export const backgroundTask = {
  /**
   * Asks the system to call `run` periodically while the app is in the background or closed and a
   * network is connected. `run` resolves to whether it succeeded.
   *
   * Call this at the entry point's top level: the system may load the bundle without mounting a
   * component, and drops a task that is not defined by then.
   */
  async schedule(run) {
    TaskManager.defineTask(taskName, async () =>
      (await run()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(taskName, { minimumInterval: minimumIntervalMinutes });
  },
};
