import { sql } from 'kysely';

import type { ServerContext } from '../context';

/** Far above the timeouts of the calls that a task makes. */
const MAX_TASK_DURATION_MINUTES = 2;

/** Frees the tasks of a killed instance, which graphile-worker would keep locked for 4 hours. */
export async function unlockAbandonedTasks({ database }: ServerContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${MAX_TASK_DURATION_MINUTES})
        -- A sweep has one attempt, and may run for longer.
        and max_attempts > 1
    ))
  `.execute(database);
}
