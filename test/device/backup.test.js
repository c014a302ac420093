import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { readBackup } from '@/features/backup/backup.rules';
import { sampleCourse } from '../../dev/sampleData.js';
import { createPhone, setup } from '../support/phone.js';

const backUp = async (phone) => (await phone.device.backup.create()).content;
const restore = (phone, text) => phone.device.backup.restore(readBackup(text).backup);
const lists = (phone) =>
  Promise.all(phone.sessions().map(async ({ id, status }) => [status, await phone.names(id)]));
const sample = await readFile('test/fixtures/backup-1.json', 'utf8');

async function newPhoneFrom(text, server) {
  const phone = createPhone({ server });
  await phone.start();
  await restore(phone, text);
  return phone;
}

test('a backup of format 1 restores whole, and twice is the same as once', async () => {
  const phone = await newPhoneFrom(sample);
  await restore(phone, `\ufeff${sample.replaceAll('\n', '\r\n')}`);
  await phone.start();
  expect(JSON.parse(await backUp(phone))).toEqual({
    ...JSON.parse(sample),
    createdAt: expect.any(String),
  });
});

test.each([
  ['backup_foreign', 'Name\nAnn'],
  ['backup_foreign', '{"courses":[]}'],
  ['backup_foreign', 'null'],
  ['backup_damaged', sample.slice(0, 900)],
  ['backup_damaged', sample.replace('"sent"', '"posted"')],
  ['backup_damaged', JSON.stringify({ ...JSON.parse(sample), courses: [] })],
  ['backup_damaged', sample.replace('"count": 1', '"count": 2')],
  ['backup_damaged', sample.replace('"name": "Jörg Müller",', '')],
  ['backup_newer', JSON.stringify({ ...JSON.parse(sample), format: 2 })],
])('%s (%#)', (error, text) => {
  expect(readBackup(text)).toEqual({ ok: false, error });
});

test('an older backup drops nothing and moves no status back', async () => {
  const { phone, id } = await setup();
  await phone.add(id, 'Ann');
  await phone.device.settings.update({ safeMode: false });
  const older = await backUp(phone);
  await phone.add(id, 'Bo');
  await phone.device.settings.update({ safeMode: true });
  await phone.device.courses.save('yoga', sampleCourse({ name: 'Yin' }));
  await phone.device.courses.save('judo', sampleCourse({ name: 'Judo' }));
  await phone.device.sender.endAndSend(id, phone.share('sent'));

  await restore(phone, older);
  expect(await lists(phone)).toEqual([['sent', ['Ann', 'Bo']]]);
  expect([...phone.state().tables.course.values()]).toMatchObject([
    { name: 'Yin' },
    { name: 'Judo' },
  ]);
  expect(phone.device.settings.read().safeMode).toBe(true);
});

test('a restored open session collects the people waiting on the server', async () => {
  const { phone: old, id } = await setup();
  const token = await old.showCode(id);
  await old.register(token, 'Ann');
  await old.collect(id, 1);
  const text = await backUp(old);
  await old.register(token, 'Bo');

  const phone = await newPhoneFrom(text, old.server);
  await phone.device.sender.endAndSend(id, phone.share('sent'));
  expect(phone.files[0].names).toEqual(['Ann', 'Bo']);
});

test('whoever is missing from the copy that was sent is still to be sent', async () => {
  const { phone: old, id } = await setup();
  await old.add(id, 'Ann');
  const phone = await newPhoneFrom(await backUp(old));
  await phone.add(id, 'Bo');
  await old.device.sender.endAndSend(id, old.share('sent'));

  await restore(phone, await backUp(old));
  await restore(phone, await backUp(old));
  expect(await lists(phone)).toEqual([
    ['sent', ['Ann']],
    ['ended', ['Bo']],
  ]);
});

test('a list that was replaced is not doubled, whichever side replaced it', async () => {
  const { phone, id } = await setup();
  await phone.add(id, 'Ann');
  const other = await newPhoneFrom(await backUp(phone));
  await other.add(id, 'Bo');
  await phone.device.sessions.end(id);
  await phone.device.sessions.startAnother(id);

  const [replaced, original] = [await backUp(phone), await backUp(other)];
  await restore(phone, original);
  await restore(other, replaced);
  expect(await lists(phone)).toEqual([['open', ['Ann', 'Bo']]]);
  expect(await lists(other)).toEqual([['open', ['Ann', 'Bo']]]);
});
