import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createStandIn } from '../../dev/standIn.js';
import { buildApp } from '../../server/app.js';
import { createLog } from '../../server/log.js';
import { openPostgresStore } from '../../server/store/postgresStore.js';
import { createSchema, noDatabase } from './postgres.js';

export const openStore = (databaseUrl) =>
  openPostgresStore({ databaseUrl, log: createLog('silent') });

/** The server in this process, on a schema of its own, or without a database on the stand-in. */
export async function serve({ standIn = noDatabase, ...options } = {}) {
  const schema = standIn ? null : await createSchema();
  const store = standIn ? createStandIn() : await openStore(schema.url);
  const app = await buildApp({ store, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    store,
    schema,
    /** Registers people by the form's first field. */
    async register(token, ...names) {
      const { fields } = await store.form({ token });
      for (const name of names) await store.register({ token, values: { [fields[0].id]: name } });
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await store.stop();
      await schema?.drop();
    },
  };
}

/** What `npm run server` starts, once it answers. */
export async function spawnServer(env) {
  const port = env.PORT ?? (await getPort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['server/main.js'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: port, RATE_LIMIT_PER_MINUTE: '0', ...env },
  });
  let output = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (text) => (output += text)));
  const closed = once(child, 'close');

  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(await closed.then(() => output));
    await sleep(40);
  }
  return {
    url,
    port,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
