export interface BackgroundScheduler {
  /**
   * Asks the operating system to run `task` about once a day. Must be called while the entry module
   * is evaluated, because a background launch mounts no component.
   */
  registerDailyTask(task: () => Promise<void>): void;
}
