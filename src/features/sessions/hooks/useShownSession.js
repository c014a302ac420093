import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { dateInWindow } from '@/features/courses/courses.rules';
import { useCourse } from '@/features/courses/hooks/useCourse';
import { useDevice } from '@/providers/DeviceProvider';
import { dateSchema } from '@/validation/course';
import { sessionToOpen } from '../sessions.rules';

function choose(course, sessions, params, now) {
  if (!course || params.session) return { id: params.session };
  if (dateSchema.safeParse(params.date).success) return { date: params.date };
  const { date, session } = sessionToOpen(course, sessions, now);
  return session ? { id: session.id } : { date, create: date === dateInWindow(course, now) };
}

/**
 * The session that the address names, or else the one a tap opens. The choice is made once, so the
 * screen does not move on when the list is sent or the window closes.
 */
export function useShownSession(now) {
  const { start } = useDevice().sessions;
  const params = useLocalSearchParams();
  const { course, sessions } = useCourse(params.id);
  const address = [params.id, params.session, params.date].join();
  const [kept, keep] = useState(null);
  const choice =
    kept?.address === address ? kept : { address, ...choose(course, sessions, params, now) };

  const { id, date, create } = choice;
  useEffect(() => {
    if (create) start(params.id, date);
  }, [start, create, params.id, date]);

  const session = sessions.find((s) =>
    id ? s.id === id || s.replaces.includes(id) : s.date === date,
  );
  if (choice !== kept || (session && !id)) keep(session ? { address, id: session.id } : choice);
  return { course, sessions, session, date: session?.date ?? date };
}
