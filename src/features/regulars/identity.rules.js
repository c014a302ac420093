import { groupInto } from '@/lib/lists';
import { duplicateKey, fieldKey } from '@/validation/values';

/** The fields that say who someone is: the required ones, or else the first. */
export function identityFields(fields) {
  const required = fields.filter((field) => field.required);
  return required.length > 0 ? required : fields.slice(0, 1);
}

/** Gives the function that names who a row is. Rows that leave the first field empty differ. */
function identityIn(fields) {
  const identity = identityFields(fields).sort((a, b) => (a.id < b.id ? -1 : 1));
  return ({ values }) => duplicateKey(identity, values) || `\0${duplicateKey(fields, values)}`;
}

/** `fields` under the ids of `target`: a field is the same by id, or else by label and type. */
function alignFields(fields, target) {
  const ids = new Set(fields.map((field) => field.id));
  const targetIds = new Set(target.map((field) => field.id));
  const free = groupInto(
    target.filter((field) => !ids.has(field.id)),
    fieldKey,
  );
  return fields.map((field) => {
    const twin = !targetIds.has(field.id) && free.get(fieldKey(field))?.shift();
    return twin ? { ...field, id: twin.id } : field;
  });
}

/** Gives the function that moves values from `fields` to the ids of their `aligned` twins. */
function valueMover(fields, aligned) {
  if (aligned.every((field, index) => field === fields[index])) return (values) => values;
  return (values) => Object.fromEntries(aligned.map(({ id }, at) => [id, values[fields[at].id]]));
}

const sharedFields = (a, b) => a.filter((field) => b.some(({ id }) => id === field.id));

/** Joins the groups of two eras that agree in `fields`, where that leaves no doubt who is who. */
function pairUp(older, newer, fields) {
  if (fields.every((field) => field.type === 'bool')) return;
  const [olderByKey, newerByKey] = [older, newer].map((era) =>
    groupInto(era.groups, (group) => duplicateKey(fields, group.rows[0].values)),
  );
  const taken = new Set(older.groups.map((group) => group.person));
  for (const [key, [group, namesake]] of olderByKey) {
    const matches = newerByKey.get(key);
    if (namesake || matches?.length !== 1 || group.person || taken.has(matches[0].person)) continue;
    group.person = matches[0].person;
  }
}

/**
 * Sorts the rows of a course's `lists` (`{ record, people }`, newest first) into people, each an
 * array of `{ list, person, values }`, newest first, with `values` under the ids of `fields`.
 *
 * Lists with the same required fields form an era. Across eras, rows are compared in the required
 * fields that both have, so a field added in week 5 does not make everyone a new person.
 */
export function rowsByPerson(lists, fields) {
  const aligned = lists.map(({ record, people }, age) => {
    const own = alignFields(record.fieldSnapshot, fields);
    const [move, identityOf] = [valueMover(record.fieldSnapshot, own), identityIn(own)];
    const rows = people.map((person) => {
      const values = move(person.values);
      return { list: record, age, person, values, identity: identityOf({ values }) };
    });
    return { fields: own, identity: identityFields(own), rows };
  });

  const eraKey = ({ identity }) =>
    identity
      .map(({ id }) => id)
      .sort()
      .join();
  const eras = [];
  const people = [];
  for (const members of groupInto(aligned, eraKey).values()) {
    const groups = groupInto(
      members.flatMap(({ rows }) => rows),
      (row) => row.identity,
    );
    const era = { ...members[0], groups: [...groups.values()].map((rows) => ({ rows })) };
    for (const newer of eras) {
      pairUp(era, newer, sharedFields(era.identity, newer.identity));
      const shared = sharedFields(era.fields, newer.fields);
      if (sharedFields(era.identity, shared).some(({ type }) => type !== 'bool'))
        pairUp(era, newer, shared);
    }
    for (const group of era.groups) {
      if (!group.person) people.push((group.person = []));
      group.rows.forEach((row) => group.person.push(row));
    }
    eras.unshift(era);
  }
  return people.map((rows) => rows.sort((a, b) => a.age - b.age));
}

/** For each person with a likely twin in the same session, all the rows of that person. */
export function twinsIn(people, fields) {
  // With every field required, equal rows are duplicates, which never get into a list.
  if (identityFields(fields).length === fields.length) return new Map();
  const twins = [...groupInto(people, identityIn(fields)).values()].filter(
    (rows) => rows.length > 1,
  );
  return new Map(twins.flatMap((rows) => rows.map((person) => [person.id, rows])));
}
