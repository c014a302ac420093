import { manualPerson } from '@/features/sessions/people.rules';
import { withErased } from '@/features/sessions/people.store';
import { openList } from '@/features/sessions/sessions.store';
import { groupInto } from '@/lib/lists';
import { refuse } from '@/lib/results';

export function createRegularsStore({ db, ids, now }) {
  return {
    /** Adds checked `rows` of values to a course's regulars. */
    import(course, rows) {
      const id = ids.uuid();
      const people = rows.map((values) => manualPerson(values, { ids, now: now() }));
      return db.transact(async (tx) => {
        if (!tx.get('course', course.id)) return refuse('session_gone');
        const roster = { id, courseId: course.id, fieldSnapshot: course.fields };
        await tx.put('roster', { ...roster, createdAt: now().toISOString() }, people);
        return { ok: true };
      });
    },

    /** Erases exactly the `rows` that the leader was shown, from sent lists too. */
    forget: (rows) =>
      db.transact(async (tx) => {
        for (const [id, own] of groupInto(rows, (row) => row.list.id)) {
          const kind = tx.get('roster', id) ? 'roster' : 'session';
          const { session: list, people } = await openList(tx, id, kind);
          if (!list) continue;
          const isTheirs = (person) => own.some((row) => row.person.id === person.id);
          const record = list.links ? withErased(list, people.filter(isTheirs)) : list;
          await tx.put(
            kind,
            record,
            people.filter((person) => !isTheirs(person)),
          );
        }
        return { ok: true };
      }),
  };
}
