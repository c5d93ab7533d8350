import { Logger, parseCrontab, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';

import type { ServerContext } from '../context';
import { SWEEPS, TASKS } from './registry';

const WORKER_CONCURRENCY = 4;

function createRunnerOptions(context: ServerContext): RunnerOptions {
  const handlers = Object.entries({ ...TASKS, ...SWEEPS });
  return {
    pgPool: context.pool,
    // The worker's own signal handler would end the process while HTTP requests are draining.
    noHandleSignals: true,
    // The cast is sound because only enqueueTask, which types each payload, writes to the queue.
    taskList: Object.fromEntries(
      handlers.map(([name, handle]) => [name, (payload) => handle(context, payload as never)]),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.logger.error(message);
    }),
  };
}

/** Runs queued tasks, and each sweep once a minute across all instances. */
export function startWorker(context: ServerContext): Promise<Runner> {
  const crontab = Object.keys(SWEEPS).map((name) => `* * * * * ${name} ?max=1`);
  return run({
    ...createRunnerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCrontab(crontab.join('\n')),
  });
}

/** Runs every task that is due, including the tasks that those enqueue, and then resolves. */
export function runQueuedTasks(context: ServerContext): Promise<void> {
  return runOnce(createRunnerOptions(context));
}
