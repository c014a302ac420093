import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const noDatabase = !process.env.DATABASE_URL;

/** A fresh schema, and a `url` whose connections see only that schema and carry its name. */
export async function createSchema() {
  const name = `hallroll_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set('options', `-csearch_path=${name}`);
  const admin = new pg.Pool({ connectionString: url.href, max: 2 });
  url.searchParams.set('application_name', name);
  await admin.query(`CREATE SCHEMA ${name}`);
  const query = async (text, values) => (await admin.query(text, values)).rows;

  return {
    name,
    url: url.href,
    query,
    /** Everything stored, as text. */
    dump: async () =>
      JSON.stringify([await query('TABLE tokens'), await query('TABLE registration_rows')]),
    cutConnections: () =>
      query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1', [
        name,
      ]),
    async drop() {
      await admin.query(`DROP SCHEMA ${name} CASCADE`);
      await admin.end();
    },
  };
}
