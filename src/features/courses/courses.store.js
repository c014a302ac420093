import { discardSession } from '@/features/sessions/sessions.store';
import { check } from '@/validation/check';
import { courseInputSchema } from '@/validation/course';
import { sortCourses } from './courses.rules';

export const ORDER = 'courses';

export const coursesInOrder = (tx) => sortCourses(tx.all('course'), tx.get('order', ORDER));

export const orderOf = (courses) => ({
  id: ORDER,
  sortIndex: Object.fromEntries(courses.map(({ id }, index) => [id, index])),
});

export const saveOrder = (tx, courses) => tx.put('order', orderOf(courses));

export function createCourseStore({ db, now }) {
  return {
    /** Creates or changes the course `id`. The editor picks the id, so a double tap saves once. */
    async save(id, input) {
      const checked = check(courseInputSchema, input);
      if (!checked.ok) return checked;
      const updatedAt = now().toISOString();
      return db.transact(async (tx) => {
        const known = tx.get('course', id);
        if (!known) await saveOrder(tx, [...coursesInOrder(tx), { id }]);
        await tx.put('course', { id, createdAt: updatedAt, ...known, ...checked.data, updatedAt });
        return { ok: true };
      });
    },

    reorder: (courses) => db.transact((tx) => saveOrder(tx, courses)),

    // The course goes last, so a kill leaves it in the list to be deleted again. Sessions with no
    // server go first, since removing them needs no free space.
    remove: (id) =>
      db.transact(async (tx) => {
        const own = (kind) => tx.all(kind).filter((list) => list.courseId === id);
        for (const roster of own('roster')) await tx.remove('roster', roster.id);
        for (const session of own('session').sort((a, b) => a.links.length - b.links.length)) {
          await discardSession(tx, session);
        }
        await tx.remove('course', id);
      }),
  };
}
