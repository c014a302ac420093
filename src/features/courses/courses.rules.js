import { ascending } from '@/lib/lists';
import { addDays, dateOf, momentOf, weekdayOf } from '@/lib/time/calendar';

const MINUTE = 60_000;
const OPENS_BEFORE = 15 * MINUTE;

/** From 15 minutes before the start until the end, in epoch milliseconds. */
export function windowOn(date, { startTime, durationMin }) {
  const start = momentOf(date, startTime).getTime();
  return { opens: start - OPENS_BEFORE, closes: start + durationMin * MINUTE };
}

/** The course's first date on or after `from`. A one-off event only ever has its own. */
function firstDateFrom(course, from) {
  return course.date ?? addDays(from, (course.weekday - weekdayOf(from) + 7) % 7);
}

/** The date whose window is open at `now`, or null. It may be yesterday or tomorrow. */
export function dateInWindow(course, now) {
  const date = firstDateFrom(course, addDays(dateOf(now), -1));
  const { opens, closes } = windowOn(date, course);
  return now >= opens && now < closes ? date : null;
}

/** The first date whose window is still to open and that is not `isOver` already. */
export function upcomingDate(course, now, isOver) {
  let date = firstDateFrom(course, dateOf(now));
  while (!course.date && (now >= windowOn(date, course).opens || isOver(date))) {
    date = addDays(date, 7);
  }
  return date;
}

/** Courses in the user's order. One that was never dragged comes last. */
export function sortCourses(courses, order) {
  const place = (course) => order?.sortIndex[course.id] ?? Number.MAX_SAFE_INTEGER;
  return [...courses].sort((a, b) => place(a) - place(b) || ascending(a.createdAt, b.createdAt));
}

export const blankField = (id, label = '') => ({ id, label, type: 'text', required: false });

export function blankCourse(now, nameField) {
  return {
    name: '',
    trainer: '',
    weekday: weekdayOf(dateOf(now)),
    date: null,
    startTime: '18:00',
    durationMin: 60,
    recipient: null,
    fields: [{ ...nameField, required: true }],
  };
}

/** Stands in for a course whose own record is unreadable, so that its sessions stay in reach. */
export function courseFromSession({ courseId, course, date, fieldSnapshot, createdAt }) {
  return {
    ...course,
    id: courseId,
    weekday: weekdayOf(date),
    date: null,
    recipient: null,
    fields: fieldSnapshot,
    createdAt,
    updatedAt: createdAt,
  };
}
