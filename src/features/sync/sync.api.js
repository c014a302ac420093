import { refuse } from '@/lib/results';
import { createLinkStore } from './links.store';
import { linkOf, liveLink } from './sync.rules';

const DONE = { ok: true };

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

  /** Fetch, save, then erase up to what was saved, until the server has nothing left. */
  async function close(id, token) {
    // Proves that the saved people can be read before their other copy goes.
    await db.transact((tx) => tx.people('session', id));
    for (let refusals = 0; refusals < 2;) {
      const link = linkOf(recordOf(id), token);
      if (!link) return DONE;
      const fetched = await collect(id, link);
      if (fetched.arrived > 0) continue;
      const answer =
        fetched.ok || fetched.disowned
          ? await call('close', link, { after: link.cursor })
          : fetched;
      if (answer.ok || isDisowned(answer)) await links.drop(id, token);
      else if (fetched.ok && answer.error === 'rows_waiting') refusals += 1;
      else return answer;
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

  return { recordOf, publish, collect, errands: { close, discard, remove: announce } };
}
