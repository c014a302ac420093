import { createStore } from 'zustand/vanilla';
import { refuse } from '@/lib/results';
import { createNaps } from '@/lib/time/naps';
import { LIMITS } from '@/validation/limits';
import { createSyncApi } from './sync.api';
import { closingLinks, errandsIn, liveLink } from './sync.rules';

const QUICK_RETRIES = 12;

/** Decides when the device talks to the server: polling on screen, errands at all times. */
export function createSyncStore({ network, pollMs = 5000, wait = LIMITS.waitSeconds, ...parts }) {
  const { db } = parts;
  const api = createSyncApi(parts);
  const { nap, wakeAll } = createNaps();
  // `sessions[id]` has the `error` of the last try, and the `token` that the server last accepted.
  const state = createStore(() => ({ online: true, sessions: {} }));
  const underWay = new Map();
  const failures = new Map();
  const scheduled = new Set();
  const polls = new Set();
  let stopListening = null;

  function report(id, changes) {
    const { sessions } = state.getState();
    if (Object.keys(changes).every((key) => sessions[id]?.[key] === changes[key])) return;
    state.setState({ sessions: { ...sessions, [id]: { ...sessions[id], ...changes } } });
  }

  const attempt = async (step) =>
    state.getState().online
      ? step().catch((error) => refuse(error.code ?? 'unknown'))
      : refuse('unreachable');

  function runErrand({ kind, id, token }) {
    const key = kind + token;
    if (!underWay.has(key)) {
      const running = attempt(() => api.errands[kind](id, token));
      underWay.set(
        key,
        running.finally(() => underWay.delete(key)),
      );
    }
    return underWay.get(key);
  }

  function runDueErrands() {
    if (!stopListening) return;
    errandsIn(db.state.getState().tables).forEach(async (errand) => {
      const key = errand.kind + errand.token;
      if (scheduled.has(key)) return;
      scheduled.add(key);
      if ((await runErrand(errand)).ok) {
        failures.delete(key);
      } else {
        failures.set(key, (failures.get(key) ?? 0) + 1);
        await nap(failures.get(key) < QUICK_RETRIES ? pollMs : pollMs * QUICK_RETRIES);
      }
      scheduled.delete(key);
      runDueErrands();
    });
  }

  /** Runs the final fetch for each closing link of session `id`. Returns the first failure. */
  async function closeLinks(id) {
    const closing = closingLinks(api.recordOf(id));
    const answers = await Promise.all(
      closing.map(({ token }) => runErrand({ kind: 'close', id, token })),
    );
    return answers.find(({ ok }) => !ok) ?? { ok: true };
  }

  /** Keeps a session's list up to date until the function it gives is called. */
  function watch(id, { showCode = false, onArrival } = {}) {
    let mustPublish = showCode;
    let watching = true;
    let poll;

    async function step(options) {
      // Another tab, or an errand, may have replaced the token.
      const isStale =
        showCode && state.getState().sessions[id]?.token !== liveLink(api.recordOf(id))?.token;
      if (mustPublish || isStale) {
        const published = await api.publish(id);
        if (!published.ok) return published;
        mustPublish = false;
        if (watching) report(id, { token: published.token, error: undefined });
      }
      const link = liveLink(api.recordOf(id));
      if (!link?.server) return closeLinks(id);
      const answer = await api.collect(id, link, options);
      if (answer.arrived > 0) onArrival?.();
      if (!answer.disowned) return answer;
      mustPublish = true;
      return { ok: true, republish: true };
    }

    (async () => {
      // The first poll after a gap does not wait, so that the banner is right at once.
      let settled = false;
      let last = {};
      while (watching && stopListening) {
        const interval = nap(pollMs);
        const { signal } = (poll = new AbortController());
        polls.add(poll);
        const answer = await attempt(() => step({ wait: settled ? wait : 0, signal }));
        polls.delete(poll);
        if (!signal.aborted) report(id, { error: answer.error });
        const hurry = answer.republish
          ? !last.republish
          : answer.arrived > 0 || (answer.ok && !settled);
        settled = answer.ok;
        last = answer;
        if (!hurry && watching) await interval;
      }
    })();

    return () => {
      watching = false;
      poll?.abort();
      if (showCode) report(id, { token: undefined });
    };
  }

  // A request from before the change may hang on a connection that is gone.
  function startAfresh() {
    polls.forEach((poll) => poll.abort());
    wakeAll();
  }

  return {
    state,
    watch,
    finish(id) {
      // A pending long poll would get a 410 once the session is erased.
      startAfresh();
      return closeLinks(id);
    },
    start() {
      if (stopListening) return;
      const stops = [];
      stopListening = () => stops.forEach((stop) => stop());
      stops.push(
        db.state.subscribe((next, last) => next.tables !== last.tables && runDueErrands()),
        network.subscribe((online) => {
          state.setState({ online });
          startAfresh();
        }),
      );
      runDueErrands();
    },
    stop() {
      stopListening?.();
      stopListening = null;
      startAfresh();
    },
  };
}
