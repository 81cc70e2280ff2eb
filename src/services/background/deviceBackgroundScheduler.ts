import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from './backgroundScheduler';

const TASK_NAME = 'daily-check';
const MINIMUM_INTERVAL_MINUTES = 24 * 60;

export const deviceBackgroundScheduler: BackgroundScheduler = {
  registerDailyTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
