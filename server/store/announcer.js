import pg from 'pg';

const CHANNEL = 'hallroll_rows';
const RECONNECT_MS = 1000;
const GATHER_MS = 10;

/**
 * Tells every server process which tokens have news, over a connection of its own. It only makes
 * waiting polls return sooner: a lost notice costs at most one poll interval and never a row.
 */
export function createAnnouncer(connection, waiters, report) {
  const unsent = new Set();
  let client = null;
  let stopped = false;
  let retryTimer, sendTimer;

  async function connect() {
    const next = new pg.Client(connection);
    next.on('error', report);
    next.on('notification', ({ payload }) => waiters.wake(payload));
    next.once('end', () => {
      client = null;
      if (!stopped) retryTimer = setTimeout(() => (connecting = connect()), RECONNECT_MS);
    });
    try {
      await next.connect();
      await next.query(`LISTEN ${CHANNEL}`);
      client = next;
      waiters.wakeAll();
    } catch (error) {
      report(error);
      await next.end();
    }
  }
  let connecting = connect();

  // NOTIFY serialises commits, so it is sent apart from the inserts, for many at a time.
  function send() {
    client
      ?.query('SELECT pg_notify($1, token) FROM unnest($2::text[]) token', [CHANNEL, [...unsent]])
      .catch(report);
    unsent.clear();
  }

  return {
    ready: connecting,
    announce(token) {
      waiters.wake(token);
      if (unsent.size === 0) sendTimer = setTimeout(send, GATHER_MS);
      unsent.add(token);
    },
    async stop() {
      stopped = true;
      clearTimeout(retryTimer);
      clearTimeout(sendTimer);
      await connecting;
      await client?.end();
    },
  };
}
