import { foldText } from '@/validation/text';
import { duplicateKey } from '@/validation/values';

// People and snapshots never change in place, so a key is worked out once.
const keysBySnapshot = new WeakMap();

/** Gives the function that names a person's values in `fields`; duplicates get the same name. */
export function keyIn(fields) {
  if (!keysBySnapshot.has(fields)) keysBySnapshot.set(fields, new WeakMap());
  const keys = keysBySnapshot.get(fields);
  return ({ values }) => {
    let key = keys.get(values);
    if (key === undefined) keys.set(values, (key = duplicateKey(fields, values)));
    return key;
  };
}

/** Those of `arrivals` who are not among `people`, by id, by server row or by their values. */
export function newcomersAmong(arrivals, people, { fieldSnapshot }) {
  const keyOf = keyIn(fieldSnapshot);
  const [ids, keys] = [new Set(), new Set()];
  function note(person) {
    ids.add(person.id).add(person.remoteRowId ?? person.id);
    return keys.add(keyOf(person));
  }
  people.forEach(note);
  const isKnown = (person) =>
    ids.has(person.id) || ids.has(person.remoteRowId) || keys.has(keyOf(person));
  return arrivals.filter((person) => !isKnown(person) && note(person));
}

/** Adds people from the server. One who equals a listed person only gives that person a row id. */
export function mergeArrivals(people, arrivals, session) {
  const keyOf = keyIn(session.fieldSnapshot);
  const merged = new Set(people.map((person) => person.remoteRowId));
  const unseen = arrivals.filter((arrival) => !merged.has(arrival.remoteRowId));
  const rowIds = new Map(unseen.map((arrival) => [keyOf(arrival), arrival.remoteRowId]));
  const linked = people.map((person) => {
    const remoteRowId = rowIds.get(keyOf(person));
    return remoteRowId ? { ...person, remoteRowId } : person;
  });
  return [...linked, ...newcomersAmong(unseen, people, session)];
}

export function manualPerson(values, { ids, now }) {
  return {
    id: ids.uuid(),
    values,
    source: 'manual',
    createdAt: now.toISOString(),
    remoteRowId: null,
  };
}

/** Two rows as one: the first row's place and time, and the later answer where both gave one. */
export function combine(first, second) {
  const given = Object.entries(second.values).filter(([, value]) => value);
  return {
    ...first,
    values: { ...first.values, ...Object.fromEntries(given) },
    remoteRowId: second.remoteRowId ?? first.remoteRowId,
  };
}

/** The fields that a person is called by: the leading required text fields, else the first answer. */
function namingFields(fields, values) {
  const answered = fields.filter((field) => field.type !== 'bool' && values[field.id]);
  const texts = answered.filter((field) => field.type === 'text');
  const names = texts.filter((field) => field.required).slice(0, 2);
  return names.length > 0 ? names : [...texts, ...answered].slice(0, 1);
}

/** A person's name, and the fields that they answered besides. */
export function describePerson(fields, values) {
  const naming = namingFields(fields, values);
  return {
    name: naming.map((field) => values[field.id]).join(' '),
    others: fields.filter((field) => values[field.id] && !naming.includes(field)),
  };
}

const searchable = (text) =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
const searchTexts = new WeakMap();

/** Those whose values hold every word of `query`, whatever the case or accents. */
export function searchPeople(people, query) {
  const words = searchable(query).split(' ').filter(Boolean);
  if (words.length === 0) return people;
  return people.filter(({ values }) => {
    if (!searchTexts.has(values)) {
      const typed = Object.values(values).filter((value) => value !== 'true' && value !== 'false');
      searchTexts.set(values, searchable(typed.join(' ')));
    }
    return words.every((word) => searchTexts.get(values).includes(word));
  });
}

export const SORT_ORDERS = ['joined', 'newest', 'name'];

export function sortPeople(people, order, fields, language) {
  if (order === 'joined') return people;
  if (order === 'newest') return [...people].reverse();
  const { compare } = new Intl.Collator(language);
  return people
    .map((person) => [describePerson(fields, person.values).name, person])
    .sort(([a], [b]) => compare(a, b))
    .map(([, person]) => person);
}
