import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { connectDatabase } from '@fleetbook/server/database/database';
import { migrateDatabase } from '@fleetbook/server/database/migrate';
import pg from 'pg';
import { pino } from 'pino';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fleetbook_dev';

export function getDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the maintenance database of the server that `databaseUrl` names. */
async function runOnServer(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL in the environment or in .env.',
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runOnServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await runOnServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** With `isForced`, open connections are terminated instead of making the statement fail. */
export async function dropDatabase(databaseUrl: string, { isForced = false } = {}): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, `DROP DATABASE IF EXISTS ${name}${isForced ? ' WITH (FORCE)' : ''}`);
}

/** Creates a migrated database with a random name, as a copy of `templateUrl` if given, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `fleetbook_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  if (templateUrl !== undefined) {
    await runOnServer(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${getDatabaseName(templateUrl)}`);
    return databaseUrl;
  }

  await runOnServer(databaseUrl, `CREATE DATABASE ${name}`);
  const connection = connectDatabase(databaseUrl, pino({ level: 'error' }));
  try {
    await migrateDatabase(connection);
  } finally {
    await connection.pool.end();
  }
  return databaseUrl;
}
