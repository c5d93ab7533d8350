import pg from 'pg';

import { exitWithMessage } from '../exit-with-message';
import { readSeedState } from '../seed/seed-database';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './database-server';

const databaseUrl = getDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch(exitWithMessage);

const pool = new pg.Pool({ connectionString: databaseUrl });
const seedState = await readSeedState(pool).catch(exitWithMessage);
await pool.end();

if (seedState !== 'empty') {
  await dropDatabase(databaseUrl).catch((error: Error) =>
    exitWithMessage(new Error(`Cannot drop the demo database: ${error.message}. Stop the dev server first.`)),
  );
}
