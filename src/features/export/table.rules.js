import { stampOf } from '@/lib/time/calendar';
import { oneLine } from '@/validation/text';

const YES_NO = { true: 'Yes', false: 'No' };
// 60 characters of four bytes each, with a date, would pass a file system's 255 bytes.
const MAX_NAME_UNITS = 64;

/**
 * The one table behind every file. A column has a `label`, a `type` (a field's, or `moment`) and
 * `of(item)`, which gives its cell as stored text.
 */
export function buildTable(columns, items) {
  const cell = ({ type, of }, item) => (type === 'bool' ? YES_NO[of(item)] : of(item)) ?? '';
  return {
    columns: columns.map(({ label, type }) => ({ label, type })),
    rows: items.map((item) => columns.map((column) => cell(column, item))),
  };
}

export const fieldColumns = (fields) =>
  fields.map((field) => ({ ...field, of: ({ values }) => values[field.id] }));

export function sessionTable(session, people) {
  const columns = [
    ...fieldColumns(session.fieldSnapshot),
    { label: 'Registered at', type: 'moment', of: (person) => stampOf(new Date(person.createdAt)) },
    { label: 'Source', type: 'text', of: (person) => person.source },
  ];
  return buildTable(columns, people);
}

/** A course's name without what file systems, or file URLs on Android, refuse. */
export function fileStem(courseName) {
  const stem = oneLine(courseName)
    .slice(0, MAX_NAME_UNITS)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/[/\\:*?"<>|[\]^%]/g, '-')
    .replace(/^[. ]+|[. ]+$/g, '');
  return stem || 'course';
}

export const sessionStem = ({ course, date, number }) =>
  `${fileStem(course.name)}_${date}${number > 1 ? `_${number}` : ''}`;
