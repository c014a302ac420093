import { useLocalSearchParams } from 'expo-router';
import { DateQuestion } from '@/components/sessions/DateQuestion';
import { goBack, goTo, routes, sessionRoute } from '@/config/routes';
import { useCourse } from '@/features/courses/hooks/useCourse';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useTexts } from '@/hooks/useTexts';
import { refuse } from '@/lib/results';
import { dateOf } from '@/lib/time/calendar';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { dateSchema } from '@/validation/course';
import { reminderFor } from '../sessions.rules';

export function useHistory() {
  const { t } = useTexts();
  const device = useDevice();
  const ask = useAsk();
  const now = useNow();
  const { run } = useAction();
  const { id } = useLocalSearchParams();
  const { course, sessions } = useCourse(id);
  const open = (session) => goTo(sessionRoute({ courseId: id, id: session.id }));

  async function addSession() {
    let date = dateOf(now);
    const agreed = await ask({
      icon: 'calendar',
      title: t('history.addTitle'),
      message: t('history.addBody'),
      content: <DateQuestion initial={date} onChange={(chosen) => (date = chosen)} />,
      actions: [{ id: 'add', label: t('history.addSession'), kind: 'primary' }],
    });
    if (!agreed) return undefined;
    if (!dateSchema.safeParse(date).success) return refuse('invalid_date');
    const started = await device.sessions.start(id, date);
    return started.ok ? open(started) : started;
  }

  return {
    course,
    sessions: sessions.map((session) => ({
      ...session,
      status: reminderFor(session, now) ?? session.status,
    })),
    open,
    back: () => goBack(routes.course(id)),
    addSession: () => run(addSession),
    showAttendance: () => goTo(routes.attendance(id)),
    showRegulars: () => goTo(routes.people(id)),
  };
}
