import { router } from 'expo-router';
import { goBack, goTo, routes } from '@/config/routes';
import { useSending } from '@/features/export/hooks/useSending';
import { useLiveSession } from '@/features/sync/hooks/useLiveSession';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useDevice } from '@/providers/DeviceProvider';
import { nextDate, snapshotOf } from '../sessions.rules';
import { useParticipantList } from './useParticipantList';
import { useSessionMenu } from './useSessionMenu';
import { useShownSession } from './useShownSession';

export function useSessionScreen() {
  const device = useDevice();
  const now = useNow();
  const { run } = useAction();
  const { course, sessions, session, date } = useShownSession(now);
  const ensureStarted = async () =>
    session ? { ok: true, id: session.id } : device.sessions.start(course.id, date);
  const live = useLiveSession(session);
  const list = useParticipantList(session);
  const sending = useSending({ course, session, date, ensureStarted });
  const openMenu = useSessionMenu(session);
  if (!course || !date) return { missing: true };

  const next = nextDate(course, sessions, now);
  const isLateList = (s) => s.date === date && s.followUp && s.status === 'ended' && s.count > 0;
  const lateList = session?.status === 'sent' ? sessions.find(isLateList) : undefined;

  return {
    session: session ?? { ...snapshotOf(course, date), status: 'notStarted', count: 0 },
    list,
    sending,
    notices: {
      offline: sending.offers.end && Boolean(live.error),
      waiting: sending.waiting,
      lateList,
      onShowLate: () => router.setParams({ session: lateList.id }),
    },
    openMenu: session && openMenu,
    back: () => goBack(),
    edit: () => goTo(routes.edit(course.id)),
    showHistory: () => goTo(routes.history(course.id)),
    showNext: next !== date && (() => router.push(routes.course(course.id, { date: next }))),
    /** Opens `person`, `regulars` or `qr`, which start the session if it is not started. */
    go: (screen) =>
      run(async () => {
        const started = await ensureStarted();
        return started.ok ? goTo(routes[screen](started.id)) : started;
      }),
  };
}
