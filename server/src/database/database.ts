import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './tables.generated';

/** The database, or a transaction on it. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

/** Rows hold timestamps as ISO 8601 strings and dates as YYYY-MM-DD, the forms that the API uses. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = 10,
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A new connection costs a process and the planning of each prepared statement, during a burst.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped connection raises an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
