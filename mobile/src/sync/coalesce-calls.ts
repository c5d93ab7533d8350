/**
 * Runs `task` at most once at a time. Calls made during a run share one further run, so every caller
 * gets a result that was requested after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return () => {
    if (queuedRun === null) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return task();
      });
      previousRun = queuedRun.catch(() => undefined);
    }
    return queuedRun;
  };
}
