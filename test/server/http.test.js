import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '@/lib/api/httpClient';
import { serve } from '../support/servers.js';
import { COURSE, EVERY_TYPE, field, ids, NAME, publishOn } from '../support/sessions.js';

async function setup({ form, ...options } = {}) {
  const server = await serve(options);
  onTestFinished(server.stop);
  const session = await publishOn(createHttpClient(server.url), form);
  const send = (method, path, body, headers) =>
    fetch(server.url + path, {
      method,
      body: typeof body === 'object' ? JSON.stringify(body) : body,
      headers: {
        authorization: `Bearer ${session.leaderKey}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  return { server, session, send, rows: `/sessions/${session.token}/rows` };
}

const nested = (depth) => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;

test.each([
  ['malformed JSON', '{"values":', 400],
  ['an empty body', '', 400],
  ['null', 'null', 400],
  ['values as a list', '{"values":["Ann"]}', 400],
  ['a number for a text', '{"values":{"name":5}}', 422],
  ['only unknown fields', '{"values":{"other":"Ann"}}', 422],
  ['__proto__', '{"values":{"__proto__":{"name":"Ann"}}}', 422],
  ['deep nesting', `{"values":{"name":${nested(9000)}},"submissionId":"a"}`, 422],
  [
    'deep nesting in an unknown field',
    `{"values":{"name":"A","b":${nested(9000)}},"submissionId":"a"}`,
    201,
  ],
  [
    'NUL and a lone surrogate',
    '{"values":{"name":"A\\u0000\\ud800"},"submissionId":"\\u0000"}',
    201,
  ],
  ['201 characters', { values: { name: 'a'.repeat(201) } }, 422],
  ['a body over 64 KB', { values: { name: 'a'.repeat(70_000) } }, 413],
])('registering with %s', async (_name, body, status) => {
  const { send, rows } = await setup();
  const answer = await send('POST', rows, body);
  expect(answer.status).toBe(status);
  expect(await answer.json()).toHaveProperty(status === 201 ? 'id' : 'error');
});

test.each([
  [
    '31 fields',
    { fields: Array.from({ length: 31 }, (_, at) => field(`F${at}`)) },
    { fields: 'too_many_fields' },
  ],
  [
    'a label of 61',
    { fields: [{ ...NAME, label: 'a'.repeat(61) }] },
    { 'fields.0.label': 'name_too_long' },
  ],
  [
    'a field called __proto__',
    { fields: [{ ...NAME, id: '__proto__' }] },
    { 'fields.0.id': 'invalid' },
  ],
  ['one id twice', { fields: [NAME, NAME] }, { fields: 'invalid' }],
  ['30 February', { course: { ...COURSE, date: '2027-02-30' } }, { 'course.date': 'invalid_date' }],
])('publishing %s is refused', async (_name, changes, fields) => {
  const { session } = await setup();
  expect(await session.publish({ token: ids.token(), ...changes })).toEqual({
    ok: false,
    error: 'invalid_request',
    fields,
  });
});

test('no request gets a 5xx', async () => {
  const { send, session } = await setup({ form: { fields: EVERY_TYPE } });
  const nasty = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\0',
      '\ud800',
      '__proto__',
      'constructor',
      '9'.repeat(19),
      '9'.repeat(400),
      '-1',
      '1e9',
      '0000-01-01',
      '0',
    ),
  );
  const anything = fc.oneof(nasty, fc.jsonValue());
  const or = (good) =>
    fc.oneof({ arbitrary: fc.constant(good), weight: 6 }, { arbitrary: anything, weight: 1 });
  const shaped = (good) =>
    fc.record(Object.fromEntries(Object.entries(good).map(([key, value]) => [key, or(value)])));
  const inUrl = nasty.map((text) => encodeURIComponent(text.toWellFormed()));
  const token = fc.oneof(fc.constant(session.token), inUrl, fc.constant('%E0%A4%A'));
  const values = fc.dictionary(
    fc.oneof(nasty, fc.constantFrom(...EVERY_TYPE.map(({ id }) => id))),
    anything,
  );
  const form = fc.array(
    fc.tuple(
      fc.constantFrom('field.name', 'field.__proto__', 'submissionId', 'remember', 'x'),
      nasty,
    ),
  );
  const formHeaders = {
    'content-type': 'application/x-www-form-urlencoded',
    cookie: 'hallroll_me=%%%',
  };

  const request = fc.oneof(
    fc
      .record({
        token: or(ids.token()),
        course: shaped(COURSE),
        fields: fc.array(shaped(NAME), { maxLength: 2 }),
        removed: fc.array(or('1'), { maxLength: 2 }),
      })
      .map((body) => ['POST', '/sessions', body]),
    fc
      .tuple(token, values, nasty, or('a'))
      .map(([t, rest, name, submissionId]) => [
        'POST',
        `/sessions/${t}/rows`,
        { values: { name, ...rest }, submissionId },
      ]),
    fc.tuple(token, inUrl).map(([t, after]) => ['GET', `/sessions/${t}/rows?after=${after}`]),
    inUrl.map((after) => ['DELETE', `/sessions/${ids.token()}?after=${after}`]),
    fc
      .tuple(fc.constantFrom('/sessions/', '/j/', '/'), token)
      .map((path) => ['GET', path.join('')]),
    fc.tuple(token, fc.json()).map(([t, body]) => ['POST', `/j/${t}`, body]),
    fc
      .tuple(token, form)
      .map(([t, pairs]) => ['POST', `/j/${t}`, `${new URLSearchParams(pairs)}`, formHeaders]),
  );

  await fc.assert(
    fc.asyncProperty(request, async (args) => {
      const answer = await send(...args);
      await answer.arrayBuffer();
      expect(answer.status).toBeLessThan(500);
    }),
    { numRuns: 1200 },
  );
});

test.each(['/health', '/sessions/unknown', '/nowhere'])(
  '%s has the security headers',
  async (path) => {
    const { send } = await setup();
    expect(Object.fromEntries((await send('GET', path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  },
);

test('a hall of 40 behind one address all get in', async () => {
  const { session } = await setup({ rateLimit: 1200 });
  await Promise.all(
    Array.from({ length: 40 }, (_, at) => session.register({ name: `Person ${at}` })),
  );
  expect(await session.names()).toHaveLength(40);
});

test('past the rate limit, registrations wait on the page too, and the leader does not', async () => {
  const { server, session, send, rows } = await setup({ rateLimit: 3 });
  const statuses = [];
  for (const name of 'ABCD') {
    const spoofed = { 'x-forwarded-for': `203.0.113.${statuses.length}` };
    statuses.push((await send('POST', rows, { values: { name } }, spoofed)).status);
  }
  expect(statuses).toEqual([201, 201, 201, 429]);

  const page = await fetch(`${server.url}/j/${session.token}`, {
    method: 'POST',
    body: new URLSearchParams({ 'field.name': 'Eve' }),
  });
  expect(page.status).toBe(429);
  expect(await page.text()).toContain('value="Eve"');
  expect(await session.close()).toEqual({ ok: true });
});

test('behind a trusted proxy, each forwarded address has its own limit', async () => {
  const { send, rows } = await setup({ rateLimit: 1, trustProxy: '127.0.0.1' });
  const from = async (address, name) =>
    (await send('POST', rows, { values: { name } }, { 'x-forwarded-for': address })).status;
  expect([
    await from('203.0.113.1', 'A'),
    await from('203.0.113.2', 'B'),
    await from('203.0.113.1', 'C'),
  ]).toEqual([201, 201, 429]);
});
