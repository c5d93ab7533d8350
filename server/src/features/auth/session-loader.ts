import DataLoader from 'dataloader';
import { CamelCasePlugin, type CompiledQuery, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { AuthenticatedSession } from '../../context';
import type { Database, DatabaseConnection } from '../../database/database';
import { selectMembers } from '../companies/members.queries';

type StoredSession = AuthenticatedSession & { tokenHash: string; lastUsedAt: string };
type SessionLoader = DataLoader<string, StoredSession | undefined>;

const loaderByDatabase = new WeakMap<Database, SessionLoader>();

/** Its only parameter is the array of token hashes, in hexadecimal. */
function compileSessionQuery(database: Database): CompiledQuery<StoredSession> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'sessions.lastUsedAt', 'users.email'])
    .select(({ ref }) => [
      sql<string>`encode(token_hash, 'hex')`.as('tokenHash'),
      jsonObjectFrom(selectMembers(database).where('members.userId', '=', ref('users.id'))).as('member'),
    ])
    .where('tokenHash', '=', sql<Buffer>`any(array(select decode(unnest(${[]}::text[]), 'hex')))`)
    .compile();
}

function createSessionLoader({ database, pool }: DatabaseConnection): SessionLoader {
  // Every request needs this query, so it is built once and PostgreSQL plans it once per connection.
  const { sql: text, queryId } = compileSessionQuery(database);
  const camelCasePlugin = new CamelCasePlugin();

  return new DataLoader(
    async (tokenHashes) => {
      const result = await pool.query({ name: 'read_sessions', text, values: [tokenHashes] });
      const { rows } = await camelCasePlugin.transformResult({ queryId, result: { rows: result.rows } });
      // The plugin returns untyped rows. The return type of compileSessionQuery checks their shape.
      const sessions = rows as unknown as StoredSession[];
      const sessionByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
      return tokenHashes.map((tokenHash) => sessionByHash.get(tokenHash));
    },
    {
      // A sign-out or removal must apply to the next request, on every instance.
      cache: false,
      // Each request arrives in its own I/O callback. setImmediate runs after all callbacks of one poll phase.
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    },
  );
}

/** Reads the sessions of concurrent requests with one query. */
export function loadSession(
  connection: DatabaseConnection,
  tokenHash: string,
): Promise<StoredSession | undefined> {
  const loader = loaderByDatabase.get(connection.database) ?? createSessionLoader(connection);
  loaderByDatabase.set(connection.database, loader);
  return loader.load(tokenHash);
}
