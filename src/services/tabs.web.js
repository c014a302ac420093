import { openDB } from 'idb';

// Tabs take turns through an IndexedDB transaction, which unlike Web Locks exists on plain http.
// Another tab's writes reach localStorage a moment late, so each writer leaves a stamp in both
// places, and the next one waits until the two agree.
const STAMP = 'hallroll-turn';
const MAX_WAITS = 2000;

let opening;
let lastSeen;

function openTurns() {
  opening ??= openDB('hallroll-tabs', 1, {
    upgrade: (database) => database.createObjectStore('turns'),
    terminated: () => (opening = undefined),
  });
  return opening;
}

function leaveStamp(store) {
  const stamp = Math.random().toFixed(12);
  try {
    localStorage.setItem(STAMP, stamp);
    lastSeen = stamp;
  } catch {
    // Full storage. The stamps now differ, which also tells the other tabs to read again.
  }
  return store.put(stamp, STAMP);
}

async function exclusively(work) {
  const database = await openTurns();
  const { store } = database.transaction('turns', 'readwrite', { durability: 'relaxed' });
  // A transaction ends when it has no request left, so waiting means asking again.
  const ask = async () => (await store.get(STAMP)) ?? null;

  const stamp = await ask();
  const othersWrote = stamp !== lastSeen;
  const isBehind = () => othersWrote && stamp !== null && localStorage.getItem(STAMP) !== stamp;
  for (let waits = 0; waits < MAX_WAITS && isBehind(); waits += 1) await ask();
  lastSeen = stamp;

  const turn = { othersWrote, wrote: false };
  const working = work(turn);
  let done = false;
  Promise.allSettled([working]).then(() => (done = true));
  do await ask();
  while (!done);
  if (turn.wrote) await leaveStamp(store);
  return working;
}

export const tabs = {
  exclusively: (work) =>
    exclusively(work).catch((error) => {
      opening = undefined;
      throw error;
    }),

  onWrite(listener) {
    const onStorage = ({ key }) => key === STAMP && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
