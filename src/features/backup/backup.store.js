import { coursesInOrder, saveOrder } from '@/features/courses/courses.store';
import { newcomersAmong } from '@/features/sessions/people.rules';
import { addToFollowUp, openList, recover } from '@/features/sessions/sessions.store';
import { SETTINGS } from '@/features/settings/settings.store';
import { backupFile, mergeCourse, mergeSession } from './backup.rules';

async function withPeople(tx, kind) {
  const lists = [];
  for (const { id } of tx.all(kind)) {
    const { session, people } = await openList(tx, id, kind);
    lists.push({ ...session, people });
  }
  return lists;
}

/** The id of the device's copy of a session: itself, what replaced it, or what it replaced. */
function copyOnDevice(tx, session, successors) {
  if (tx.get('session', session.id)) return session.id;
  if (session.status !== 'sent' && successors.has(session.id)) return successors.get(session.id);
  return session.replaces.find(
    (id) => tx.get('session', id) && tx.get('session', id).status !== 'sent',
  );
}

export function createBackupStore({ db, ids, now }) {
  async function restoreSessions(tx, sessions) {
    const successors = new Map(
      tx.all('session').flatMap(({ id, replaces }) => replaces.map((replaced) => [replaced, id])),
    );
    // Later lists of a date come first, so that nobody on them is taken for late.
    for (const { people, ...session } of [...sessions].sort((a, b) => b.number - a.number)) {
      await tx.remove('discard', session.id);
      const mine = await openList(tx, copyOnDevice(tx, session, successors));
      const merged = mine.session ? mergeSession(mine, { session, people }) : { session, people };
      if (merged.late?.length > 0) await addToFollowUp(tx, mine.session, merged.late, { ids, now });
      await tx.put('session', merged.session, merged.people);
    }
    await recover(tx);
  }

  return {
    create: () =>
      db.transact(async (tx) => {
        const contents = {
          settings: tx.get('settings', SETTINGS),
          courses: coursesInOrder(tx),
          sessions: await withPeople(tx, 'session'),
          rosters: await withPeople(tx, 'roster'),
          unreadable: await tx.leftovers(),
        };
        return backupFile(contents, now());
      }),

    /** Merges a checked backup by id. Cut short, it leaves a part merged and can be run again. */
    restore: (backup) =>
      db.transact(async (tx) => {
        const added = backup.courses.filter(({ id }) => !tx.get('course', id));
        await saveOrder(tx, [...coursesInOrder(tx), ...added]);
        for (const course of backup.courses) {
          await tx.put('course', mergeCourse(tx.get('course', course.id), course));
        }
        for (const { people, ...roster } of backup.rosters) {
          const mine = await tx.people('roster', roster.id);
          await tx.put('roster', roster, [...mine, ...newcomersAmong(people, mine, roster)]);
        }
        await restoreSessions(tx, backup.sessions);
        await tx.put('settings', {
          ...backup.settings,
          ...tx.get('settings', SETTINGS),
          id: SETTINGS,
        });
        return { ok: true };
      }),
  };
}
