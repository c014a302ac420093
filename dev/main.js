// `npm run dev`: the server and Expo, on an address that a phone on the same Wi-Fi reaches.
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { startExpo } from '../scripts/expo.js';
import { buildApp } from '../server/app.js';
import { createLog } from '../server/log.js';
import { openPostgresStore } from '../server/store/postgresStore.js';
import { createStandIn } from './standIn.js';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|vmnet|vbox|u?tun|tailscale)/i;

function wifiAddress() {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, own]) => own);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const { DATABASE_URL: databaseUrl, HOST, PORT = 3000 } = process.env;
const host = HOST ?? wifiAddress() ?? 'localhost';
const log = createLog('warn');

const store = databaseUrl
  ? await openPostgresStore({ databaseUrl, log }).catch((error) => {
      console.error(`PostgreSQL at DATABASE_URL did not answer: ${error.message || error.code}`);
      process.exit(1);
    })
  : createStandIn();
const app = await buildApp({ store, log });
const serverPort = await getPort({ port: Number(PORT) });
await app.listen({ host: HOST ?? '0.0.0.0', port: serverPort });
const server = `http://${host}:${serverPort}`;

const port = await getPort({ port: 8081 });
const expo = startExpo(['start', '--port', port], {
  env: { EXPO_PUBLIC_SERVER_URL: server, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
expo.on('exit', (code) => process.exit(code ?? 0));
closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  expo.kill();
  await app.close();
  await store.stop();
});

const isUp = () =>
  fetch(`http://localhost:${port}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
while (!(await isUp())) await sleep(250);

console.log(`
Hallroll is running.
  Browser            http://localhost:${port}
  Phone's browser    http://${host}:${port}
  Expo Go            exp://${host}:${port}
  Server             ${server}
  Registrations      ${databaseUrl ? 'in PostgreSQL' : 'in the in-memory stand-in, as DATABASE_URL is not set'}
`);
