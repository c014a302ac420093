import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHttpClient } from '@/lib/api/httpClient';
import { isLaterRow } from '@/validation/protocol';
import { noDatabase } from './support/postgres.js';
import { serve } from './support/servers.js';
import { COURSE, EMAIL, EVERY_TYPE, field, ids, NAME, publishOn } from './support/sessions.js';

const refused = (error) => ({ ok: false, error });

const IMPLEMENTATIONS = [
  ['the PostgreSQL store', { standIn: false }, ({ store }) => store],
  ['the HTTP client', {}, ({ url }) => createHttpClient(url)],
  ['the stand-in', { standIn: true }, ({ store }) => store],
];

for (const [name, options, apiOf] of IMPLEMENTATIONS) {
  describe.skipIf(options.standIn === false && noDatabase)(`The five calls on ${name}`, () => {
    let server, api;
    const setup = (changes) => publishOn(api, changes);
    beforeAll(async () => void (api = apiOf((server = await serve(options)))));
    afterAll(() => server.stop());

    test('publishing again is safe and never changes the fields', async () => {
      const session = await setup();
      await session.register({ name: 'Ann' });
      expect((await session.publish({ fields: [field('Other')] })).ok).toBe(true);
      expect(await session.form()).toEqual({ ok: true, course: COURSE, fields: [NAME, EMAIL] });
      expect(await session.names()).toEqual(['Ann']);
    });

    test.each([
      [undefined, 'key_missing'],
      [ids.leaderKey(), 'key_wrong'],
    ])(
      'with only the token nobody reads, changes or closes the list (%#)',
      async (leaderKey, error) => {
        const session = await setup();
        const { id } = await session.register({ name: 'Ann' });
        expect(await session.rows({ leaderKey })).toEqual(refused(error));
        expect(await session.publish({ leaderKey, removed: [id] })).toEqual(refused(error));
        expect(await session.close({ leaderKey })).toEqual(refused(error));
        expect((await session.register({ name: 'Bo' })).ok).toBe(true);
        expect(await session.names()).toEqual(['Ann', 'Bo']);
      },
    );

    test('stores what people really type, cleaned, and drops unknown fields', async () => {
      const session = await setup({ fields: EVERY_TYPE.map((f) => ({ ...f, required: true })) });
      const stored = {
        name: "Zoë O'Neil-Nguyễn 李明",
        email: 'ann@club.photography',
        phone: '+44 7700 900123',
        weight: '72.5',
        member: 'false',
      };
      await session.register({
        ...stored,
        email: 'ann@club.photography ',
        phone: '\u202a+44\u00a07700\u00a0900123\u202c',
        weight: '72,5',
        other: 'x',
      });
      await session.register({ ...stored, name: 'A\0\ud800', weight: '0' });
      const { rows } = await session.rows();
      expect(rows.map((row) => row.values)).toEqual([
        stored,
        { ...stored, name: 'A\ufffd', weight: '0' },
      ]);
      expect(Math.abs(Date.parse(rows[0].createdAt) - Date.now())).toBeLessThan(600_000);
    });

    test('names each wrong field', async () => {
      const session = await setup();
      expect(await session.register({ name: ' ', email: 'ann' })).toEqual({
        ...refused('invalid_values'),
        fields: { name: 'required', email: 'invalid_email' },
      });
    });

    test('refuses a duplicate in any spelling, but not in another session', async () => {
      const [session, other] = [await setup(), await setup()];
      const spellings = ['Jörg Strauß', ' JO\u0308RG   STRAUSS ', 'jörg strauss'];
      const answers = await Promise.all(
        spellings.map((spelling) => session.register({ name: spelling }, ids.uuid())),
      );
      expect(answers.filter(({ ok }) => !ok)).toEqual([refused('duplicate'), refused('duplicate')]);
      expect((await other.register({ name: spellings[0] })).ok).toBe(true);
    });

    test('a retry gets its first id, at once, when closed and when erased', async () => {
      const session = await setup();
      const submission = ids.uuid();
      const retry = () => session.register({ name: 'Ann' }, submission);
      const [first, second] = await Promise.all([retry(), retry()]);
      expect(second).toEqual({ ok: true, id: first.id });
      await session.close({ after: '0' });
      expect(await retry()).toEqual(first);
      await session.close({ after: first.id });
      await session.close({ after: first.id });
      expect(await retry()).toEqual(first);
      expect(await session.register({ name: 'Bo' }, submission)).toEqual(refused('closed'));
    });

    test('one submission id with other values is another person', async () => {
      const session = await setup();
      for (const child of ['Ann', 'Bo']) await session.register({ name: child }, 'parent');
      expect(await session.names()).toEqual(['Ann', 'Bo']);
    });

    test('takes 2,000 people, whom a cursor reads in order while they arrive, and no more', async () => {
      const session = await setup();
      let next = 0;
      const writers = Array.from({ length: 25 }, async () => {
        while (next < 2000) await session.register({ name: `Person ${next++}` });
      });
      let writing = true;
      Promise.all(writers).then(() => (writing = false));
      const seen = ['0'];
      for (let more = true; more;) {
        more = writing;
        const { rows } = await session.rows({ after: seen.at(-1) });
        expect(rows.length).toBeLessThanOrEqual(200);
        seen.push(...rows.map(({ id }) => id));
        more ||= rows.length > 0;
      }
      expect(seen.slice(1).filter((id, at) => isLaterRow(id, seen[at]))).toHaveLength(2000);
      expect((await session.rows()).rows).toHaveLength(200);
      expect(await session.register({ name: 'One more' })).toEqual(refused('session_full'));
      await session.publish({ removed: [seen[1]] });
      expect((await session.register({ name: 'One more' })).ok).toBe(true);
    });

    test('a removed person can register again, under a later id', async () => {
      const session = await setup();
      const first = await session.register({ name: 'Ann' }, 'same');
      await session.publish({ removed: [first.id] });
      expect(await session.names()).toEqual([]);
      expect(isLaterRow((await session.register({ name: 'Ann' }, 'same')).id, first.id)).toBe(true);
    });

    test('closing keeps rows that were not fetched, and then erases', async () => {
      const session = await setup();
      const ann = await session.register({ name: 'Ann' });
      const bo = await session.register({ name: 'Bo' });
      expect(await session.close({ after: ann.id })).toEqual(refused('rows_waiting'));
      expect(await session.register({ name: 'Cy' })).toEqual(refused('closed'));
      expect(await session.names()).toEqual(['Ann', 'Bo']);
      expect(await session.close({ after: bo.id })).toEqual({ ok: true });
      for (const call of [session.rows, session.form, session.publish]) {
        expect(await call()).toEqual(refused('closed'));
      }
    });

    test('closing without a cursor discards everything', async () => {
      const session = await setup();
      await session.register({ name: 'Ann' });
      expect(await session.close()).toEqual({ ok: true });
      expect(await session.rows()).toEqual(refused('closed'));
    });

    test('an unknown token looks closed, and once closed never opens', async () => {
      const session = await setup();
      const token = ids.token();
      expect(await api.form({ token })).toEqual(refused('closed'));
      expect(await session.rows({ token })).toEqual(refused('closed'));
      expect(await session.close({ token, after: '0' })).toEqual({ ok: true });
      expect(await session.publish({ token })).toEqual(refused('closed'));
    });

    test('a waiting poll gets the row that arrives, or nothing when time is up', async () => {
      const session = await setup();
      const waiting = session.rows({ wait: 5 });
      await sleep(100);
      const { id } = await session.register({ name: 'Ann' });
      expect((await waiting).rows).toMatchObject([{ id }]);
      expect(await session.rows({ after: id, wait: 0.1 })).toEqual({ ok: true, rows: [] });
    });
  });
}
