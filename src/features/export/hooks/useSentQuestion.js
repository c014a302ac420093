import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useTexts } from '@/hooks/useTexts';
import { useDevice, useRecords } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';

/** Asks "Was the list sent?" for a file whose fate is unknown, also after a restart. */
export function useSentQuestion() {
  const { t, day } = useTexts();
  const { sender, sessions } = useDevice();
  const ask = useAsk();
  const busyWith = useStore(sender.state, (state) => state.busyWith);
  const session = useRecords(({ tables }) =>
    [...tables.session.values()].find(({ sending }) => sending),
  );
  const { id, date, course } = (!busyWith && session) || {};
  const name = course?.name;

  useEffect(() => {
    if (!id) return undefined;
    const question = new AbortController();
    ask({
      signal: question.signal,
      mustAnswer: true,
      icon: 'send',
      title: t('session.askTitle'),
      message: t('session.askBody', { name, date: day(date) }),
      actions: [
        { id: 'no', label: t('session.askNo') },
        { id: 'yes', label: t('session.askYes'), kind: 'primary' },
      ],
    }).then((answer) => answer && sessions.finishSending(id, answer === 'yes'));
    return () => question.abort();
  }, [ask, sessions, t, day, id, name, date]);
}
