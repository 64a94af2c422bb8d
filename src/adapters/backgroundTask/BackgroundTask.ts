/** The app's one periodic task. The system decides when it runs, and may never run it. */
export interface BackgroundTask {
  /** Sets the task's work. Call it at module scope: a background launch mounts no component. */
  defineTask(work: () => Promise<void>): void;
  /** Asks the system to run the defined task periodically. Idempotent. */
  registerTask(): Promise<void>;
}
