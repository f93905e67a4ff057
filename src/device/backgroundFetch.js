import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fetch-missed-pushes';
// The shortest interval that Android allows. iOS treats it as a hint, and often waits for hours.
const MINIMUM_INTERVAL_MINUTES = 15;

/** A task that the system runs now and then, also while the app is closed. */
export const backgroundFetch = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => unregisterTaskAsync(TASK_NAME),
};
