import type { BackgroundTask } from '@/adapters/backgroundTask/BackgroundTask';

/** A browser has no scheduler: call `runBackgroundTask()` in its console to run the task once. */
export const devBackgroundTask: BackgroundTask = {
  defineTask(work) {
    Object.assign(globalThis, { runBackgroundTask: work });
  },
  registerTask: async () => undefined,
};
