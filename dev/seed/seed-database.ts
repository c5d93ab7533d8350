import type { ServerContext } from '@fleetbook/server/context';
import { createServer } from '@fleetbook/server/create-server';
import { SWEEPS } from '@fleetbook/server/jobs/registry';
import { runQueuedTasks } from '@fleetbook/server/jobs/worker';
import { addDays } from 'date-fns/addDays';
import type pg from 'pg';

import { createFakeClock } from '../fakes/server/fake-clock';
import { createFakeMailer } from '../fakes/server/fake-mailer';
import { seedAlerts } from './demo-alerts';
import { seedDemoCompanies } from './demo-companies';
import { seedCounterOffer } from './demo-counter-offer';
import { seedRequestsAndDrafts, seedTrips, seedUpcomingJobs } from './demo-deliveries';
import { seedImportedDrafts } from './demo-import';
import { seedHistory } from './demo-invoices';
import { seedEmptySearch, seedRecords, seedReturnLoads } from './demo-matching';
import { seedTrackingLinks, seedWaitingInvoice } from './demo-waiting';

type SeedState = 'empty' | 'incomplete' | 'seeded';

/** Throws for a database with companies that the seed did not create, which could be real data. */
export async function readSeedState(pool: pg.Pool): Promise<SeedState> {
  const hasTable = async (name: string): Promise<boolean> =>
    (await pool.query('SELECT WHERE to_regclass($1) IS NOT NULL', [name])).rowCount === 1;
  const hasRows = async (name: string): Promise<boolean> =>
    (await hasTable(name)) && (await pool.query(`SELECT FROM ${name} LIMIT 1`)).rowCount === 1;

  if (await hasTable('demo_seed')) return (await hasRows('demo_seed')) ? 'seeded' : 'incomplete';
  if (await hasRows('companies')) {
    throw new Error(
      'This database holds companies that the demo seed did not create. Set DATABASE_URL to another database.',
    );
  }
  return 'empty';
}

/** Creates the demo data through the API of a server whose clock can be set into the past. */
export async function seedDatabase(serverContext: ServerContext): Promise<void> {
  const clock = createFakeClock(addDays(new Date(), -45));
  const context = { ...serverContext, clock, mailer: createFakeMailer() };
  const app = createServer(context);
  await context.pool.query('CREATE TABLE demo_seed (completed_at timestamptz NOT NULL)');

  try {
    const companies = await seedDemoCompanies({ url: await app.listen({ host: '127.0.0.1', port: 0 }) });
    await seedRecords(clock, companies);
    await seedHistory(clock, companies);
    await seedWaitingInvoice(clock, companies);
    await seedTrips(clock, companies);
    await seedTrackingLinks(companies);
    await seedAlerts(clock, companies);
    await seedUpcomingJobs(clock, companies);
    await seedCounterOffer(clock, companies);
    await seedReturnLoads(clock, companies);
    await seedEmptySearch(clock, companies);
    await seedRequestsAndDrafts(clock, companies);
    await seedImportedDrafts(clock, companies);

    for (const sweep of Object.values(SWEEPS)) await sweep(context);
    await runQueuedTasks(context);
    await context.pool.query('INSERT INTO demo_seed VALUES (now())');
  } finally {
    await app.close();
  }
}
