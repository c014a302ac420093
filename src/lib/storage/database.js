import { createStore } from 'zustand/vanilla';
import { createShelf, emptyTables } from './shelf';
import { createTransaction } from './transaction';

/**
 * The device's records in a zustand store. The store only ever shows what is on disk, changes run
 * one at a time across all `tabs`, and none runs before a load has succeeded.
 */
export function createDatabase({ disk, tabs, ids, retryMs = 3000 }) {
  const shelf = createShelf(disk, ids);
  const state = createStore(() => ({
    loaded: false,
    error: null,
    tables: emptyTables(),
    // By record id. A list's people are read when it is first needed.
    people: new Map(),
    unreadable: 0,
    unsaved: false,
  }));

  const unsaved = new Set();
  let queue = Promise.resolve();
  let mustRead = true;
  let retryTimer;

  async function readAll() {
    const { tables, unreadable } = await shelf.readRecords();
    const people = new Map();
    for (const id of state.getState().people.keys()) {
      const kind = ['session', 'roster'].find((candidate) => tables[candidate].has(id));
      const read = kind && (await shelf.readPeople(kind, id));
      if (read && !read.damaged) people.set(id, read.people);
    }
    state.setState({ loaded: true, error: null, tables, people, unreadable });
    mustRead = false;
  }

  async function attempt(job, turn) {
    const { tx, changes } = createTransaction(shelf, state.getState(), turn);
    let settle;
    try {
      const result = await job.work(tx);
      settle = () => job.resolve(result);
    } catch (error) {
      if (error.code === 'newer_data') throw error;
      if (error.code !== 'write_failed') settle = () => job.reject(error);
    }
    if (settle) unsaved.delete(job);
    else unsaved.add(job);
    state.setState({ ...changes(), unsaved: unsaved.size > 0 });
    settle?.();
  }

  async function takeTurn(job, turn) {
    mustRead ||= turn.othersWrote;
    if (mustRead) await readAll();
    for (const next of [...unsaved, job]) await attempt(next, turn);
    clearTimeout(retryTimer);
    if (unsaved.size > 0) retryTimer = setTimeout(refresh, retryMs);
  }

  /**
   * Runs `work(tx)` and resolves once it is saved. If the disk refuses a write, `unsaved` turns
   * true and `work` is run again until it succeeds, so it must be safe to repeat.
   */
  function transact(work) {
    return new Promise((resolve, reject) => {
      queue = queue
        .then(() => tabs.exclusively((turn) => takeTurn({ work, resolve, reject }, turn)))
        .catch((error) => {
          mustRead = true;
          state.setState({ error: error.code === 'newer_data' ? error.code : 'read_failed' });
          reject(error);
        });
    });
  }

  /** Loads, picks up other tabs' changes and retries failed saves. A failure shows in `error`. */
  const refresh = () => transact(() => true).catch(() => false);

  const stopListening = tabs.onWrite(refresh);

  return {
    state,
    transact,
    refresh,
    stop() {
      stopListening();
      clearTimeout(retryTimer);
    },
  };
}
