import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '@/lib/api/httpClient';
import { createStandIn } from '../../dev/standIn.js';
import { buildApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { faultRun } from '../support/faultRun.js';
import { createSchema, noDatabase } from '../support/postgres.js';
import { spawnServer } from '../support/servers.js';
import { publishOn } from '../support/sessions.js';

/** A relay to PostgreSQL that can be switched off, so the real one keeps serving other tests. */
async function relayTo(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let up = true;
  const relay = createServer((near) => {
    if (!up) return near.destroy();
    const far = connect(target);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.address().port);
  return {
    url: url.href,
    setUp(next) {
      up = next;
      sockets.splice(0).forEach((socket) => socket.destroy());
    },
  };
}

async function setup() {
  const schema = await createSchema();
  const database = await relayTo(schema.url);
  const server = await spawnServer({ DATABASE_URL: database.url });
  onTestFinished(() => server.stop('SIGKILL').then(schema.drop));
  return { schema, database, server, session: await publishOn(createHttpClient(server.url)) };
}

test('without DATABASE_URL the server says so and stops', async () => {
  await expect(spawnServer({ DATABASE_URL: '' })).rejects.toThrow(
    /could not start: DATABASE_URL is not set/,
  );
});

test('settings have their defaults, and a wrong one is named', () => {
  const env = { DATABASE_URL: 'postgres://db' };
  expect(readConfig(env)).toMatchObject({
    port: 3000,
    rateLimit: 1200,
    retentionDays: 0,
    trustProxy: false,
  });
  expect(readConfig({ ...env, TRUST_PROXY: 'false', RETENTION_DAYS: '90' })).toMatchObject({
    trustProxy: false,
    retentionDays: 90,
  });
  expect(() => readConfig({ ...env, RETENTION_DAYS: '-1' })).toThrow('RETENTION_DAYS must be');
});

test('closing the app resolves a long poll before its timeout', async () => {
  const store = createStandIn();
  const app = await buildApp({ store });
  const session = await publishOn(store);
  const poll = session.rows({ wait: 3600 });

  await app.close();

  expect(await poll).toEqual({ ok: true, rows: [] });
});

describe.skipIf(noDatabase)('The server process', () => {
  test('answers 503 while PostgreSQL is down and recovers without a restart', async () => {
    const { database, server, session } = await setup();
    const status = async (path) => (await fetch(server.url + path)).status;
    await session.register({ name: 'Ann' });
    database.setUp(false);
    for (const path of ['/health', `/sessions/${session.token}`, `/j/${session.token}`]) {
      expect(await status(path)).toBe(503);
    }
    database.setUp(true);
    await expect.poll(() => status('/health'), { timeout: 20_000 }).toBe(200);
    await session.register({ name: 'Bo' });
    expect(await session.names()).toEqual(['Ann', 'Bo']);
  });

  test('logs failures without values, tokens or keys', async () => {
    const { schema, server, session } = await setup();
    await fetch(`${server.url}/nowhere/${session.token}`, { method: 'PUT' });
    // PostgreSQL's complaint about this quotes the whole row.
    await schema.query('ALTER TABLE registration_rows ADD CHECK (false)');
    expect((await session.register({ name: 'Secret Name' })).error).toBe('unreachable');
    await server.stop();
    expect(server.output()).toContain('Request failed');
    for (const secret of ['Secret', session.token, session.leaderKey]) {
      expect(server.output()).not.toContain(secret);
    }
  });

  test('answers waiting polls before it shuts down', async () => {
    const { server, session } = await setup();
    const waiting = session.rows({ wait: 5 });
    await sleep(500);
    expect(await server.stop()).toBe(0);
    expect(await waiting).toEqual({ ok: true, rows: [] });
  });

  test('a short fault run loses and doubles nobody', { timeout: 180_000 }, async () => {
    const run = await faultRun({ sessions: 20, perSession: 50, seed: 1 });
    expect(run).toMatchObject({ lost: 0, doubled: 0, leftOnServer: 0 });
    expect(run.acknowledged).toBeGreaterThan(500);
    expect(Math.min(run.dropped, run.kills, run.cuts)).toBeGreaterThan(0);
  });
});
