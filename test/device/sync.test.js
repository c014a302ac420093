import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient } from '@/lib/api/httpClient';
import { createStandIn } from '../../dev/standIn.js';
import { DATE, SERVER, setup, until } from '../support/phone.js';
import { ids } from '../support/sessions.js';

/** A session whose code has been shown, with `names` waiting on the server. */
async function published(...names) {
  const { phone, id } = await setup({
    course: { trainer: 'Mara', recipient: 'office@example.org' },
  });
  const token = await phone.showCode(id);
  for (const name of names) await phone.register(token, name);
  const { leaderKey } = phone.session(id).links[0];
  const onServer = async () =>
    (await phone.server.rows({ token, leaderKey })).rows?.length ?? 'erased';
  return { phone, id, token, leaderKey, onServer };
}

describe('publishing', () => {
  test('is saved before the first request, and sends neither trainer, recipient nor people', async () => {
    const { phone, id } = await setup({
      course: { trainer: 'Mara', recipient: 'office@example.org' },
    });
    await phone.add(id, 'By Hand');
    const { publish } = phone.server;
    const seen = [];
    phone.server.publish = (request) => {
      seen.push([phone.session(id).published, JSON.stringify(request)]);
      return publish(request);
    };
    await phone.showCode(id);
    expect(seen).toEqual([[true, expect.not.stringMatching(/Mara|office@|By Hand/)]]);
  });

  test('a mistyped server can be mended, and an accepted one is remembered', async () => {
    const [right, wrong] = [createStandIn(), createStandIn()];
    wrong.faults.fail = true;
    const { phone, id } = await setup({
      server: right,
      connect: (address) => (address === SERVER ? wrong : right),
    });
    const stop = phone.device.sync.watch(id, { showCode: true });
    await until(() => phone.device.sync.state.getState().sessions[id]?.error);
    stop();

    await phone.device.settings.setServer('right.test');
    const token = await phone.showCode(id);
    await phone.device.settings.setServer('');
    expect(await phone.showCode(id)).toBe(token);
    await phone.register(token, 'Ann');
    await phone.collect(id, 1);
  });

  test('a wiped server gets the same code again, and a closed code is replaced', async () => {
    const { phone, id, token, leaderKey } = await published();
    Object.assign(phone.server, createStandIn());
    phone.device.sync.watch(id);
    await until(async () => (await phone.server.form({ token })).ok);

    await phone.server.close({ token, leaderKey });
    await until(() => phone.session(id).joinToken !== token);
    await until(async () => (await phone.register(phone.session(id).joinToken, 'Ann')).ok);
    await phone.collect(id, 1);
    expect(await phone.names(id)).toEqual(['Ann']);
  });

  test('a server that only ever answers 410 is not hammered', async () => {
    const { phone, id } = await setup({ timing: { pollMs: 60_000, wait: 0 } });
    await phone.showCode(id);
    phone.server.faults.gone = true;
    const publish = vi.spyOn(phone.server, 'publish');
    phone.device.sync.watch(id);
    await sleep(200);
    expect(publish).toHaveBeenCalledTimes(2);
  });
});

describe('merging', () => {
  test('someone added by hand who also registers is on the list once', async () => {
    const { phone, id } = await published('ann  LEE', 'Bo');
    await phone.add(id, 'Ann Lee');
    await phone.collect(id, 2);
    expect(await phone.people(id)).toMatchObject([
      { values: { name: 'Ann Lee' }, source: 'manual', remoteRowId: expect.any(String) },
      { values: { name: 'Bo' }, source: 'qr' },
    ]);
  });

  test('a removal reaches the server only once Undo has passed', async () => {
    const { phone, id, token, onServer } = await published('Ann', 'Bo');
    await phone.collect(id, 2);
    const [ann] = await phone.people(id);
    phone.device.sync.watch(id);

    const mistake = await phone.device.people.remove(id, ann.id);
    await sleep(60);
    expect([await phone.names(id), await onServer()]).toEqual([['Bo'], 2]);
    await mistake.undo();
    expect(await phone.names(id)).toEqual(['Ann', 'Bo']);

    await (await phone.device.people.remove(id, ann.id)).confirm();
    await phone.errandsDone();
    expect(await onServer()).toBe(1);
    await phone.register(token, 'Ann');
    await phone.collect(id, 2);
  });

  test('a slow answer does not bring a removed person back', async () => {
    const { phone, id } = await published('Ann');
    phone.server.faults.delayMs = 150;
    const stop = phone.device.sync.watch(id);
    phone.server.faults.delayMs = 0;
    await phone.collect(id, 1);
    await phone.device.people.remove(id, (await phone.people(id))[0].id);
    await sleep(250);
    stop();
    expect(await phone.names(id)).toEqual([]);
  });
});

describe('ending', () => {
  test('someone who registers between the final fetch and the erasure is in the file', async () => {
    const { phone, id, token, onServer } = await published('Ann');
    const { close } = phone.server;
    phone.server.close = (request) => phone.register(token, 'Last').then(() => close(request));
    await phone.device.sender.endAndSend(id, phone.share('sent'));
    expect(phone.files).toEqual([{ name: `Yoga_${DATE}.csv`, names: ['Ann', 'Last'] }]);
    expect(await onServer()).toBe('erased');
    expect(phone.session(id)).toMatchObject({ status: 'sent', links: [] });
  });

  test('registration closes even if every fetch finds a new row', async () => {
    const { phone, id, token } = await published();
    const fetchRows = phone.server.rows;
    let fetchCount = 0;
    phone.server.rows = async (request) => {
      fetchCount += 1;
      await phone.register(token, `Person ${fetchCount}`);
      return fetchRows(request);
    };

    await phone.device.sender.endAndSend(id, phone.share('sent'));

    expect(phone.files).toMatchObject([{ names: ['Person 1'] }]);
  });

  test('the final fetch reads every page', async () => {
    const names = Array.from({ length: 2000 }, (_, at) => `Person ${at}`);
    const { phone, id } = await published(...names);
    await phone.device.sender.endAndSend(id, phone.share('sent'));
    expect(phone.files[0].names).toEqual(names);
  });

  test('a double tap ends and sends once', async () => {
    const { phone, id } = await published('Ann');
    await Promise.all([1, 2].map(() => phone.device.sender.endAndSend(id, phone.share('sent'))));
    expect(phone.files).toHaveLength(1);
  });

  test.each([
    ['cancelled', { status: 'ended', sending: false }],
    ['unknown', { status: 'ended', sending: true }],
    ['sent', { status: 'sent', sending: false }],
  ])(
    'offline and never published, it sends at once; a share that is %s',
    async (outcome, expected) => {
      const { phone, id } = await setup();
      phone.setOnline(false);
      await phone.device.sender.endAndSend(id, phone.share(outcome));
      await phone.start();
      expect(phone.files).toHaveLength(1);
      expect(phone.session(id)).toMatchObject(expected);
    },
  );

  test('offline and published, it waits and finishes by itself, also after a restart', async () => {
    const { phone, id, onServer } = await published('Ann');
    phone.setOnline(false);
    expect((await phone.device.sender.endAndSend(id, phone.share('sent'))).error).toBe(
      'rows_waiting',
    );
    await phone.start();
    phone.setOnline(true);
    await phone.errandsDone();
    expect([phone.files, await phone.names(id), await onServer()]).toEqual([[], ['Ann'], 'erased']);
  });

  test.each([
    [true, { name: `Yoga_${DATE}_2.csv`, names: ['Late'] }],
    [false, { name: `Yoga_${DATE}.csv`, names: ['Ann', 'Late'] }],
  ])('after Send anyway, late rows wait for the answer (sent: %s)', async (wasSent, nextFile) => {
    const { phone, id } = await published('Ann', 'Late');
    await phone.add(id, 'Ann');
    phone.setOnline(false);
    await phone.device.sessions.end(id);
    await phone.device.sender.send(id, phone.share('unknown'), { anyway: true });
    phone.setOnline(true);
    await phone.device.sync.finish(id);
    await phone.device.sessions.finishSending(id, wasSent);
    await phone.errandsDone();

    for (const list of phone.sessions())
      await phone.device.sender.send(list.id, phone.share('sent'));
    expect(phone.files).toEqual([{ name: `Yoga_${DATE}.csv`, names: ['Ann'] }, nextFile]);
  });

  test('another list takes over an unsent one, with those still on the server', async () => {
    const { phone, id, token } = await published('Waiting');
    await phone.add(id, 'Ann');
    phone.setOnline(false);
    await phone.device.sessions.end(id);
    const next = await phone.device.sessions.startAnother(id);
    phone.setOnline(true);
    await phone.errandsDone();
    expect(phone.sessions()).toMatchObject([{ id: next.id, status: 'open', number: 1 }]);
    expect(await phone.names(next.id)).toEqual(['Ann', 'Waiting']);
    expect(await phone.showCode(next.id)).not.toBe(token);
  });

  test('another list stands beside a sent one', async () => {
    const { phone, id } = await published('Ann');
    await phone.device.sender.endAndSend(id, phone.share('sent'));
    const next = await phone.device.sessions.startAnother(id);
    await phone.device.sender.endAndSend(next.id, phone.share('sent'));
    expect(phone.files[1]).toEqual({ name: `Yoga_${DATE}_2.csv`, names: [] });
    expect(await phone.names(id)).toEqual(['Ann']);
  });

  test('a course deleted offline is erased from the server later, and leaves nothing behind', async () => {
    const { phone, id, onServer } = await published('Ann');
    await phone.add(id, 'By Hand');
    phone.setOnline(false);
    await phone.device.courses.remove('yoga');
    await phone.start();
    expect(await onServer()).toBe(1);
    phone.setOnline(true);
    await phone.errandsDone();
    expect(await onServer()).toBe('erased');
    expect([...phone.disk.values.keys()]).toEqual(['hallroll:order:courses']);
  });
});

test.each([
  ['a 500', (reply) => reply.writeHead(500).end()],
  ['a 429', (reply) => reply.writeHead(429).end('{"error":"rate_limited"}')],
  ['a Wi-Fi login page', (reply) => reply.end('<html>Log in</html>')],
  ["someone else's JSON", (reply) => reply.end('{"status":"ok"}')],
  ["a proxy's 403", (reply) => reply.writeHead(403).end('Forbidden')],
  ["a proxy's 410", (reply) => reply.writeHead(410).end('{"error":"Gone"}')],
  ['silence', () => {}],
])('%s counts as unreachable for every call', async (_name, answer) => {
  const server = createServer((_request, reply) => answer(reply)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const client = createHttpClient(`http://127.0.0.1:${server.address().port}`, { timeoutMs: 200 });
  for (const call of Object.values(client)) {
    expect(await call({ token: ids.token() })).toEqual({ ok: false, error: 'unreachable' });
  }
});
