import { expect, test } from 'vitest';
import { sampleCourse } from '../../../dev/sampleData.js';
import { isCurrent, nextDate, reminderFor, sendActions, sessionToOpen } from './sessions.rules';

// Mondays at 18:00; the 4th, 11th and 18th are Mondays.
const course = sampleCourse();
const on = (day, status, more) => ({ date: `2027-01-${day}`, status, count: 1, course, ...more });
const at = (day, time) => new Date(`2027-01-${day}T${time}`);

test.each([
  ['in the window, that date', [on('04', 'open')], at(11, '17:45'), '11', false],
  [
    "after it, today's, even if sent",
    [on(11, 'sent'), on('04', 'open')],
    at(11, '21:00'),
    '11',
    true,
  ],
  [
    'then a past one that is not sent',
    [on(11, 'sent'), on('04', 'ended')],
    at(12, '09:00'),
    '04',
    true,
  ],
  [
    'or was only published',
    [on(11, 'open', { count: 0, published: true })],
    at(12, '09:00'),
    '11',
    true,
  ],
  [
    'but not one that was only looked at',
    [on(11, 'open', { count: 0 })],
    at(12, '09:00'),
    '18',
    false,
  ],
  ['else later today', [], at(11, '09:00'), '11', false],
  ['or next week', [], at(11, '19:00'), '18', false],
])('a tap opens: %s', (_rule, sessions, now, day, exists) => {
  const { date, session } = sessionToOpen(course, sessions, now);
  expect([date, Boolean(session)]).toEqual([`2027-01-${day}`, exists]);
});

test('an ended course is no longer current, nor upcoming', () => {
  expect(isCurrent(course, [on(11, 'open')], at(11, '18:30'))).toBe(true);
  expect(isCurrent(course, [on(11, 'ended')], at(11, '18:30'))).toBe(false);
  expect(nextDate(course, [on(11, 'sent')], at(11, '09:00'))).toBe('2027-01-18');
});

test.each([
  [on(11, 'open'), '18:59', null],
  [on(11, 'open'), '19:00', 'notEnded'],
  [on(11, 'ended'), '18:30', 'notSent'],
  [on('04', 'sent'), '18:30', null],
])('the reminder (%#)', (session, time, reminder) => {
  expect(reminderFor(session, at(11, time))).toBe(reminder);
});

test.each([
  ['open', ['end'], ['end']],
  ['ended', ['send'], ['send', 'again']],
  ['sent', [], ['again']],
])('what an %s session offers with safe mode on and off', (status, safe, unsafe) => {
  const offered = (safeMode) =>
    Object.entries(sendActions({ status }, safeMode)).flatMap(([name, on]) => (on ? name : []));
  expect([offered(true), offered(false)]).toEqual([safe, unsafe]);
});
