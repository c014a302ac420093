import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, momentOf, weekdayOf } from '@/lib/time/calendar';
import { dateInWindow } from './courses.rules';

afterEach(vi.unstubAllEnvs);

const weekly = (weekday, startTime) => ({ weekday, startTime, durationMin: 60, date: null });
const event = { ...weekly(5, '18:00'), date: '2027-01-11' };

test.each([
  ['UTC', weekly(1, '18:00'), '2027-01-11T17:44:59Z', null],
  ['UTC', weekly(1, '18:00'), '2027-01-11T17:45Z', '2027-01-11'],
  ['UTC', weekly(1, '18:00'), '2027-01-11T19:00Z', null],
  ['UTC', weekly(1, '18:00'), '2027-01-12T18:00Z', null],
  ['Europe/Berlin', weekly(7, '10:00'), '2027-03-28T09:44+02:00', null],
  ['Europe/Berlin', weekly(7, '10:00'), '2027-03-28T09:45+02:00', '2027-03-28'],
  ['America/New_York', weekly(1, '20:00'), '2027-01-11T20:00-05:00', '2027-01-11'],
  ['UTC', weekly(7, '23:30'), '2027-01-11T00:15Z', '2027-01-10'],
  ['UTC', weekly(1, '00:10'), '2027-01-10T23:55Z', '2027-01-11'],
  ['UTC', event, '2027-01-11T17:45Z', '2027-01-11'],
  ['UTC', event, '2027-01-18T18:00Z', null],
])('in %s, %j at %s', (zone, course, now, date) => {
  vi.stubEnv('TZ', zone);
  expect(dateInWindow(course, new Date(now))).toBe(date);
});

test('in any zone, a course is current from 15 minutes before its start until its end', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const times = fc.constantFrom('00:00', '00:10', '02:30', '12:00', '23:59');
  fc.assert(
    fc.property(
      zones,
      fc.nat(730),
      times,
      fc.integer({ min: 15, max: 300 }),
      fc.integer({ min: -60, max: 360 }),
      (zone, day, startTime, durationMin, minutes) => {
        vi.stubEnv('TZ', zone);
        const date = addDays('2027-01-01', day);
        const now = new Date(momentOf(date, startTime).getTime() + minutes * 60_000);
        const course = { ...weekly(weekdayOf(date), startTime), durationMin };
        expect(dateInWindow(course, now)).toBe(
          minutes >= -15 && minutes < durationMin ? date : null,
        );
      },
    ),
    { numRuns: 2000 },
  );
});
