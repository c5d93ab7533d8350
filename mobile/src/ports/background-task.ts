/** Work that the system runs while the app is closed: with a connection, at most every 15 minutes. */
export interface BackgroundTask {
  /** Call once while the entry module loads: the task runs with no screen mounted. */
  registerHandler: (handler: () => Promise<void>) => void;
  /** Repeats the task until `cancel`; this outlives the process. Idempotent, and never rejects. */
  schedule: () => Promise<void>;
  /** Idempotent. */
  cancel: () => Promise<void>;
}
