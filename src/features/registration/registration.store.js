import { remember } from '@/validation/inputs';

export const MEMORY = 'me';

/** "Remember me on this phone". */
export function createMemoryStore({ db }) {
  return {
    keep: (fields, values) =>
      db.transact((tx) => {
        const answers = remember(tx.get('memory', MEMORY)?.answers, fields, values);
        return tx.put('memory', { id: MEMORY, answers });
      }),
    forget: () => db.transact((tx) => tx.remove('memory', MEMORY)),
  };
}
