import { hash } from 'node:crypto';
import { checkValues, duplicateKey } from '../../src/validation/values.js';
import { createAnnouncer } from './announcer.js';
import { createDatabase } from './database.js';
import { migrate } from './migrate.js';
import { refuse, submissionHash } from './results.js';
import { createWaiters } from './waiters.js';

const sha256 = (text) => hash('sha256', text);

/** The five calls on PostgreSQL. Migrates first. A call throws only if the database fails. */
export async function openPostgresStore({ databaseUrl, log }) {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
  const report = (err) => log.warn({ err }, 'Database connection failed');

  await migrate(connection, log);
  const database = createDatabase(connection, report);
  const waiters = createWaiters();
  const announcer = createAnnouncer(connection, waiters, report);
  await announcer.ready;

  const readForm = database.batched('forms');
  const readRows = database.batched('rows');
  const insertRow = database.batched('register');

  return {
    async publish({ token, leaderKey, course, fields, removed = [] }) {
      if (!leaderKey) return refuse('key_missing');
      const form = [JSON.stringify(course), JSON.stringify(fields), course.date];
      const [published] = await database.run('publish', [token, sha256(leaderKey), ...form]);
      if (!published) {
        const [known] = await database.run('isClosed', [token]);
        return refuse(known?.closed === false ? 'key_wrong' : 'closed');
      }
      if (removed.length > 0) await database.run('remove', [token, removed]);
      return { ok: true, token };
    },

    async form({ token }) {
      const { course, fields, accepting } = await readForm(token);
      return accepting ? { ok: true, course, fields } : refuse('closed');
    },

    async register({ token, values, submissionId }) {
      const { fields, accepting } = await readForm(token);
      const checked = fields ? checkValues(fields, values) : refuse('closed');
      if (accepting && !checked.ok) return checked;
      // A closed session is still asked, since it answers the retry of a stored submission.
      const { outcome } = await insertRow(
        token,
        checked.ok ? JSON.stringify(checked.values) : null,
        checked.ok ? sha256(token + duplicateKey(fields, checked.values)) : null,
        submissionHash(submissionId, values),
      );
      if (!/^\d/.test(outcome)) return refuse(outcome);
      announcer.announce(token);
      return { ok: true, id: outcome };
    },

    async rows({ token, leaderKey, after = '0', wait }) {
      if (!leaderKey) return refuse('key_missing');
      return waiters.hold(token, wait, async () => {
        const { allowed, rows } = await readRows(token, sha256(leaderKey), after);
        if (allowed === null) return refuse('closed');
        return allowed ? { ok: true, rows: rows ?? [] } : refuse('key_wrong');
      });
    },

    async close({ token, leaderKey, after }) {
      if (!leaderKey) return refuse('key_missing');
      const [closed] = await database.run('close', [token, sha256(leaderKey)]);
      if (!closed) return refuse('key_wrong');
      // The closing has committed, so the rows seen from here on are all there will ever be.
      const waiting = after === undefined ? [] : await database.run('waiting', [token, after]);
      if (waiting.length > 0) return refuse('rows_waiting');
      await database.run('erase', [token]);
      announcer.announce(token);
      return { ok: true };
    },

    async prune(retentionDays) {
      const expired = retentionDays ? await database.run('expiredRows', [retentionDays]) : [];
      for (const { token, ids } of expired) await database.run('remove', [token, ids]);
      await database.run('prune');
    },

    ping: () => database.run('ping'),
    drain: waiters.drain,
    stop: () => Promise.all([announcer.stop(), database.end()]),
  };
}
