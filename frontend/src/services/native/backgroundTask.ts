import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runBackgroundSync } from '../backgroundSync';
import { reportUnexpectedError } from '../crashReports';
import type { Services } from '../Services';

const TASK_NAME = 'shiftlark-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the entry file's top level: a background launch may mount no component. */
export function scheduleBackgroundSync(services: Services): void {
  defineTask(TASK_NAME, async () => {
    const isSuccess = await runBackgroundSync(services);
    return isSuccess ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    reportUnexpectedError(services.crashReporter, error),
  );
}
