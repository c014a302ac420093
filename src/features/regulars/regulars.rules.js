import { describePerson } from '@/features/sessions/people.rules';
import { ascending } from '@/lib/lists';
import { dateOf } from '@/lib/time/calendar';
import { rowsByPerson } from './identity.rules';

// An import has no date of its own.
const recency = ({ date, createdAt }) => `${date ?? dateOf(new Date(createdAt))} ${createdAt}`;

/** A course's sessions and imports, as `[kind, record]`. */
export function listsOf(tables, courseId) {
  return ['session', 'roster'].flatMap((kind) =>
    [...tables[kind].values()]
      .filter((list) => list.courseId === courseId)
      .map((list) => [kind, list]),
  );
}

/**
 * Everyone in a course's `lists` (`{ record, people }`), most frequent first, each with their
 * `rows`, the `dates` they came on, and their latest `values` for `fields`.
 */
export function regularsOf(lists, fields, language) {
  const newestFirst = lists
    .map((list) => [recency(list.record), list])
    .sort(([a], [b]) => ascending(b, a))
    .map(([, list]) => list);
  const { compare } = new Intl.Collator(language);
  return rowsByPerson(newestFirst, fields)
    .map((rows) => {
      const latest = ({ id }) => [id, rows.find((row) => id in row.values)?.values[id] ?? ''];
      return {
        id: rows.at(-1).person.id,
        name: describePerson(rows[0].list.fieldSnapshot, rows[0].person.values).name,
        values: Object.fromEntries(fields.map(latest)),
        dates: new Set(rows.map((row) => row.list.date).filter(Boolean)),
        rows,
      };
    })
    .sort((a, b) => b.dates.size - a.dates.size || compare(a.name, b.name));
}

export const notIn = (session, regulars) =>
  regulars.filter(({ rows }) => !rows.some((row) => row.list.id === session.id));

/** Those who came on the last date before `date` that anyone came on. */
export function cameLastTime(regulars, date) {
  let last = '';
  for (const { dates } of regulars) {
    for (const came of dates) if (came < date && came > last) last = came;
  }
  return regulars.filter(({ dates }) => dates.has(last));
}
