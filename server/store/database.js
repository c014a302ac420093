import DataLoader from 'dataloader';
import pg from 'pg';
import { QUERIES } from './queries.js';

/** Runs the queries of `queries.js` by name. */
export function createDatabase(connection, report) {
  const pool = new pg.Pool({ ...connection, query_timeout: 8000 });
  pool.on('error', report);

  const run = async (name, values) =>
    (await pool.query({ name, text: QUERIES[name], values })).rows;

  /** Calls made in one turn of the event loop share a statement, and so a commit. */
  function batched(name) {
    const columns = (calls) => calls[0].map((_value, index) => calls.map((call) => call[index]));
    const loader = new DataLoader((calls) => run(name, columns(calls)), {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: setImmediate,
    });
    return (...values) => loader.load(values);
  }

  return { run, batched, end: () => pool.end() };
}
