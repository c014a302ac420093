import { dateInWindow, upcomingDate, windowOn } from '@/features/courses/courses.rules';
import { ascending } from '@/lib/lists';
import { dateOf } from '@/lib/time/calendar';

export const newestFirst = (a, b) => ascending(b.date, a.date) || b.number - a.number;

/** A course's sessions, newest first, which is how the rules below take them. */
export const sessionsOf = (sessions, courseId) =>
  [...sessions].filter((session) => session.courseId === courseId).sort(newestFirst);

/** All lists that share a course and date, newest first. */
export const listsOn = (sessions, { courseId, date }) =>
  sessionsOf(
    [...sessions].filter((session) => session.date === date),
    courseId,
  );

const newestOn = (sessions, date) => sessions.find((session) => session.date === date);
const isOver = (sessions, date) => (newestOn(sessions, date)?.status ?? 'open') !== 'open';
const isUnfinished = ({ status, count, published }) =>
  status !== 'sent' && (count > 0 || published);

export const nextDate = (course, sessions, now) =>
  upcomingDate(course, now, (date) => isOver(sessions, date));

export function isCurrent(course, sessions, now) {
  const date = dateInWindow(course, now);
  return date !== null && !isOver(sessions, date);
}

/** What a tap on a course opens: a date, and its session unless that is still to be started. */
export function sessionToOpen(course, sessions, now) {
  const today = dateOf(now);
  const current = dateInWindow(course, now);
  const leftOver = current
    ? undefined
    : (newestOn(sessions, today) ?? sessions.find((s) => s.date < today && isUnfinished(s)));
  const date = current ?? leftOver?.date ?? nextDate(course, sessions, now);
  return { date, session: leftOver ?? newestOn(sessions, date) };
}

/** `notSent`, `notEnded` or null: what the leader still has to do about a session. */
export function reminderFor(session, now) {
  if (!isUnfinished(session)) return null;
  if (session.status === 'ended') return 'notSent';
  return now >= windowOn(session.date, session.course).closes ? 'notEnded' : null;
}

/** While the file is with the share sheet, the list must stay what was put into it. */
export const isEditable = (session) => session.status !== 'sent' && !session.sending;

/** Ended, but people may still be waiting on the server. */
export const awaitsFinalFetch = (session) =>
  session.status !== 'open' && session.links.some((link) => link.accepted);

export function sendActions({ status }, safeMode) {
  return {
    end: status === 'open',
    send: status === 'ended',
    again: status !== 'open' && !safeMode,
  };
}

export function newLink(ids) {
  return {
    token: ids.token(),
    leaderKey: ids.leaderKey(),
    server: null,
    accepted: false,
    cursor: '0',
    undoable: [],
    removed: [],
  };
}

export const publishedLinks = (links) => links.filter((link) => link.server);

/** What a session on `date` would freeze of its course. */
export function snapshotOf({ id, name, trainer, startTime, durationMin, fields }, date) {
  return {
    courseId: id,
    date,
    course: { name, trainer, startTime, durationMin },
    fieldSnapshot: fields,
  };
}

/** An open, empty session, numbered after the `siblings` that its date has already. */
export function newSession({ courseId, date, course, fieldSnapshot }, { siblings, ids, now }) {
  const link = newLink(ids);
  return {
    id: ids.uuid(),
    courseId,
    date,
    number: (siblings[0]?.number ?? 0) + 1,
    course,
    fieldSnapshot,
    status: 'open',
    createdAt: now.toISOString(),
    endedAt: null,
    sentAt: null,
    sending: false,
    followUp: false,
    replaces: [],
    count: 0,
    joinToken: link.token,
    published: false,
    links: [link],
  };
}

export function ended(session, now) {
  const links = publishedLinks(session.links);
  return { ...session, status: 'ended', endedAt: now.toISOString(), links };
}
