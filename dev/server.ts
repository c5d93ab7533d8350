import { createDatasetGeocoder } from '@fleetbook/server/adapters/places/dataset-geocoder';
import { importPlaces } from '@fleetbook/server/adapters/places/import-places';
import { systemClock } from '@fleetbook/server/adapters/system-clock';
import { migrateDatabase } from '@fleetbook/server/database/migrate';
import { startWorker } from '@fleetbook/server/jobs/worker';

import { createDevServer } from './create-dev-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './database/database-server';
import { exitWithMessage } from './exit-with-message';
import { createFakeContext } from './fake-context';
import { createFakeMailer } from './fakes/server/fake-mailer';
import { createFakeNotifier } from './fakes/server/fake-notifier';
import { FIXED_SIGN_IN_CODE } from './fakes/server/fixed-code-generator';
import { readSeedState, seedDatabase } from './seed/seed-database';
import { simulateTrucks } from './simulate-trucks';

const databaseUrl = getDatabaseUrl();
const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 4000);

await createDatabaseIfMissing(databaseUrl).catch(exitWithMessage);
const context = createFakeContext(databaseUrl, systemClock);
context.geocoder = createDatasetGeocoder(context.database);
context.settings.publicUrl = process.env.PUBLIC_URL ?? `http://localhost:${port}`;

const seedState = await readSeedState(context.pool).catch(exitWithMessage);
if (seedState === 'incomplete')
  exitWithMessage(new Error('The demo data is incomplete. Run: npm run dev:reset'));
await migrateDatabase(context);
await importPlaces(context.pool, console.log);
if (seedState === 'empty') {
  console.log('Creating the demo data');
  await seedDatabase(context);
}

// `npm run dev:reset` stops here.
if (process.argv.includes('--seed-only')) process.exit();

context.mailer = createFakeMailer(({ to, subject }) => console.log(`Email to ${to}: ${subject}`));
context.notifier = createFakeNotifier(({ title, body }) => console.log(`Push: ${title}: ${body}`));
await createDevServer(context).listen({ host, port });
startWorker(context);
await simulateTrucks({ url: `http://127.0.0.1:${port}` });
console.log(
  `The dev server is listening on http://${host}:${port}. The sign-in code is ${FIXED_SIGN_IN_CODE}.`,
);
