import { mergeArrivals, newcomersAmong } from '@/features/sessions/people.rules';
import { newLink } from '@/features/sessions/sessions.rules';
import { addToFollowUp, openList } from '@/features/sessions/sessions.store';
import { isLaterRow } from '@/validation/protocol';
import { blankValues } from '@/validation/values';
import { linkOf, liveLink, withLink } from './sync.rules';

/** What talking to the server changes on the device. */
export function createLinkStore({ db, ids, now }) {
  function withNewToken(session, server) {
    const link = { ...newLink(ids), server };
    return { ...session, joinToken: link.token, links: [...session.links, link] };
  }

  /** Saves what `change(session, link)` gives, if the link still exists. */
  const changeLink = (id, token, change) =>
    db.transact(async (tx) => {
      const session = tx.get('session', id);
      const next = linkOf(session, token) && change(session, linkOf(session, token));
      if (next) await tx.put('session', next);
    });

  return {
    /** A link stays with its server once that has accepted it. Until then a typo can be mended. */
    assign: (id, token, server) =>
      changeLink(id, token, (session, link) => {
        if (link !== liveLink(session) || link.accepted || link.server === server) return null;
        if (link.server) return withNewToken(withLink(session, token, null), server);
        return { ...withLink(session, token, { server }), published: true };
      }),

    accept: (id, token, told) =>
      changeLink(id, token, (session, link) => {
        const removed = link.removed.filter((rowId) => !told.includes(rowId));
        return withLink(session, token, { accepted: true, removed });
      }),

    // The refused link stays, to be closed, in case rows still wait under it.
    renew: (id, token) =>
      changeLink(id, token, (session, link) =>
        link === liveLink(session) ? withNewToken(session, link.server) : null,
      ),

    drop: (id, token) => changeLink(id, token, (session) => withLink(session, token, null)),

    dropDiscarded: (id, token) =>
      db.transact(async (tx) => {
        const rest = withLink(tx.get('discard', id) ?? { links: [] }, token, null);
        await (rest.links.length > 0 ? tx.put('discard', rest) : tx.remove('discard', id));
      }),

    /** Saves rows fetched `after` a cursor, together with the next cursor. False if it must wait. */
    merge: (id, token, { after, rows }) =>
      db.transact(async (tx) => {
        const { session, people } = await openList(tx, id);
        const link = linkOf(session, token);
        if (!link || session.sending) return false;
        // The cursor went back while these rows were under way, so earlier ones come first.
        if (isLaterRow(after, link.cursor)) return true;

        const fresh = rows.filter((row) => isLaterRow(row.id, link.cursor));
        if (fresh.length === 0) return isLaterRow(link.cursor, after);
        const removed = new Set([...link.undoable, ...link.removed]);
        const arrivals = fresh
          .filter((row) => !removed.has(row.id))
          .map((row) => ({
            id: ids.uuid(),
            values: { ...blankValues(session.fieldSnapshot), ...row.values },
            source: 'qr',
            createdAt: new Date(row.createdAt).toISOString(),
            remoteRowId: row.id,
          }));

        const advanced = withLink(session, token, { cursor: fresh.at(-1).id });
        if (session.status === 'sent') {
          await addToFollowUp(tx, session, newcomersAmong(arrivals, people, session), { ids, now });
          await tx.put('session', advanced);
        } else {
          await tx.put('session', advanced, mergeArrivals(people, arrivals, session));
        }
        return true;
      }),
  };
}
