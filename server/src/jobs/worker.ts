import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCrontab, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';

import type { ServerContext } from '../context';
import { SWEEPS, TASKS } from './registry';

const RUNNER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

interface Worker {
  /** Resolves when the tasks in progress have finished. */
  stop: () => Promise<void>;
}

type Handlers = Record<string, (context: ServerContext, payload: never) => Promise<void>>;

function createRunnerOptions(context: ServerContext, handlers: Handlers): RunnerOptions {
  return {
    pgPool: context.pool,
    // The worker's own signal handler would end the process while HTTP requests are draining.
    noHandleSignals: true,
    // The cast is sound because only enqueueTask, which types each payload, writes to the queue.
    taskList: Object.fromEntries(
      Object.entries(handlers).map(([name, handle]) => [
        name,
        (payload) => handle(context, payload as never),
      ]),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.logger.error(message);
    }),
  };
}

function startRunner(context: ServerContext, handlers: Handlers): Promise<Runner> {
  const crontab = Object.keys(handlers).flatMap((name) => (name in SWEEPS ? `* * * * * ${name} ?max=1` : []));
  return run({
    ...createRunnerOptions(context, handlers),
    concurrency: RUNNER_CONCURRENCY,
    parsedCronItems: parseCrontab(crontab.join('\n')),
    // Without batching, a failure to record a task's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** A runner stops permanently when it cannot record a task's result, as during a database restart. */
async function runUntilAborted(
  context: ServerContext,
  handlers: Handlers,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context, handlers);
      await Promise.race([runner.promise, stopRequest]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      context.logger.error({ err: error }, `Job runner failed, restarting in ${RESTART_DELAY_MS} ms`);
      await sleep(RESTART_DELAY_MS);
    }
  }
}

/** Runs queued tasks, and each sweep once a minute across all instances. Holds three connections of the pool. */
export function startWorker(context: ServerContext): Worker {
  // Each outside service has a runner of its own, so that one that hangs delays no other work.
  const { sendEmail, sendPush, checkPushReceipts, ...otherTasks } = TASKS;
  const handlerGroups: Handlers[] = [
    { sendEmail },
    { sendPush, checkPushReceipts },
    { ...otherTasks, ...SWEEPS },
  ];

  const abortController = new AbortController();
  const runs = handlerGroups.map((handlers) => runUntilAborted(context, handlers, abortController.signal));
  return {
    async stop() {
      abortController.abort();
      await Promise.all(runs);
    },
  };
}

/** Runs every task that is due, including the tasks that those enqueue, and then resolves. */
export function runQueuedTasks(context: ServerContext): Promise<void> {
  return runOnce(createRunnerOptions(context, { ...TASKS, ...SWEEPS }));
}
