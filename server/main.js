import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { createLog } from './log.js';
import { openPostgresStore } from './store/postgresStore.js';

const PRUNE_EVERY_MS = 60 * 60 * 1000;

async function start() {
  const { databaseUrl, port, host, retentionDays, ...options } = readConfig(process.env);
  const log = createLog();
  const store = await openPostgresStore({ databaseUrl, log });
  const webRoot = fileURLToPath(new URL('../dist', import.meta.url));
  const app = await buildApp({ store, log, webRoot, ...options });

  const prune = () =>
    store.prune(retentionDays).catch((err) => log.warn({ err }, 'Pruning failed'));
  await prune();
  const pruning = setInterval(prune, PRUNE_EVERY_MS);

  closeWithGrace({ delay: 10_000, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'Stopping after an error');
    clearInterval(pruning);
    await app.close();
    await store.stop();
  });
  await app.listen({ port, host });
}

start().catch((error) => {
  console.error(`Hallroll's server could not start: ${error.message || error.code}`);
  process.exit(1);
});
