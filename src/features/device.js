import { createIds } from '@/lib/ids';
import { createDatabase } from '@/lib/storage/database';
import { createBackupStore } from './backup/backup.store';
import { createCourseStore } from './courses/courses.store';
import { createExportStore } from './export/export.store';
import { createMemoryStore } from './registration/registration.store';
import { createRegularsStore } from './regulars/regulars.store';
import { confirmRemovals, createPeopleStore } from './sessions/people.store';
import { createSessionStore, recover } from './sessions/sessions.store';
import { createSettingsStore } from './settings/settings.store';
import { createSyncStore } from './sync/sync.store';

/** All of Hallroll below the screens, built on the parts of one device. */
export function createDevice({
  disk,
  tabs,
  network,
  connect,
  getRandomValues,
  defaultServer,
  now = () => new Date(),
  timing = {},
}) {
  const ids = createIds(getRandomValues);
  const db = createDatabase({ disk, tabs, ids, retryMs: timing.retryMs });
  const parts = { db, ids, now };
  const settings = createSettingsStore({ db, defaultServer });
  const sessions = createSessionStore(parts);
  const sync = createSyncStore({ ...parts, ...timing, network, connect, settings });

  return {
    db,
    ids,
    connect,
    settings,
    sessions,
    sync,
    courses: createCourseStore(parts),
    people: createPeopleStore(parts),
    regulars: createRegularsStore(parts),
    memory: createMemoryStore(parts),
    backup: createBackupStore(parts),
    sender: createExportStore({ sessions, sync, settings }),

    /** Loads and finishes what was cut short. A failure shows in the store; call it again then. */
    start() {
      const loading = db.transact(async (tx) => {
        await recover(tx);
        await confirmRemovals(tx);
        return true;
      });
      sync.start();
      return loading.catch(() => false);
    },

    stop() {
      sync.stop();
      db.stop();
    },
  };
}
