import { useEffect, useMemo, useState } from 'react';
import { useDevice, useRecords } from '@/providers/DeviceProvider';

/**
 * Reads the people of `lists`, each `[kind, record]`. Gives them as `loaded`, each
 * `{ record, people }`, and until then `pending`, which has the `error` if reading failed.
 */
export function usePeopleOf(lists) {
  const { load } = useDevice().people;
  const byId = useRecords((state) => state.people);
  const [error, setError] = useState(null);

  const loaded = useMemo(() => {
    const all = lists.map(([, record]) => ({ record, people: byId.get(record.id) }));
    return all.every(({ people }) => people) ? all : null;
  }, [lists, byId]);

  useEffect(() => {
    if (loaded || error) return;
    load(lists.map(([kind, { id }]) => [kind, id])).catch(({ code }) =>
      setError(code ?? 'unknown'),
    );
  }, [load, lists, loaded, error]);

  return { loaded, pending: !loaded && { error, retry: () => setError(null) } };
}

const NOBODY = [];

/** The people of one session. One that is not started has none. */
export function usePeople(session) {
  const { loaded, pending } = usePeopleOf(
    useMemo(() => (session ? [['session', session]] : []), [session]),
  );
  return { people: loaded?.[0]?.people ?? NOBODY, pending };
}
