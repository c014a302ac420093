import { courseFromSession } from '@/features/courses/courses.rules';
import { settingsOf, SETTINGS } from '@/features/settings/settings.store';
import { refuse } from '@/lib/results';
import { newcomersAmong } from './people.rules';
import {
  awaitsFinalFetch,
  ended,
  isEditable,
  listsOn,
  newestFirst,
  newSession,
  publishedLinks,
  sendActions,
  snapshotOf,
} from './sessions.rules';

/** Reading people can repair their session, so the record is taken afterwards. */
export async function openList(tx, id, kind = 'session') {
  const people = await tx.people(kind, id);
  return { session: tx.get(kind, id), people };
}

/** Deletes a session, first noting what the server must erase. */
export async function discardSession(tx, { id, links }) {
  if (publishedLinks(links).length > 0)
    await tx.put('discard', { id, links: publishedLinks(links) });
  await tx.remove('session', id);
}

/** Puts people who missed a sent list, and are on no other list of its date, into a follow-up. */
export async function addToFollowUp(tx, sent, late, { ids, now }) {
  const siblings = listsOn(tx.all('session'), sent);
  let missing = late;
  for (const { id } of siblings) {
    if (id !== sent.id) missing = newcomersAmong(missing, await tx.people('session', id), sent);
  }
  if (missing.length === 0) return;
  const waiting = siblings.find((list) => list.followUp && isEditable(list));
  const { session, people } = await openList(tx, waiting?.id);
  const followUp = session ?? ended(newSession(sent, { siblings, ids, now: now() }), now());
  await tx.put('session', { ...followUp, followUp: true }, [...people, ...missing]);
}

/** Finishes whatever a kill cut short between two writes. */
export async function recover(tx) {
  const replaced = new Set(tx.all('session').flatMap((session) => session.replaces));
  for (const session of tx.all('session').sort(newestFirst)) {
    const { id, status, courseId } = session;
    if (tx.get('discard', id) || (replaced.has(id) && status !== 'sent')) {
      await tx.remove('session', id);
    } else if (!tx.get('course', courseId)) {
      await tx.put('course', courseFromSession(session));
    }
  }
}

export function createSessionStore({ db, ids, now }) {
  const withList = (id, work) =>
    db.transact(async (tx) => {
      const list = await openList(tx, id);
      return list.session ? work(tx, list) : refuse('session_gone');
    });

  return {
    /** The newest session of a course on `date`, created if there is none. */
    start: (courseId, date) =>
      db.transact(async (tx) => {
        const course = tx.get('course', courseId);
        if (!course) return refuse('session_gone');
        const siblings = listsOn(tx.all('session'), { courseId, date });
        if (siblings.length > 0) return { ok: true, id: siblings[0].id };
        const session = newSession(snapshotOf(course, date), { siblings, ids, now: now() });
        await tx.put('session', session, []);
        return { ok: true, id: session.id };
      }),

    end: (id) =>
      withList(id, async (tx, { session }) => {
        if (session.status !== 'open') return refuse('not_open');
        await tx.put('session', ended(session, now()));
        return { ok: true };
      }),

    /** Freezes the list and gives exactly the people that the file must hold. */
    beginSending: (id, { anyway = false } = {}) =>
      withList(id, async (tx, { session, people }) => {
        const { safeMode } = settingsOf(tx.get('settings', SETTINGS));
        const { send, again } = sendActions(session, safeMode);
        if (session.sending || !(send || again)) return refuse('not_sendable');
        if (send && awaitsFinalFetch(session) && !anyway) return refuse('rows_waiting');
        if (send) await tx.put('session', { ...session, sending: true });
        return { ok: true, session, people };
      }),

    finishSending: (id, wasSent) =>
      withList(id, async (tx, { session }) => {
        const outcome = wasSent && { status: 'sent', sentAt: now().toISOString() };
        if (session.sending) await tx.put('session', { ...session, ...outcome, sending: false });
        return { ok: true };
      }),

    /** A second list beside a sent one, or in place of an unsent one, whose people it takes. */
    startAnother(id) {
      const nextId = ids.uuid();
      return withList(id, async (tx, { session, people }) => {
        if (session.status === 'open' || session.sending) return refuse('not_ended');
        const replacing = session.status === 'ended';
        const keepsFields = replacing && (people.length > 0 || session.links.length > 0);
        const next = newSession(
          keepsFields ? session : snapshotOf(tx.get('course', session.courseId), session.date),
          { siblings: listsOn(tx.all('session'), session), ids, now: now() },
        );
        const inherited = replacing && {
          number: session.number,
          published: session.published,
          replaces: [...session.replaces, id],
          links: [...session.links, ...next.links],
        };
        if (!tx.get('session', nextId)) {
          await tx.put('session', { ...next, ...inherited, id: nextId }, replacing ? people : []);
        }
        if (replacing) await tx.remove('session', id);
        return { ok: true, id: nextId };
      });
    },

    remove: (id) =>
      db.transact(async (tx) => {
        const session = tx.get('session', id);
        if (session) await discardSession(tx, session);
      }),
  };
}
