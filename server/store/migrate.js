import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

/** Brings the connection's own schema up to date. Processes that start together take turns. */
export async function migrate(connection, log) {
  const client = new pg.Client(connection);
  // A lost connection also fails the running query, which is where it is reported.
  client.on('error', () => {});
  await client.connect();
  try {
    const { rows } = await client.query('SELECT current_schema() AS name');
    await runner({
      dbClient: client,
      schema: rows[0].name,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
  } finally {
    await client.end();
  }
}
