import { refuse } from '@/lib/results';
import { check } from '@/validation/check';
import { recipientSchema } from '@/validation/course';
import { serverAddress } from '@/validation/links';

export const SETTINGS = 'device';

const DEFAULTS = {
  safeMode: true,
  defaultRecipient: null,
  server: null,
  exportFormat: 'csv',
  appearance: 'system',
  language: 'system',
  codeKind: 'app',
};

export const settingsOf = (record) => ({ ...DEFAULTS, ...record });

export function createSettingsStore({ db, defaultServer }) {
  const read = () => settingsOf(db.state.getState().tables.settings.get(SETTINGS));

  const update = (changes) =>
    db.transact(async (tx) => {
      await tx.put('settings', { ...tx.get('settings', SETTINGS), ...changes, id: SETTINGS });
      return { ok: true };
    });

  return {
    defaultServer,
    read,
    update,
    server: () => read().server ?? defaultServer,

    async setRecipient(typed) {
      const { ok, data, fields } = check(recipientSchema, typed);
      return ok ? update({ defaultRecipient: data }) : refuse(fields['']);
    },

    /** An empty address goes back to the build's own. */
    async setServer(typed) {
      const server = serverAddress(typed);
      if (!server && typed.trim()) return refuse('invalid_server');
      return update({ server: server === defaultServer ? null : server });
    },
  };
}
