import { buildTable, fieldColumns, fileStem } from '@/features/export/table.rules';
import { identityFields } from '@/features/regulars/identity.rules';
import { describePerson } from '@/features/sessions/people.rules';
import { dateOf } from '@/lib/time/calendar';

export const PERIODS = ['all', 'quarter', 'lastQuarter', 'year', 'custom'];

/** The first and last date of a named period. `all` spans the given sessions, newest first. */
export function periodDates(period, sessions, now) {
  const months = (first, count) => ({
    from: dateOf(new Date(now.getFullYear(), first, 1)),
    to: dateOf(new Date(now.getFullYear(), first + count, 0)),
  });
  const quarter = now.getMonth() - (now.getMonth() % 3);
  if (period === 'quarter') return months(quarter, 3);
  if (period === 'lastQuarter') return months(quarter - 3, 3);
  if (period === 'year') return months(0, 12);
  return { from: sessions.at(-1)?.date ?? dateOf(now), to: sessions[0]?.date ?? dateOf(now) };
}

/** Who came on which date. A session that was only looked at is no date. */
export function attendanceOf(regulars, sessions, { from, to }, language) {
  const held = sessions.filter(
    ({ date, count, status }) => date >= from && date <= to && (count > 0 || status !== 'open'),
  );
  const counts = new Map(
    held
      .map(({ date }) => date)
      .sort()
      .map((date) => [date, 0]),
  );
  const people = [];
  for (const regular of regulars) {
    const came = [...regular.dates].filter((date) => counts.has(date));
    came.forEach((date) => counts.set(date, counts.get(date) + 1));
    if (came.length > 0) people.push({ ...regular, total: came.length });
  }
  const { compare } = new Intl.Collator(language);
  return {
    dates: [...counts].map(([date, count]) => ({ date, count })),
    people: people.sort((a, b) => compare(a.name, b.name)),
    total: people.reduce((sum, person) => sum + person.total, 0),
  };
}

/** A row per person and a last row of totals, with a column per date. */
export function attendanceTable({ dates, people, total }, fields) {
  // Someone from before the name fields were replaced has a name but none of today's values.
  const isNamed = ({ values }) => describePerson(identityFields(fields), values).name;
  const names = people.every(isNamed) ? [] : [{ label: 'Person', type: 'text', of: (p) => p.name }];
  const who = [...names, ...fieldColumns(identityFields(fields))];
  const table = buildTable(
    [
      ...who,
      ...dates.map(({ date }) => ({
        label: date,
        type: 'number',
        of: (person) => (person.dates.has(date) ? '1' : ''),
      })),
      { label: 'Total', type: 'number', of: (person) => String(person.total) },
    ],
    people,
  );
  const caption = who.map((_column, index) => (index === 0 ? 'Total' : ''));
  table.rows.push([...caption, ...dates.map(({ count }) => String(count)), String(total)]);
  return table;
}

export const attendanceStem = (course, { from, to }) =>
  `${fileStem(course.name)}_attendance_${from}_${to}`;
