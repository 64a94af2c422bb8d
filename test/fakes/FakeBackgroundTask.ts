import type { BackgroundTask } from '@/adapters/backgroundTask/BackgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  private work: (() => Promise<void>) | null = null;

  defineTask(work: () => Promise<void>) {
    this.work = work;
  }

  async registerTask() {
    this.isRegistered = true;
  }

  /** Runs the task once, as the system would. */
  async runTask() {
    if (!this.work) {
      throw new Error('runTask was called before defineTask');
    }
    await this.work();
  }
}
