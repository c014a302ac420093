import { refuse } from '@/lib/results';
import { createLinkStore } from './links.store';
import { linkOf, liveLink } from './sync.rules';

const DONE = { ok: true };
// Bounds the closing loop if a server reports `rows_waiting` but returns no rows.
const MAX_EMPTY_PAGES = 2;

/** The token was closed, or is not ours: the server holds nothing more for this device. */
const isDisowned = ({ error }) => error === 'closed' || error === 'key_wrong';

/** The leader's side of the protocol. Each step is safe to repeat and gives `{ ok }`. */
export function createSyncApi({ db, ids, now, connect, settings }) {
  const links = createLinkStore({ db, ids, now });
  const recordOf = (id, kind = 'session') => db.state.getState().tables[kind].get(id);
  const call = (name, { server, token, leaderKey }, request) =>
    connect(server)[name]({ token, leaderKey, ...request });

  /** Opens or revives the live token and reports removals. A refused token is replaced. */
  async function announce(id) {
    const session = recordOf(id);
    const link = liveLink(session);
    if (!link?.server) return DONE;
    const { name, startTime, durationMin } = session.course;
    const answer = await call('publish', link, {
      course: { name, date: session.date, startTime, durationMin },
      fields: session.fieldSnapshot,
      removed: link.removed,
    });
    if (isDisowned(answer)) await links.renew(id, link.token);
    if (answer.ok && (!link.accepted || link.removed.length > 0)) {
      await links.accept(id, link.token, link.removed);
    }
    return answer;
  }

  async function publish(id) {
    const link = liveLink(recordOf(id));
    if (link && !link.accepted) {
      if (!settings.server()) return refuse('no_server');
      await links.assign(id, link.token, settings.server());
    }
    const answer = await announce(id);
    return isDisowned(answer) ? announce(id) : answer;
  }

  /** Fetches one page of rows and saves it. Gives how many `arrived`. */
  async function collect(id, link, options) {
    const answer = await call('rows', link, { after: link.cursor, ...options });
    if (!answer.ok) return { ...answer, disowned: isDisowned(answer) };
    const { rows } = answer;
    const saved =
      rows.length === 0 || (await links.merge(id, link.token, { after: link.cursor, rows }));
    return saved ? { ok: true, arrived: rows.length } : refuse('rows_waiting');
  }

  /**
   * Alternates saving one page of rows with `DELETE ?after=<saved cursor>` until the server has no
   * rows left. The first DELETE closes registration, so new rows cannot prolong the loop.
   */
  async function closeLink(id, token) {
    const getLink = () => linkOf(recordOf(id), token);
    // Resets the cursor if a stored chunk is corrupt, before the server deletes its copy.
    await db.transact((tx) => tx.people('session', id));

    let emptyPageCount = 0;
    while (emptyPageCount < MAX_EMPTY_PAGES) {
      const link = getLink();
      if (!link) return DONE;
      const fetchResult = await collect(id, link);
      if (!fetchResult.ok && !fetchResult.disowned) return fetchResult;

      const savedLink = getLink();
      if (!savedLink) return DONE;
      const closeResult = await call('close', savedLink, { after: savedLink.cursor });
      if (closeResult.ok || isDisowned(closeResult)) {
        await links.drop(id, token);
        return DONE;
      }
      if (closeResult.error !== 'rows_waiting') return closeResult;
      if (!fetchResult.arrived) emptyPageCount += 1;
    }
    return refuse('rows_waiting');
  }

  async function discard(id, token) {
    const link = linkOf(recordOf(id, 'discard'), token);
    const answer = link ? await call('close', link) : DONE;
    if (!answer.ok && !isDisowned(answer)) return answer;
    await links.dropDiscarded(id, token);
    return DONE;
  }

  return { recordOf, publish, collect, errands: { close: closeLink, discard, remove: announce } };
}
