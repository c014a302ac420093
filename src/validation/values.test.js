import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkValue, duplicateKey, FIELD_TYPES } from './values';

const required = (type, typed) => checkValue({ type, required: true }, typed);

test.each([
  ['text', " Zoë O'Neil-Nguyễn ", "Zoë O'Neil-Nguyễn"],
  ['text', 'Jo\u0308rg', 'Jörg'],
  ['text', '𠮷'.repeat(200), '𠮷'.repeat(200)],
  ['text', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['text', 'Ann "Annie"\r\nLee', 'Ann "Annie"\nLee'],
  ['email', 'ann@club.photography', 'ann@club.photography'],
  ['email', 'ann@example.org ', 'ann@example.org'],
  ['email', "jörg.o'neil+yoga@müller.de", "jörg.o'neil+yoga@müller.de"],
  ['phone', '\u202a+44\u00a07700\u2011900123\u202c', '+44 7700-900123'],
  ['email', 'ann@xn--mller-kva.de', 'ann@müller.de'],
  ['phone', '123456', '123456'],
  ['number', '72,5', '72.5'],
  ['number', '0', '0'],
  ['number', '−0,125', '-0.125'],
  ['bool', 'false', 'false'],
])('a %s of %j is accepted', (type, typed, value) => {
  expect(required(type, typed)).toEqual({ value });
});

test.each([
  ['text', ' \u00a0\u200b\n', 'required'],
  ['text', 'a'.repeat(201), 'too_long'],
  ...[
    'ann',
    'ann@example',
    'a b@example.org',
    'a@@example.org',
    'a..b@example.org',
    'a@example..org',
  ].map((typed) => ['email', typed, 'invalid_email']),
  ...['12345', '1'.repeat(21), '(030) 123456', '++++++'].map((typed) => [
    'phone',
    typed,
    'invalid_phone',
  ]),
  ...['abc', '0x10', 'Infinity', '1.2.3', '12kg'].map((typed) => [
    'number',
    typed,
    'invalid_number',
  ]),
  ['number', '1,234', 'ambiguous_number'],
  ['bool', 'maybe', 'invalid_bool'],
])('a %s of %j is refused', (type, typed, error) => {
  expect(required(type, typed)).toEqual({ error });
});

test('a checked value is storable, and checking it again changes nothing', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'019 ,.+-@a\0\n\u0308\u202a\u00a0', '\ud800', '\udc00') }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FIELD_TYPES), typed, (type, text) => {
      const { value = '' } = checkValue({ type }, text);
      expect(value.isWellFormed() && !value.includes('\0')).toBe(true);
      expect(checkValue({ type }, value)).toEqual({ value });
    }),
    { numRuns: 3000 },
  );
});

test('values that only run together alike are no duplicates', () => {
  const fields = [{ id: 'a' }, { id: 'b' }];
  expect(duplicateKey(fields, { a: 'x\ny', b: 'z' })).not.toBe(
    duplicateKey(fields, { a: 'x', b: 'y\nz' }),
  );
});
