import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from '@/adapters/backgroundTask/BackgroundTask';

const TASK_NAME = 'backgroundRefresh';

/** The library's default of 12 hours or more would post a draw's result on the next day. */
const MINIMUM_INTERVAL_MINUTES = 120;

export const deviceBackgroundTask: BackgroundTask = {
  defineTask(work) {
    TaskManager.defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },

  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
