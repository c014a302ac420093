import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { goBack, goTo, routes, sessionRoute } from '@/config/routes';
import { useDescribe } from '@/features/sessions/hooks/useDescribe';
import { useSearch } from '@/features/sessions/hooks/useSearch';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { checkValues } from '@/validation/values';
import { cameLastTime, notIn } from '../regulars.rules';
import { useRegulars } from './useRegulars';

/** Ticking regulars into a session, then asking for what any of them still lacks. */
export function useAddRegulars() {
  const store = useDevice().people;
  const { run, busy } = useAction();
  const session = useRecord('session', useLocalSearchParams().id);
  const fields = session?.fieldSnapshot;
  const { all, absent, pending } = useRegulars(session);
  const search = useSearch(absent);
  const describe = useDescribe(fields);
  const [ticked, setTicked] = useState(new Set());
  const [[incomplete, ...stillToAsk], setToAsk] = useState([]);
  const form = useCheckedForm({});
  const leave = useLeaveGuard(ticked.size > 0);
  const lastTime = useMemo(() => notIn(session, cameLastTime(all, session?.date)), [session, all]);
  if (!session) return { missing: true };

  const back = () => goBack(sessionRoute(session));

  function askFor(regulars) {
    if (regulars.length === 0) return leave(back);
    form.reset(regulars[0].values);
    setToAsk(regulars);
  }

  async function save() {
    const chosen = absent.filter(({ id }) => ticked.has(id));
    const isComplete = ({ values }) => checkValues(fields, values).ok;
    const added = await store.add(
      session.id,
      chosen.filter(isComplete).map(({ values }) => values),
    );
    if (!added.ok && added.error !== 'duplicate') return added;
    askFor(chosen.filter((regular) => !isComplete(regular)));
  }

  function toggle({ id }) {
    setTicked((before) => {
      const next = new Set(before);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }

  return {
    session,
    pending,
    search,
    describe,
    ticked,
    toggle,
    busy,
    back,
    knowsAnyone: all.length > 0,
    tickLastTime:
      lastTime.length > 0 &&
      (() => setTicked(new Set([...ticked, ...lastTime.map(({ id }) => id)]))),
    importPeople: () => goTo(routes.import(session.courseId)),
    save: () => run(save),
    asking: incomplete && {
      form,
      name: describe(incomplete.values, incomplete.name).name,
      skip: () => askFor(stillToAsk),
      save: () =>
        form.submit(async (values) => {
          const added = await store.add(session.id, [values]);
          if (added.ok) askFor(stillToAsk);
          return added;
        }),
    },
  };
}
