/**
 * What a store sees while it has its turn. Each `put` and `remove` is on disk when it resolves;
 * `changes()` gives the state to show for it.
 */
export function createTransaction(shelf, state, turn) {
  const tables = { ...state.tables };
  let people = state.people;

  function edit(kind) {
    if (tables[kind] === state.tables[kind]) tables[kind] = new Map(tables[kind]);
    return tables[kind];
  }

  function editPeople() {
    if (people === state.people) people = new Map(people);
    return people;
  }

  const tx = {
    get: (kind, id) => tables[kind].get(id),
    all: (kind) => [...tables[kind].values()],
    leftovers: shelf.readLeftovers,

    async people(kind, id) {
      if (people.has(id)) return people.get(id);
      const record = tx.get(kind, id);
      if (!record) return [];
      const read = await shelf.readPeople(kind, id);
      if (read.damaged) {
        // Reading the server's rows from the start brings back whoever it still holds.
        const links = record.links?.map((link) => ({ ...link, cursor: '0' }));
        await tx.put(kind, { ...record, links, damaged: true }, read.people);
      }
      editPeople().set(id, read.people);
      return read.people;
    },

    async put(kind, record, itsPeople) {
      const saved = itsPeople ? { ...record, count: itsPeople.length } : record;
      await shelf.save(kind, saved, itsPeople);
      turn.wrote = true;
      edit(kind).set(saved.id, saved);
      if (itsPeople) editPeople().set(saved.id, itsPeople);
      return saved;
    },

    async remove(kind, id) {
      if (!tx.get(kind, id)) return;
      await shelf.remove(kind, id);
      turn.wrote = true;
      edit(kind).delete(id);
      editPeople().delete(id);
    },
  };

  return { tx, changes: () => ({ tables: turn.wrote ? tables : state.tables, people }) };
}
