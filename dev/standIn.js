import { setTimeout as sleep } from 'node:timers/promises';
import { refuse, submissionHash } from '../server/store/results.js';
import { createWaiters } from '../server/store/waiters.js';
import { LIMITS } from '../src/validation/limits.js';
import { isLaterRow } from '../src/validation/protocol.js';
import { checkValues, duplicateKey } from '../src/validation/values.js';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

/**
 * The five calls in memory. Set `faults.fail`, `faults.delayMs` or `faults.gone` to make every
 * call unreachable, slow, or answer 410.
 */
export function createStandIn() {
  const sessions = new Map();
  const waiters = createWaiters();
  const faults = { fail: false, delayMs: 0, gone: false };
  let lastRowId = 0;

  const accepts = (session) => session && !session.closed && Date.now() < session.acceptsUntil;

  function findOrAdd(token, leaderKey) {
    if (!sessions.has(token)) sessions.set(token, { leaderKey, rows: [] });
    return sessions.get(token);
  }

  const calls = {
    publish({ token, leaderKey, course, fields, removed = [] }) {
      if (!leaderKey) return refuse('key_missing');
      const session = findOrAdd(token, leaderKey);
      if (session.closed) return refuse('closed');
      if (session.leaderKey !== leaderKey) return refuse('key_wrong');
      session.course = course;
      session.fields ??= fields;
      session.acceptsUntil = Math.max(Date.now(), Date.parse(course.date)) + TWO_DAYS_MS;
      session.rows = session.rows.filter((row) => !removed.includes(row.id));
      return { ok: true, token };
    },

    form({ token }) {
      const session = sessions.get(token);
      if (!accepts(session)) return refuse('closed');
      return { ok: true, course: session.course, fields: session.fields };
    },

    register({ token, values, submissionId }) {
      const session = sessions.get(token);
      const submission = submissionHash(submissionId, values);
      const earlier = submission && session?.rows.find((row) => row.submission === submission);
      if (earlier) return { ok: true, id: earlier.id };
      if (!accepts(session)) return refuse('closed');

      const checked = checkValues(session.fields, values);
      if (!checked.ok) return checked;
      const person = duplicateKey(session.fields, checked.values);
      if (session.rows.some((row) => row.person === person)) return refuse('duplicate');
      if (session.rows.length >= LIMITS.people) return refuse('session_full');

      lastRowId = Math.max(lastRowId + 1, Date.now() * 1000);
      const id = String(lastRowId);
      const createdAt = new Date().toISOString();
      session.rows.push({ id, values: checked.values, createdAt, person, submission });
      waiters.wake(token);
      return { ok: true, id };
    },

    rows({ token, leaderKey, after = '0', wait }) {
      if (!leaderKey) return refuse('key_missing');
      return waiters.hold(token, wait, () => {
        const session = sessions.get(token);
        if (!session?.fields) return refuse('closed');
        if (session.leaderKey !== leaderKey) return refuse('key_wrong');
        const page = session.rows
          .filter(({ id }) => isLaterRow(id, after))
          .slice(0, LIMITS.pageRows);
        return { ok: true, rows: page.map(({ person, submission, ...row }) => row) };
      });
    },

    close({ token, leaderKey, after }) {
      if (!leaderKey) return refuse('key_missing');
      const session = findOrAdd(token, leaderKey);
      if (session.leaderKey !== leaderKey) return refuse('key_wrong');
      session.closed = true;
      const unfetched = (row) => row.values && after !== undefined && isLaterRow(row.id, after);
      if (session.rows.some(unfetched)) return refuse('rows_waiting');
      const receipts = session.rows.map(({ id, submission }) => ({ id, submission }));
      sessions.set(token, { leaderKey, closed: true, rows: receipts });
      waiters.wake(token);
      return { ok: true };
    },
  };

  const withFaults = (call) => async (request) => {
    if (faults.delayMs) await sleep(faults.delayMs);
    if (faults.fail) return refuse('unreachable');
    return faults.gone ? refuse('closed') : call(request);
  };

  return {
    ...Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, withFaults(call)])),
    faults,
    ping: async () => {},
    drain: waiters.drain,
    stop: async () => waiters.drain(),
  };
}
