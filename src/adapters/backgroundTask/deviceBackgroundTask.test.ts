import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { deviceBackgroundTask } from './deviceBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

describe('deviceBackgroundTask', () => {
  it('registers the defined task with a two-hour interval', async () => {
    deviceBackgroundTask.defineTask(async () => undefined);
    await deviceBackgroundTask.registerTask();
    const [taskName] = jest.mocked(defineTask).mock.lastCall!;
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 120 });
  });

  it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('Network Error'))],
  ] as const)('reports %s to the system', async (resultName, work) => {
    deviceBackgroundTask.defineTask(work);
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
    expect(await executeTask({} as never)).toBe(BackgroundTaskResult[resultName]);
  });
});
