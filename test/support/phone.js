import { onTestFinished, vi } from 'vitest';
import { errandsIn } from '@/features/sync/sync.rules';
import { memoryDisk, nodeDevice } from '../../dev/nodeDevice.js';
import { sampleCourse } from '../../dev/sampleData.js';
import { createStandIn } from '../../dev/standIn.js';
import { namesIn } from './files.js';

export const DATE = '2027-01-11';
export const SERVER = 'https://server.test';

const CALLS = ['publish', 'form', 'register', 'rows', 'close'];
const never = () => new Promise(() => {});

export const until = (condition) => vi.waitUntil(condition, { interval: 2, timeout: 20_000 });

/** A leader's phone with the real stores, and a stand-in server. It can be killed and restarted. */
export function createPhone({ stored, server = createStandIn(), ...parts } = {}) {
  let tellNetwork = () => {};
  let life;

  const phone = {
    server,
    online: true,
    disk: memoryDisk(stored),
    /** Every file that was handed to the share sheet. */
    files: [],
    state: () => phone.device.db.state.getState(),
    session: (id) => phone.state().tables.session.get(id),
    sessions: () => [...phone.state().tables.session.values()],
    people: (id) => phone.device.db.transact((tx) => tx.people('session', id)),
    names: async (id) => (await phone.people(id)).map(({ values }) => values.name),
    add: (id, ...names) =>
      phone.device.people.add(
        id,
        names.map((name) => ({ name })),
      ),
    register: (token, name) => server.register({ token, values: { name } }),
    errandsDone: () => until(() => errandsIn(phone.state().tables).length === 0),

    share: (outcome) => async (file) => {
      phone.files.push({ name: file.name, names: namesIn(file.content) });
      return outcome;
    },

    setOnline(online) {
      phone.online = online;
      tellNetwork(online);
    },

    /** Opens the QR screen until the code is drawn. Gives its token. */
    async showCode(id) {
      const stop = phone.device.sync.watch(id, { showCode: true });
      const token = await until(() => phone.device.sync.state.getState().sessions[id]?.token);
      stop();
      return token;
    },

    /** Keeps the session open on screen until it has `count` people. */
    async collect(id, count) {
      const stop = phone.device.sync.watch(id);
      await until(() => phone.session(id).count === count);
      stop();
    },

    /** From here on the running app reaches neither disk nor server. */
    kill() {
      if (life) life.over = true;
      phone.disk.beforeWrite = never;
      phone.device?.stop();
    },

    /** Resolves when the app is killed in place of its next write but `writes`. */
    killAfter: (writes) =>
      new Promise((resolve) => {
        let left = writes;
        phone.disk.beforeWrite = () => {
          if (left-- > 0) return undefined;
          phone.kill();
          resolve('killed');
          return never();
        };
      }),

    start(faults) {
      phone.kill();
      const own = (life = { over: false });
      const reach = (name) => (request) => (own.over ? never() : server[name](request));
      phone.disk = Object.assign(memoryDisk(phone.disk.values), faults);
      phone.device = nodeDevice({
        disk: phone.disk,
        defaultServer: SERVER,
        connect: () => Object.fromEntries(CALLS.map((name) => [name, reach(name)])),
        network: {
          subscribe(listener) {
            (tellNetwork = listener)(phone.online);
            return () => {};
          },
        },
        timing: { pollMs: 10, retryMs: 10, wait: 0 },
        ...parts,
      });
      return phone.device.start();
    },
  };
  onTestFinished(phone.kill);
  return phone;
}

/** A started phone with the course "yoga" and its open session `id`. */
export async function setup({ course, ...options } = {}) {
  const phone = createPhone(options);
  await phone.start();
  await phone.device.courses.save('yoga', sampleCourse(course));
  const { id } = await phone.device.sessions.start('yoga', DATE);
  return { phone, id };
}
