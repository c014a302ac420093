import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { attendanceOf, attendanceTable, periodDates } from '@/features/attendance/attendance.rules';
import { addDays } from '@/lib/time/calendar';
import { EMAIL, field, NAME } from '../../../test/support/sessions.js';
import { cameLastTime, regularsOf } from './regulars.rules';

const PHONE = field('Phone', 'phone', true);
const dateOfWeek = (week) => addDays('2027-01-04', 7 * week);

const list = (week, fieldSnapshot, ...rows) => ({
  record: {
    date: dateOfWeek(week),
    createdAt: '',
    fieldSnapshot,
    count: rows.length,
    status: 'sent',
  },
  people: rows.map((values, at) => ({ id: `${week}-${at}`, values })),
});
const counts = (lists, fields) =>
  regularsOf(lists, fields).map(({ name, dates }) => `${name} ${dates.size}`);

test('the same required values are one person, most frequent first, with the latest answers', () => {
  const fields = [NAME, EMAIL];
  const regulars = regularsOf(
    [
      list(0, fields, { name: 'Ann', email: '' }, { name: 'BO', email: 'old@example.org' }),
      list(1, fields, { name: 'Bo', email: 'new@example.org' }),
    ],
    fields,
  );
  expect(regulars.map(({ values }) => values)).toEqual([
    { name: 'Bo', email: 'new@example.org' },
    { name: 'Ann', email: '' },
  ]);
  expect(cameLastTime(regulars, dateOfWeek(5))).toEqual([regulars[0]]);
  expect(cameLastTime(regulars, dateOfWeek(1))).toEqual(regulars);
});

test('with nothing required the first field decides, unless it is empty', () => {
  const fields = [field('Name'), EMAIL];
  const rows = (email) => [
    { name: 'Ann', email },
    { name: '', email },
  ];
  expect(
    counts([list(0, fields, ...rows('b@x.org')), list(1, fields, ...rows('c@x.org'))], fields),
  ).toEqual(['Ann 2', 'b@x.org 1', 'c@x.org 1']);
});

test('a field that was renamed, or removed and made again, still carries over', () => {
  const remade = { ...NAME, id: 'again' };
  const lists = [
    list(0, [NAME], { name: 'Ann' }),
    list(1, [{ ...remade, label: 'Who' }], { again: 'Ann' }),
  ];
  expect(counts(lists, [remade])).toEqual(['Ann 2']);
});

test('namesakes told apart by a new required field are never guessed at', () => {
  const later = list(
    1,
    [NAME, PHONE],
    { name: 'Ann', phone: '111111' },
    { name: 'Ann', phone: '222222' },
  );
  expect(counts([list(0, [NAME], { name: 'Ann' }), later], [NAME, PHONE])).toEqual([
    'Ann 1',
    'Ann 1',
    'Ann 1',
  ]);
  const withPhone = list(0, [NAME, { ...PHONE, required: false }], {
    name: 'Ann',
    phone: '222222',
  });
  expect(counts([withPhone, later], [NAME, PHONE])).toEqual(['Ann 2', 'Ann 1']);
});

test('attendance equals a plain count, however the required fields change', () => {
  const CONSENT = field('Consent', 'bool', true);
  const session = fc.record({
    week: fc.nat(8),
    extra: fc.subarray([PHONE, EMAIL, CONSENT]),
    came: fc.uniqueArray(fc.nat(9)),
  });
  fc.assert(
    fc.property(fc.array(session, { maxLength: 14 }), (sessions) => {
      const lists = sessions.map(({ week, extra, came }) => {
        const fields = [NAME, ...extra];
        const all = (n) => ({
          name: `P${n}`,
          phone: `12345${n}`,
          email: `${week}@example.org`,
          consent: 'true',
        });
        return list(
          week,
          fields,
          ...came.map((n) => Object.fromEntries(fields.map(({ id }) => [id, all(n)[id]]))),
        );
      });
      const visits = new Set(
        sessions
          .filter(({ week }) => week >= 2)
          .flatMap(({ week, came }) => came.map((n) => `P${n} ${week}`)),
      );

      const period = { from: dateOfWeek(2), to: dateOfWeek(8) };
      const attendance = attendanceOf(
        regularsOf(lists, [NAME]),
        lists.map(({ record }) => record),
        period,
      );
      const { rows } = attendanceTable(attendance, [NAME]);
      expect(rows.pop().at(-1)).toBe(String(visits.size));
      for (const row of rows) {
        expect(Number(row.at(-1))).toBe(
          [...visits].filter((visit) => visit.startsWith(row[0])).length,
        );
      }
    }),
    { numRuns: 500 },
  );
});

test('last quarter, seen from January, is in last year', () => {
  expect(periodDates('lastQuarter', [], new Date(2027, 0, 31))).toEqual({
    from: '2026-10-01',
    to: '2026-12-31',
  });
});
