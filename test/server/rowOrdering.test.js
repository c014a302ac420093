import pg from 'pg';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { ascending } from '@/lib/lists';
import { until } from '../support/phone.js';
import { noDatabase } from '../support/postgres.js';
import { publishOn } from '../support/sessions.js';
import { setupStores } from '../support/stores.js';

describe.skipIf(noDatabase)('Ordering of writes in PostgreSQL', () => {
  let schema;
  let store;
  // Simulates a second server process whose transaction is still open.
  let otherClient;

  beforeEach(async () => {
    ({ schema, store } = await setupStores());
    otherClient = new pg.Client(schema.url);
    await otherClient.connect();
  });

  afterEach(() => otherClient.end());

  function waitUntilStoreIsBlocked() {
    const query =
      "SELECT 1 FROM pg_stat_activity WHERE application_name = $1 AND wait_event_type = 'Lock'";
    return until(async () => (await schema.query(query, [schema.name])).length > 0);
  }

  function lockSession({ token }) {
    return otherClient.query('SELECT 1 FROM tokens WHERE token = $1 FOR UPDATE NOWAIT', [token]);
  }

  test('a registration that overlaps with a close is refused', async () => {
    const session = await publishOn(store);
    await otherClient.query('BEGIN; UPDATE tokens SET closed = true');

    const registration = session.register({ name: 'Ann' });
    await waitUntilStoreIsBlocked();
    await otherClient.query('COMMIT');

    expect(await registration).toEqual({ ok: false, error: 'closed' });
  });

  test('a batch locks sessions in token order, so two batches cannot deadlock', async () => {
    const sessions = [await publishOn(store), await publishOn(store)];
    const [firstSession, secondSession] = sessions.sort((a, b) => ascending(a.token, b.token));
    await otherClient.query('BEGIN');
    await lockSession(firstSession);

    const batch = [secondSession.register({ name: 'Ann' }), firstSession.register({ name: 'Bo' })];
    await waitUntilStoreIsBlocked();

    await expect(lockSession(secondSession)).resolves.toMatchObject({ rowCount: 1 });
    await otherClient.query('COMMIT');
    await Promise.all(batch);
  });

  test('a cursor from before the database was wiped does not skip new rows', async () => {
    const session = await publishOn(store);
    const { id: cursor } = await session.register({ name: 'Ann' });
    await schema.query('TRUNCATE tokens CASCADE');
    await session.publish();

    await session.register({ name: 'Bo' });

    const { rows } = await session.rows({ after: cursor });
    expect(rows).toMatchObject([{ values: { name: 'Bo' } }]);
  });
});
