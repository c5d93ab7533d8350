import DataLoader from 'dataloader';

import type { Database } from '../../database/database';
import { readSessions, type StoredSession } from './auth.queries';

type SessionLoader = DataLoader<Buffer, StoredSession | undefined>;

const loaderByDatabase = new WeakMap<Database, SessionLoader>();

function createSessionLoader(database: Database): SessionLoader {
  return new DataLoader(
    async (tokenHashes) => {
      const sessions = await readSessions(database, [...tokenHashes]);
      const sessionByHash = new Map(sessions.map((session) => [session.tokenHash.toString('hex'), session]));
      return tokenHashes.map((tokenHash) => sessionByHash.get(tokenHash.toString('hex')));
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
export function loadSession(database: Database, tokenHash: Buffer): Promise<StoredSession | undefined> {
  const loader = loaderByDatabase.get(database) ?? createSessionLoader(database);
  loaderByDatabase.set(database, loader);
  return loader.load(tokenHash);
}
