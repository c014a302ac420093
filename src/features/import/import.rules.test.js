import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { EMAIL, EVERY_TYPE, field, NAME } from '../../../test/support/sessions.js';
import { previewImport } from './import.rules';
import { readSheet } from './sheet.rules';

function setup(text, fields = [NAME, EMAIL], regulars = []) {
  const sheet = readSheet(text, fields);
  return sheet.ok ? previewImport(sheet, fields, regulars) : sheet;
}
const valuesIn = (...args) =>
  setup(...args).people.map((values) => Object.values(values).filter(Boolean).join('|'));

test('however a sheet is saved, it gives the same people', () => {
  const way = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    bom: fc.constantFrom('', '\ufeff'),
    letters: fc.constantFrom('toUpperCase', 'toLowerCase', 'trim'),
    above: fc.subarray([
      ['Yoga, spring; 2027'],
      [''],
      ['Members', '', '', '', ''],
      ['Trainer:', 'Mara'],
    ]),
    between: fc.subarray([[''], ['', '', '', '', ''], ['  ']]),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  });
  fc.assert(
    fc.property(way, ({ bom, letters, above, between, order, ...format }) => {
      const [header, ...rows] = [
        EVERY_TYPE.map(({ label }) => label[letters]()),
        ['Müller, Jörg', 'jörg@example.org', '07700900123', '72,5', 'Ja'],
        ['Ann "Annie"; Lee', '', "'+447700900123", '0', 'no'],
      ].map((row) => order.map((column) => row[column]));
      const text =
        bom +
        Papa.unparse(
          [...above, header, ...between, rows[0], ...between, rows[1], ...between],
          format,
        );
      expect(valuesIn(text, EVERY_TYPE)).toEqual([
        'Müller, Jörg|jörg@example.org|07700900123|72.5|true',
        'Ann "Annie"; Lee|+447700900123|0|false',
      ]);
    }),
    { numRuns: 300 },
  );
});

test.each([
  [
    'a list from a chat',
    '1. Ann Lee\n2) Bo\n- Müller, Jörg\n• 李明',
    ['Ann Lee', 'Bo', 'Müller, Jörg', '李明'],
  ],
  [
    'one column with commas',
    'Participants\nName\nLee, Ann\nMüller, Jörg',
    ['Lee, Ann', 'Müller, Jörg'],
  ],
  [
    'cells without a header',
    'ann@example.org\tAnn\nbo@example.org\tBo',
    ['Ann|ann@example.org', 'Bo|bo@example.org'],
  ],
  [
    'a chat where one gave an address',
    'Ann\nBo, bo@example.org\nCy',
    ['Ann', 'Bo|bo@example.org', 'Cy'],
  ],
  [
    'German headers',
    'sep=;\nNr.;Name;Vorname;E-Mail-Adresse\n1;Lee;Ann;ann@example.org',
    ['Ann Lee|ann@example.org'],
  ],
  ['a header that comes again', 'Name,Email\nAnn,\nName,Email\nBo,', ['Ann', 'Bo']],
])('%s', (_name, text, people) => {
  expect(valuesIn(text)).toEqual(people);
});

test('two columns with one header go into two fields with that label', () => {
  const fields = [NAME, ...['a', 'b'].map((id) => ({ ...field('Phone', 'phone'), id }))];
  expect(valuesIn('Name,Phone,Phone\nAnn,111111,222222', fields)).toEqual(['Ann|111111|222222']);
});

test('each row that fails is listed with its number and reason', () => {
  const text =
    'Name;Weight\nAnn;1\n\n;2\nJ\ufffdrg;\nJÃ¶rg;\nLee;Ann;3\nBo;1.234\nCy;1,234\nANN;1\nOld;\n---\nTotal;9';
  const { people, failures, known } = setup(
    text,
    [NAME, field('Weight', 'number')],
    [{ values: { name: 'Old' } }],
  );
  expect([people.length, known]).toEqual([1, 2]);
  expect(failures.map(({ number, error }) => `${number} ${error}`)).toEqual([
    '4 required',
    '5 import_garbled',
    '6 import_garbled',
    '7 import_extra_cells',
    '8 import_ambiguous_number',
    '9 ambiguous_number',
    '13 import_totals',
  ]);
});

test.each(['1,250.75', '1.250,75', '1 250,75', '１２５０．７５'])('the number %s', (number) => {
  expect(valuesIn(`Name;Weight\nAnn;${number}`, EVERY_TYPE)).toEqual(['Ann|1250.75']);
});

const names = (count) =>
  `Name\n${Array.from({ length: count }, (_, at) => `Person ${at}\n\n`).join('')}`;

test('2,000 rows are taken', () => {
  expect(setup(names(2000)).people).toHaveLength(2000);
});

test.each([
  ['import_too_many', names(2001)],
  ['import_too_large', 'a'.repeat(2 * 1024 * 1024 + 1)],
  ['import_too_wide', 'a;'.repeat(200)],
  ['import_not_text', 'N\0a\0m\0e\0'],
  ['import_quotes', 'Name,Email\n"Ann,\nBo,'],
  ['import_empty', 'Name,Email\n,\n'],
  ['import_empty', ''],
])('%s (%#)', (error, text) => {
  expect(setup(text)).toMatchObject({ ok: false, error });
});
