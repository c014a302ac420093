import { twinsIn } from '@/features/regulars/identity.rules';
import { refuse } from '@/lib/results';
import { LIMITS } from '@/validation/limits';
import { checkValues } from '@/validation/values';
import { combine, keyIn, manualPerson, newcomersAmong } from './people.rules';
import { isEditable } from './sessions.rules';
import { openList } from './sessions.store';

const rowIdsOf = (people) => people.map((person) => person.remoteRowId).filter(Boolean);

/** Moves row ids to a link's `undoable` or `removed` queue, or with no `queue` out of both. */
function requeue(session, rowIds, queue) {
  const others = (queued) => queued.filter((id) => !rowIds.includes(id));
  const links = session.links.map((link) => {
    const next = { ...link, undoable: others(link.undoable), removed: others(link.removed) };
    return queue && link.server ? { ...next, [queue]: [...next[queue], ...rowIds] } : next;
  });
  return { ...session, links };
}

/** Queues the server's erasure of people who are gone for good. */
export const withErased = (session, people) => requeue(session, rowIdsOf(people), 'removed');

/** Ends the chance to undo, for all removals or those in `only`, so that the server is told. */
export async function confirmRemovals(tx, only) {
  for (const session of tx.all('session')) {
    const undoable = new Set(session.links.flatMap((link) => link.undoable));
    const due = [...undoable].filter((id) => !only || only.includes(id));
    if (due.length > 0) await tx.put('session', requeue(session, due, 'removed'));
  }
}

export function createPeopleStore({ db, ids, now }) {
  /** `change` gives a refusal, or the next `people` and perhaps the next `session`. */
  const edit = (sessionId, change) =>
    db.transact(async (tx) => {
      const list = await openList(tx, sessionId);
      if (!list.session) return refuse('session_gone');
      if (!isEditable(list.session)) return refuse('already_sent');
      const { session = list.session, people, ...result } = change(list);
      if (people) await tx.put('session', session, people);
      return { ok: true, ...result };
    });

  /** Adds those of the typed people who are not on the list yet. */
  const add = (sessionId, typedPeople) =>
    edit(sessionId, ({ session, people }) => {
      if (session.status !== 'open') return refuse('not_open');
      const checked = typedPeople.map((typed) => checkValues(session.fieldSnapshot, typed));
      const invalid = checked.find(({ ok }) => !ok);
      if (invalid) return invalid;
      const arrivals = checked.map(({ values }) => manualPerson(values, { ids, now: now() }));
      const added = newcomersAmong(arrivals, people, session);
      if (added.length === 0) return refuse('duplicate');
      if (people.length + added.length > LIMITS.people) return refuse('session_full');
      return { people: [...people, ...added], added: added.length };
    });

  const update = (sessionId, personId, typed) =>
    edit(sessionId, ({ session, people }) => {
      const checked = checkValues(session.fieldSnapshot, typed);
      if (!checked.ok) return checked;
      const person = people.find(({ id }) => id === personId);
      if (!person) return refuse('person_gone');
      const keyOf = keyIn(session.fieldSnapshot);
      if (people.some((other) => other !== person && keyOf(other) === keyOf(checked))) {
        return refuse('duplicate');
      }
      return { people: people.map((p) => (p === person ? { ...p, values: checked.values } : p)) };
    });

  /** Puts `[index, person]` pairs back as they were, except where that would double someone. */
  const putBack = (sessionId, places) =>
    edit(sessionId, ({ session, people }) => {
      const originals = places.map(([, person]) => person);
      const restored = people.filter(({ id }) => !originals.some((person) => person.id === id));
      for (const [index, person] of places) {
        restored.splice(index, 0, ...newcomersAmong([person], restored, session));
      }
      return { session: requeue(session, rowIdsOf(originals)), people: restored };
    });

  const placesOf = (people, personIds) =>
    [...people.entries()].filter(([, { id }]) => personIds.includes(id));

  /** Gives `undo()`, and `confirm()` for when the offer to undo has passed. */
  const remove = (sessionId, personId) =>
    edit(sessionId, ({ session, people }) => {
      const places = placesOf(people, [personId]);
      if (places.length === 0) return refuse('person_gone');
      const rowIds = rowIdsOf([places[0][1]]);
      return {
        session: requeue(session, rowIds, 'undoable'),
        people: people.filter(({ id }) => id !== personId),
        undo: () => putBack(sessionId, places),
        confirm: () => db.transact((tx) => confirmRemovals(tx, rowIds)),
      };
    });

  /** Makes one row of a person and their twins. Gives `undo()`. */
  const merge = (sessionId, personId) =>
    edit(sessionId, ({ session, people }) => {
      const twins = twinsIn(people, session.fieldSnapshot).get(personId) ?? [];
      const personIds = twins.map(({ id }) => id);
      const places = placesOf(people, personIds);
      if (places.length < 2) return refuse('person_gone');
      const rest = people.filter(({ id }) => !personIds.includes(id));
      const one = places.map(([, person]) => person).reduce(combine);
      rest.splice(places[0][0], 0, ...newcomersAmong([one], rest, session));
      return { people: rest, undo: () => putBack(sessionId, places) };
    });

  /** Reads the people of `[kind, id]` lists into the store. */
  const load = (lists) =>
    db.transact(async (tx) => {
      for (const [kind, id] of lists) await tx.people(kind, id);
    });

  return { load, add, update, remove, merge };
}
