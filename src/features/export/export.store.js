import { createStore } from 'zustand/vanilla';
import { refuse } from '@/lib/results';
import { exportFile } from './export.rules';
import { sessionStem, sessionTable } from './table.rules';

/** Ending and sending. `deliver(file)` gives `sent`, `cancelled` or `unknown`. */
export function createExportStore({ sessions, sync, settings }) {
  // The session whose file is being made or shared. "Was the list sent?" waits for it.
  const state = createStore(() => ({ busyWith: null }));

  async function handOver(id, deliver, options) {
    const begun = await sessions.beginSending(id, options);
    if (!begun.ok) return begun;
    const table = sessionTable(begun.session, begun.people);
    const outcome = await exportFile(
      table,
      sessionStem(begun.session),
      settings.read().exportFormat,
    )
      .then(deliver)
      .catch(() => 'failed');
    if (outcome !== 'unknown') await sessions.finishSending(id, outcome === 'sent');
    return outcome === 'failed' ? refuse('share_failed') : { ok: true, outcome };
  }

  const oneAtATime = (work) => async (id, deliver, options) => {
    if (state.getState().busyWith) return refuse('busy');
    state.setState({ busyWith: id });
    try {
      return await work(id, deliver, options);
    } finally {
      state.setState({ busyWith: null });
    }
  };

  return {
    state,
    send: oneAtATime(handOver),
    endAndSend: oneAtATime(async (id, deliver) => {
      const ended = await sessions.end(id);
      if (!ended.ok) return ended;
      await sync.finish(id);
      return handOver(id, deliver);
    }),
  };
}
