import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSqliteOutboxStore } from '@fleetbook/mobile/src/adapters/sqlite-outbox-store';
import sqlite from 'node-sqlite3-wasm';
import { onTestFinished } from 'vitest';

/** A SQLite file for one test. Each `openStore` closes the previous connection, as a killed process does. */
export function createOutboxFile() {
  const directory = mkdtempSync(join(tmpdir(), 'fleetbook-outbox-'));
  let openDatabase;
  onTestFinished(() => {
    openDatabase?.close();
    rmSync(directory, { recursive: true });
  });

  function connect() {
    openDatabase?.close();
    openDatabase = new sqlite.Database(join(directory, 'outbox.db'));
    // The tests kill the app and not the machine, so they need not wait for the disk.
    openDatabase.exec('pragma synchronous = off');
    return openDatabase;
  }

  function openStore() {
    const database = connect();
    return createSqliteOutboxStore({
      execSync: (sql) => database.exec(sql),
      getFirstSync: (sql) => database.get(sql),
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    });
  }

  return { connect, openStore };
}
