import { sql } from 'kysely';

/** Returns every row of every table as text, the job queue's included. A `bytea` value appears in hex. */
export async function dumpDatabase(server): Promise<string> {
  const { database } = server.context;
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(database);

  const lines = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`select t::text as line from ${sql.id(schemaname, tablename)} t`.execute(
      database,
    );
    lines.push(...rows.map((row) => row.line));
  }
  return lines.join('\n');
}
