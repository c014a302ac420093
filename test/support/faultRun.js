import { setTimeout as sleep } from 'node:timers/promises';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { errandsIn } from '@/features/sync/sync.rules';
import { createHttpClient } from '@/lib/api/httpClient';
import { nodeDevice } from '../../dev/nodeDevice.js';
import { sampleCourse } from '../../dev/sampleData.js';
import { namesIn } from './files.js';
import { createSchema } from './postgres.js';
import { spawnServer } from './servers.js';
import { ids } from './sessions.js';

const PEOPLE_AT_ONCE = 50;
const LEADERS_AT_ONCE = 5;
const DROPPED = 0.1;
const GIVE_UP_MS = 10 * 60_000;

const times = (count, work) => Promise.all(Array.from({ length: count }, work));

/**
 * Drives the app's sync code against two server processes on one PostgreSQL, while answers are
 * dropped, servers killed and database connections cut. Each session ends while people are still
 * registering, once about `perSession` have. The seed fixes the choices, not the timing.
 */
export async function faultRun({ sessions, perSession, seed }) {
  const generator = xoroshiro128plus(seed);
  const random = () => (generator.next() >>> 0) / 2 ** 32;
  const pick = (items) => items[Math.floor(random() * items.length)];
  const deadline = AbortSignal.timeout(GIVE_UP_MS);
  const pause = (ms) => sleep(ms).then(() => deadline.throwIfAborted());
  async function until(condition) {
    while (!condition()) await pause(3);
    return condition();
  }

  const schema = await createSchema();
  const servers = await times(2, () => spawnServer({ DATABASE_URL: schema.url }));
  const clients = servers.map(({ url }) => createHttpClient(url));
  const faults = { dropped: 0, kills: 0, cuts: 0 };
  const [acknowledged, exported, halls] = [[], [], []];
  let [started, arrivals, running] = [0, 0, true];

  const flaky = (call) => async (request) => {
    const answer = await pick(clients)[call](request);
    if (random() >= DROPPED) return answer;
    faults.dropped += 1;
    return { ok: false, error: 'unreachable' };
  };
  const api = Object.fromEntries(Object.keys(clients[0]).map((call) => [call, flaky(call)]));

  async function deliver({ content }) {
    exported.push(...namesIn(content));
    return 'sent';
  }

  async function leadSession() {
    const device = nodeDevice({
      connect: () => api,
      defaultServer: 'both',
      timing: { pollMs: 25 },
    });
    const tables = () => device.db.state.getState().tables;
    await device.start();
    await device.courses.save('course', sampleCourse());
    const { id } = await device.sessions.start('course', '2027-01-11');
    const stopWatching = device.sync.watch(id, { showCode: true });
    const hall = {
      token: await until(() => device.sync.state.getState().sessions[id]?.token),
      count: 0,
    };
    halls.push(hall);

    const enough = perSession * (0.5 + random());
    await until(() => hall.count >= enough);
    await device.sender.endAndSend(id, deliver);
    // Some leaders do not wait for a final fetch that failed.
    if (random() < 0.5) await device.sender.send(id, deliver, { anyway: true });
    await until(() => errandsIn(tables()).length === 0);
    for (const list of tables().session.keys()) await device.sender.send(list, deliver);

    halls.splice(halls.indexOf(hall), 1);
    stopWatching();
    device.stop();
  }

  async function registerSomeone() {
    const hall = pick(halls);
    if (!hall) return pause(5);
    const request = {
      token: hall.token,
      values: { name: `Person ${(arrivals += 1)}` },
      submissionId: ids.uuid(),
    };
    let answer;
    while ((answer = await api.register(request)).error === 'unreachable') await pause(15);
    if (!answer.ok) return pause(15);
    acknowledged.push(request.values.name);
    hall.count += 1;
  }

  async function breakSomething() {
    await pause(200 + 400 * random());
    await schema.cutConnections();
    faults.cuts += 1;
    await pause(200 + 400 * random());
    const which = pick([0, 1]);
    await servers[which].stop('SIGKILL');
    faults.kills += 1;
    servers[which] = await spawnServer({ DATABASE_URL: schema.url, PORT: servers[which].port });
  }

  const repeat = (work) => async () => {
    while (running) await work();
  };

  try {
    const leaders = times(LEADERS_AT_ONCE, async () => {
      while ((started += 1) <= sessions) await leadSession();
    }).finally(() => (running = false));
    await Promise.all([
      leaders,
      times(PEOPLE_AT_ONCE, repeat(registerSomeone)),
      repeat(breakSomething)(),
    ]);

    const inFiles = new Set(exported);
    const [left] = await schema.query('SELECT count(*)::int AS rows FROM registration_rows');
    return {
      ...faults,
      acknowledged: acknowledged.length,
      lost: acknowledged.filter((name) => !inFiles.has(name)).length,
      doubled: exported.length - inFiles.size,
      leftOnServer: left.rows,
    };
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await schema.drop();
  }
}
