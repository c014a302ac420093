import { useMemo, useState } from 'react';
import { goTo, routes } from '@/config/routes';
import { twinsIn } from '@/features/regulars/identity.rules';
import { useTexts } from '@/hooks/useTexts';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { SORT_ORDERS, sortPeople } from '../people.rules';
import { isEditable } from '../sessions.rules';
import { useDescribe } from './useDescribe';
import { usePeople } from './usePeople';
import { useSearch } from './useSearch';
import { useUndoable } from './useUndoable';

const LONG_LIST = 10;

/** A session's people as the list shows them, and what can be done to one. */
export function useParticipantList(session) {
  const { t, language } = useTexts();
  const ask = useAsk();
  const store = useDevice().people;
  const undoable = useUndoable();
  const { id, fieldSnapshot: fields } = session ?? {};
  const { people, pending } = usePeople(session);
  const search = useSearch(people);
  const [order, setOrder] = useState(SORT_ORDERS[0]);

  const actions = useMemo(
    () => ({
      edit: (person) => goTo(routes.person(id, { person: person.id })),
      remove: (person) => undoable(() => store.remove(id, person.id), 'person.removed'),
      merge: (person) => undoable(() => store.merge(id, person.id), 'person.merged'),
    }),
    [id, store, undoable],
  );

  async function chooseOrder() {
    const orders = SORT_ORDERS.map((choice) => ({
      id: choice,
      label: t(`session.orders.${choice}`),
      icon: choice === order && 'check',
    }));
    setOrder((await ask({ title: t('session.sort'), actions: orders })) ?? order);
  }

  return {
    pending,
    search,
    isLong: people.length >= LONG_LIST || search.query !== '',
    chooseOrder,
    shown: useMemo(
      () => sortPeople(search.found, order, fields, language),
      [search.found, order, fields, language],
    ),
    twins: useMemo(() => twinsIn(people, fields ?? []), [people, fields]),
    describe: useDescribe(fields),
    actions: session && isEditable(session) ? actions : undefined,
  };
}
