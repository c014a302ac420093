import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test, vi } from 'vitest';
import { parseCsv } from '../../../test/support/files.js';
import { EVERY_TYPE, field, NAME } from '../../../test/support/sessions.js';
import { exportFile } from './export.rules';
import { sessionStem, sessionTable } from './table.rules';

vi.stubEnv('TZ', 'America/New_York');

async function setup(fieldSnapshot, rows, format = 'csv') {
  const people = rows.map((values) => ({
    values,
    source: 'qr',
    createdAt: '2027-01-12T01:00:05.000Z',
  }));
  return (await exportFile(sessionTable({ fieldSnapshot }, people), 'list', format)).content;
}

const JOERG = {
  name: 'Jörg "J" Müller',
  email: '',
  phone: '07700900123',
  weight: '72.5',
  member: 'false',
};

test("the spec's CSV, to the byte", async () => {
  expect(await setup(EVERY_TYPE, [JOERG])).toBe(
    '\ufeff"Name","Email","Phone","Weight","Member","Registered at","Source"\r\n' +
      '"Jörg ""J"" Müller","","0770090 0123","72.5","No","2027-01-11 20:00:05","qr"\r\n',
  );
});

test('an empty list is the header alone', async () => {
  expect(await setup([field('=Name')], [])).toBe('\ufeff"\'=Name","Registered at","Source"\r\n');
});

test('the semicolon CSV has decimal commas in numbers only', async () => {
  const text = await setup(
    [NAME, field('Weight', 'number')],
    [{ name: 'J. 1.5', weight: '72.5' }],
    'semicolon',
  );
  expect(text).toContain('"J. 1.5";"72,5";');
});

test("two fields with one label keep their own values, in the snapshot's order", async () => {
  const fields = ['b', 'a'].map((id) => ({ ...field('Phone'), id }));
  expect(await setup(fields, [{ a: 'first', b: 'second' }])).toMatch(
    /"Phone","Phone".*\r\n"second","first"/,
  );
});

test.each([
  ...['=1+1', '+1', '-1', '@SUM(A1)'].map((value) => ['text', value, `'${value}`]),
  ['email', '=a@example.org', "'=a@example.org"],
  ['number', '-3.5', '-3.5'],
  ['number', '=1+1', "'=1+1"],
  ['phone', '+447700900123', '+44770090 0123'],
  ['phone', '+1-555-0123', '+1 555 0123'],
  ['phone', '+ 447700900123', '+ 44770090 0123'],
  ['phone', '+44 7700-900123', '+44 7700-900123'],
  ['phone', '030-123456', '030-123456'],
  ['phone', '-123456', "'-123456"],
  ['phone', '+1+2+3', "'+1+2+3"],
  ['bool', 'true', 'Yes'],
])('a %s of %s is written %s', async (type, value, cell) => {
  expect(parseCsv(await setup([field('A', type)], [{ a: value }]))[1][0]).toBe(cell);
});

test('any text is one record, comes back whole, and is never a formula', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a",;\n\r\t=+-@ ö李😀') });
  await fc.assert(
    fc.asyncProperty(fc.array(text), async (names) => {
      const [, ...rows] = parseCsv(
        await setup(
          [NAME],
          names.map((name) => ({ name })),
        ),
      );
      expect(rows.map(([cell]) => cell.replace(/^'/, ''))).toEqual(names);
      expect(rows.filter(([cell]) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
  );
});

test('a large XLSX has real numbers and dates, text as text, and a frozen header', async () => {
  const rows = [{ name: '=1+1', weight: '007' }, ...Array(1999).fill(JOERG)];
  const bytes = await setup(EVERY_TYPE, rows, 'xlsx');
  const sheet = await readSheet(Buffer.from(bytes));
  const moment = expect.toSatisfy(
    (date) => Math.abs(date - Date.parse('2027-01-11T20:00:05Z')) < 5,
  );
  expect(sheet).toHaveLength(2001);
  expect(sheet[1]).toEqual(['=1+1', null, null, '007', null, moment, 'qr']);
  expect(sheet[2000]).toEqual([JOERG.name, null, '07700900123', 72.5, 'No', moment, 'qr']);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toMatch(
    /<pane [^>]*state="frozen"/,
  );
});

test.each([
  ['U10/U12', 'U10-U12'],
  ['../Ü50 [A|B]: 太極拳', '-Ü50 -A-B-- 太極拳'],
  ['..', 'course'],
  [`a${'😀'.repeat(59)}`, `a${'😀'.repeat(31)}`],
])('the file of %s', (name, stem) => {
  expect(sessionStem({ course: { name }, date: '2027-01-11', number: 1 })).toBe(
    `${stem}_2027-01-11`,
  );
});
