import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { coursesInOrder } from '@/features/courses/courses.store';
import { STATUSES } from '@/validation/records';
import { sampleCourse } from '../../dev/sampleData.js';
import { setup } from '../support/phone.js';

const settle = () => new Promise(setImmediate);
const everyone = async (phone) =>
  (await Promise.all(phone.sessions().map(({ id }) => phone.names(id)))).flat().sort();
const order = async (phone) =>
  (await phone.device.db.transact(coursesInOrder)).map(({ id }) => id).join();

async function endOffline(phone, id) {
  phone.setOnline(false);
  await phone.device.sessions.end(id);
}

// Each starts with "Hand" on the device and "Waiting" on the server. `after` is who must be listed
// once it has been acknowledged; cut short, the list may also be as it was.
const ALL = ['Hand', 'Waiting'];
const ACTIONS = {
  add: { run: (phone, id) => phone.add(id, 'New'), after: ['Hand', 'New', 'Waiting'] },
  merge: { run: (phone, id) => phone.device.sync.watch(id) },
  remove: {
    run: async (phone, id) => phone.device.people.remove(id, (await phone.people(id))[0].id),
    after: ['Waiting'],
  },
  end: { run: (phone, id) => phone.device.sessions.end(id), status: 'ended' },
  send: {
    run: (phone, id) => phone.device.sender.endAndSend(id, phone.share('sent')),
    status: 'sent',
  },
  'start another list': {
    before: endOffline,
    run: (phone, id) => phone.device.sessions.startAnother(id),
  },
  'follow up': {
    async before(phone, id) {
      await endOffline(phone, id);
      await phone.device.sender.send(id, phone.share('sent'), { anyway: true });
    },
    run: (phone) => phone.setOnline(true),
  },
  'delete a session': { run: (phone, id) => phone.device.sessions.remove(id), after: [] },
  'delete a course': {
    run: (phone) => phone.device.courses.remove('yoga'),
    after: [],
    order: 'judo',
  },
  reorder: {
    run: (phone) => phone.device.courses.reorder([{ id: 'judo' }, { id: 'yoga' }]),
    order: 'judo,yoga',
  },
};

test.each(Object.entries(ACTIONS))('a kill between any two writes of %s', async (_name, action) => {
  let writes = 0;
  for (let killed = true; killed; writes += 1) {
    const { phone, id } = await setup();
    await phone.device.courses.save('judo', sampleCourse());
    await phone.add(id, 'Hand');
    await phone.register(await phone.showCode(id), 'Waiting');
    const [link] = phone.session(id).links;
    await action.before?.(phone, id);

    const kill = phone.killAfter(writes);
    killed =
      (await Promise.race([kill, Promise.resolve(action.run(phone, id)).then(settle)])) ===
      'killed';
    phone.online = true;
    await phone.start();
    await phone.errandsDone();
    const stillOpen = phone.session(id)?.status === 'open';
    if (stillOpen) phone.device.sync.watch(id);
    await settle();

    const { after = ALL, order: nextOrder = 'yoga,judo' } = action;
    expect(killed ? [ALL, after] : [after]).toContainEqual(await everyone(phone));
    expect(killed ? ['yoga,judo', nextOrder] : [nextOrder]).toContain(await order(phone));
    if (!killed && action.status) expect(phone.session(id).status).toBe(action.status);
    expect((await phone.server.rows(link)).ok).toBe(stillOpen);
    expect(await phone.device.db.transact((tx) => tx.leftovers())).toEqual({});
    phone.kill();
  }
  expect(writes).toBeGreaterThan(1);
});

test('under random actions and faults, everyone is sent once and no status moves back', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'add',
      'register',
      'register',
      'poll',
      'poll',
      'end',
      'send',
      'anyway',
      'answer',
      'another',
      'network',
      'restart',
    ),
    outcome: fc.constantFrom('sent', 'cancelled', 'unknown', 'unknown but sent'),
    killAfter: fc.option(fc.nat(4), { freq: 2 }),
    pick: fc.nat(5),
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const { phone, id: first } = await setup();
      const codes = [await phone.showCode(first)];
      const [promised, delivered, sentTwice] = [[], [], []];
      const [sentLists, ranks] = [new Set(), new Map()];

      const share = (id, outcome) => async (file) => {
        if (sentLists.has(id)) sentTwice.push(id);
        await phone.share()(file);
        if (outcome.endsWith('sent')) {
          sentLists.add(id);
          delivered.push(...phone.files.at(-1).names);
        }
        return outcome.split(' ')[0];
      };

      const actions = {
        add: async (id, name) => (await phone.add(id, name)).ok && promised.push(name),
        register: async (_id, name) =>
          (await phone.register(codes.at(-1), name)).ok && promised.push(name),
        async poll(id) {
          const { sync } = phone.device;
          const stop = sync.watch(id, { showCode: true });
          await settle();
          codes.push(sync.state.getState().sessions[id]?.token ?? codes.at(-1));
          stop();
        },
        end: (id, _name, outcome) => phone.device.sender.endAndSend(id, share(id, outcome)),
        send: (id, _name, outcome) => phone.device.sender.send(id, share(id, outcome)),
        anyway: (id, _name, outcome) =>
          phone.device.sender.send(id, share(id, outcome), { anyway: true }),
        answer: (id) => phone.device.sessions.finishSending(id, sentLists.has(id)),
        another: (id) => phone.device.sessions.startAnother(id),
        network: () => phone.setOnline(!phone.online),
        restart: () => phone.start(),
      };

      for (const [at, { action, outcome, killAfter, pick }] of steps.entries()) {
        const { id } = phone.sessions()[pick % phone.sessions().length];
        const kill = phone.killAfter(killAfter ?? Infinity);
        const done = Promise.resolve(actions[action](id, `Person ${at}`, outcome)).then(settle);
        if ((await Promise.race([kill, done])) === 'killed') await phone.start();
        await settle();
        for (const session of phone.sessions()) {
          expect(STATUSES.indexOf(session.status)).toBeGreaterThanOrEqual(
            ranks.get(session.id) ?? 0,
          );
          ranks.set(session.id, STATUSES.indexOf(session.status));
        }
      }

      phone.online = true;
      await phone.start();
      for (const { id } of phone.sessions()) await actions.answer(id);
      for (const { id } of phone.sessions()) await phone.device.sessions.end(id);
      await phone.errandsDone();
      for (const { id } of phone.sessions()) await actions.send(id, '', 'sent');
      phone.kill();

      expect(sentTwice).toEqual([]);
      expect(delivered.filter((name) => promised.includes(name)).sort()).toEqual(promised.sort());
    },
  );
  await fc.assert(property, { numRuns: 300 });
});
