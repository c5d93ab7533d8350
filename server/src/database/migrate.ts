import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';

import type { DatabaseConnection } from './database';

// Resolved through the package name, so that the path is the same from the source and from the build.
const MIGRATION_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@fleetbook/server/package.json')),
  'migrations',
);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const filename of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, filename), 'utf8');
    migrations[filename] = {
      up: async (database) => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Cannot migrate the database', { cause: error });

  await migrateJobQueue({ pgPool: pool });
}
