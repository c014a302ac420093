import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { crowd, sampleCourse, sampleDevice } from '../../dev/sampleData.js';
import device1 from '../fixtures/device-1.json';
import { createPhone, DATE, setup, until } from '../support/phone.js';
import { field } from '../support/sessions.js';

function fail() {
  throw new Error('Disk fault');
}
const fullDisk = (_key, value) => value !== null && fail();
const keysOf = (phone, kind) =>
  [...phone.disk.values.keys()].filter((key) => key.includes(`:${kind}:`));

test('data of format 1 opens whole', async () => {
  const phone = createPhone({ stored: Object.entries(device1) });
  phone.online = false;
  await phone.start();
  const { tables, unreadable } = phone.state();
  const sizes = Object.fromEntries(
    Object.entries(tables).map(([kind, table]) => [kind, table.size]),
  );
  expect(sizes).toEqual({
    settings: 1,
    course: 2,
    order: 1,
    session: 2,
    roster: 1,
    discard: 1,
    memory: 1,
  });
  expect(unreadable).toBe(0);
  const [sent, open] = phone.sessions();
  expect([sent.status, open.status, open.links[0].accepted]).toEqual(['sent', 'open', true]);
  expect(await phone.people(sent.id)).toMatchObject([
    {
      source: 'manual',
      values: {
        name: 'Jörg Müller',
        email: 'jörg@example.org',
        phone: '07700900123',
        weight: '72.5',
        member: 'false',
      },
    },
  ]);
  expect(await phone.people(open.id)).toMatchObject([{ source: 'qr', values: { name: '李明' } }]);
  expect(Object.fromEntries(phone.disk.values)).toEqual(device1);
});

test("500 sessions of 25 are all there after a restart, within a browser's 5 MB", async () => {
  const { disk } = await sampleDevice(
    [{ id: 'yoga', weeks: 500, attend: (ago) => crowd(25, ago) }],
    DATE,
  );
  const phone = createPhone({ stored: disk.values });
  await phone.start();
  expect(phone.state().people.size).toBe(0);
  expect(
    (await Promise.all(phone.sessions().map(({ id }) => phone.names(id)))).flat(),
  ).toHaveLength(12_500);
  expect([...disk.values].flat().join('').length * 2).toBeLessThan(5 * 1024 * 1024);
});

test('no value passes 1 MB, and a change rewrites one chunk', async () => {
  const fields = Array.from({ length: 30 }, (_, at) => field(`F${at}`));
  const person = (at) =>
    Object.fromEntries(
      fields.map(({ id }) => [id, String.fromCodePoint(0x20000 + at).repeat(200)]),
    );
  const { phone, id } = await setup({ course: { fields } });
  await phone.device.people.add(
    id,
    Array.from({ length: 130 }, (_, at) => person(at)),
  );
  expect(
    Math.max(...[...phone.disk.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(1e6);

  const written = [];
  phone.disk.beforeWrite = (key, value) => value && written.push(key.split(':')[1]);
  await phone.device.people.remove(id, (await phone.people(id))[50].id);
  await phone.device.people.add(id, [person(500)]);
  expect(written).toEqual(['people', 'session', 'people', 'session']);
});

describe('what cannot be read', () => {
  const newer = (phone) => phone.disk.values.set(keysOf(phone, 'session')[0], '{"format":2}');
  const newKind = (phone) => phone.disk.values.set('hallroll:badge:1', '{"format":2}');

  test.each([
    ['read_failed', () => {}, { beforeRead: fail }],
    ['newer_data', newer, {}],
    ['newer_data', newKind, {}],
  ])('%s is reported, and nothing is written', async (error, spoil, faults) => {
    const { phone, id } = await setup();
    await phone.add(id, 'Ann');
    spoil(phone);
    const before = new Map(phone.disk.values);
    expect(await phone.start(faults)).toBe(false);
    await expect(phone.device.courses.save('judo', sampleCourse())).rejects.toMatchObject({
      code: error,
    });
    expect(phone.state().error).toBe(error);
    expect(phone.disk.values).toEqual(before);
  });

  test('people that fail to load are not replaced by the next one added', async () => {
    const { phone, id } = await setup();
    await phone.add(id, 'Ann');
    await phone.start();
    phone.disk.beforeRead = fail;
    await expect(phone.add(id, 'Bo')).rejects.toMatchObject({ code: 'read_failed' });
    phone.disk.beforeRead = () => {};
    await phone.add(id, 'Bo');
    expect(await phone.names(id)).toEqual(['Ann', 'Bo']);
  });

  test.each(['order', 'course', 'session', 'people'])(
    'a corrupt %s value is reported and kept',
    async (kind) => {
      const { phone, id } = await setup();
      await phone.add(id, 'Ann Lee');
      const [key] = keysOf(phone, kind);
      const corrupt = phone.disk.values.get(key).slice(0, -3);
      phone.disk.values.set(key, corrupt);

      await phone.start();
      const next = await phone.device.sessions.start('yoga', DATE);
      await phone.add(next.id, 'Bo');
      await phone.device.courses.save('judo', sampleCourse());
      expect(kind === 'people' ? phone.session(id).damaged : phone.state().unreadable === 1).toBe(
        true,
      );

      await phone.start();
      expect([...phone.disk.values.values()].join()).toContain('Ann Lee');
      const backup = JSON.parse((await phone.device.backup.create()).content);
      expect(Object.values(backup.unreadable)).toContain(corrupt);
    },
  );

  test('registrations in a corrupt chunk are fetched again before the server erases them', async () => {
    const { phone, id } = await setup();
    await phone.register(await phone.showCode(id), 'Ann');
    await phone.collect(id, 1);
    phone.setOnline(false);
    await phone.device.sessions.end(id);
    phone.disk.values.set(keysOf(phone, 'people')[0], '[');
    phone.online = true;
    await phone.start();
    await phone.errandsDone();
    expect(await phone.names(id)).toEqual(['Ann']);
  });
});

describe('a full disk', () => {
  test('is shown, changes nothing, and the save goes through once there is room', async () => {
    const { phone, id } = await setup();
    await phone.add(id, 'Ann');
    const before = new Map(phone.disk.values);
    phone.disk.beforeWrite = (key, value) => key.includes(':session:') && fullDisk(key, value);
    const adding = phone.add(id, 'Bo');
    await until(() => phone.state().unsaved);
    expect(phone.disk.values).toEqual(before);
    expect(await phone.names(id)).toEqual(['Ann']);

    phone.disk.beforeWrite = () => {};
    await adding;
    expect(phone.state().unsaved).toBe(false);
    await phone.start();
    expect(await phone.names(id)).toEqual(['Ann', 'Bo']);
  });

  test('still lets a session be deleted to make room', async () => {
    const { phone, id } = await setup();
    phone.disk.beforeWrite = fullDisk;
    phone.device.settings.update({ safeMode: false });
    await phone.device.sessions.remove(id);
    expect(keysOf(phone, 'session')).toEqual([]);
  });

  test('keeps the server from erasing rows that are not saved', async () => {
    const { phone, id } = await setup();
    await phone.register(await phone.showCode(id), 'Ann');
    const [link] = phone.session(id).links;
    phone.disk.beforeWrite = (key, value) => key.includes(':people:') && fullDisk(key, value);
    const ending = phone.device.sender.endAndSend(id, phone.share('sent'));
    await until(() => phone.state().unsaved);
    await sleep(50);
    expect((await phone.server.rows(link)).rows).toHaveLength(1);

    phone.disk.beforeWrite = () => {};
    await ending;
    expect(phone.files[0].names).toEqual(['Ann']);
  });
});
