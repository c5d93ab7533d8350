import { createServer } from '@fleetbook/server/create-server';
import { runQueuedTasks } from '@fleetbook/server/jobs/worker';
import { afterAll, beforeEach, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/database-server';
import { createFakeContext } from '../../../dev/fake-context';
import { createFakeClock } from '../../../dev/fakes/server/fake-clock';

/** A Monday, 09:00 in Warsaw. Every test starts at this time. */
const START_TIME = new Date('2027-01-11T08:00:00Z');

/**
 * Starts a server on a copy of the template database, for one test file: `const server = await startTestServer()`.
 * `configure` can replace parts of the context before the server is created.
 */
export async function startTestServer(configure?) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const clock = createFakeClock(START_TIME);
  const context = createFakeContext(databaseUrl, clock);
  await configure?.(context);
  const app = createServer(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(async () => {
    clock.setTime(START_TIME);
    // Otherwise a test that runs the queue would also send every earlier test's emails, with their PDFs.
    await context.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  });
  afterAll(async () => {
    await app.close();
    await context.pool.end();
    await dropDatabase(databaseUrl);
  });

  return { url, fetch, clock, context, databaseUrl, runQueuedTasks: () => runQueuedTasks(context) };
}
