import { expect, test } from 'vitest';
import { listsOf, regularsOf } from '@/features/regulars/regulars.rules';
import { crowd, SAMPLE_FIELDS, sampleCourse } from '../../dev/sampleData.js';
import { DATE, setup } from '../support/phone.js';
import { field } from '../support/sessions.js';

test('a duplicate is refused, also from a double tap or an edit', async () => {
  const { phone, id } = await setup();
  const taps = await Promise.all([phone.add(id, 'Ann Lee'), phone.add(id, 'ann  lee')]);
  expect(taps.map(({ error }) => error)).toEqual([undefined, 'duplicate']);
  await phone.add(id, 'Bo');
  const [, bo] = await phone.people(id);
  expect((await phone.device.people.update(id, bo.id, { name: 'Ann Lee' })).error).toBe(
    'duplicate',
  );
  await phone.device.people.update(id, bo.id, { name: 'BO' });
  expect(await phone.names(id)).toEqual(['Ann Lee', 'BO']);
});

test('the 2,001st person is told that the list is full', async () => {
  const { phone, id } = await setup();
  expect((await phone.device.people.add(id, crowd(2000))).ok).toBe(true);
  expect((await phone.add(id, 'One more')).error).toBe('session_full');
});

test('people can be edited until the list is sent', async () => {
  const { phone, id } = await setup();
  await phone.add(id, 'An');
  const [person] = await phone.people(id);
  await phone.device.sessions.end(id);
  expect((await phone.add(id, 'Bo')).error).toBe('not_open');
  await phone.device.people.update(id, person.id, { name: 'Ann' });
  await phone.device.sender.send(id, phone.share('sent'));
  expect(phone.files[0].names).toEqual(['Ann']);
  expect((await phone.device.people.remove(id, person.id)).error).toBe('already_sent');
});

test('editing a course changes only sessions that start later', async () => {
  const { phone, id } = await setup();
  const fields = [...SAMPLE_FIELDS, field('Mat')];
  await phone.device.courses.save('yoga', sampleCourse({ name: 'Yin', fields }));
  expect(await phone.device.sessions.start('yoga', DATE)).toEqual({ ok: true, id });
  const next = await phone.device.sessions.start('yoga', '2027-01-18');
  expect(phone.session(id)).toMatchObject({
    course: { name: 'Yoga' },
    fieldSnapshot: SAMPLE_FIELDS,
  });
  expect(phone.session(next.id)).toMatchObject({ course: { name: 'Yin' }, fieldSnapshot: fields });
});

test('merging twins keeps the answers of both, and can be undone', async () => {
  const { phone, id } = await setup();
  await phone.device.people.add(id, [
    { name: 'Ann', member: 'true' },
    { name: 'Bo' },
    { name: 'Ann', email: 'ann@example.org' },
  ]);
  const before = await phone.people(id);
  const { undo } = await phone.device.people.merge(id, before[2].id);
  expect((await phone.people(id)).map(({ values }) => values)).toEqual([
    { name: 'Ann', email: 'ann@example.org', member: 'true' },
    before[1].values,
  ]);
  await undo();
  expect(await phone.people(id)).toEqual(before);
});

test('forgetting someone erases them from sent lists, imports, the disk and the server', async () => {
  const { phone, id } = await setup();
  await phone.add(id, 'Ann Lee', 'Bo');
  await phone.device.sender.endAndSend(id, phone.share('sent'));
  await phone.device.regulars.import({ id: 'yoga', fields: SAMPLE_FIELDS }, [{ name: 'ANN LEE' }]);
  const next = await phone.device.sessions.start('yoga', '2027-01-18');
  await phone.register(await phone.showCode(next.id), 'ann lee');
  await phone.collect(next.id, 1);

  const { tables, people } = phone.state();
  const lists = listsOf(tables, 'yoga').map(([, record]) => ({
    record,
    people: people.get(record.id),
  }));
  const [ann] = regularsOf(lists, SAMPLE_FIELDS);
  expect(ann.rows).toHaveLength(3);
  await phone.device.regulars.forget(ann.rows);
  await phone.errandsDone();

  expect([...phone.disk.values.values()].join()).not.toMatch(/ann lee/i);
  expect(await phone.names(id)).toEqual(['Bo']);
  expect((await phone.server.rows(phone.session(next.id).links[0])).rows).toEqual([]);
});
