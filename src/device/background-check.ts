import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-for-notices';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call this from the entry file itself: a headless launch runs that file and renders nothing. */
export function runInBackground(check: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
