import { useMemo } from 'react';
import { usePeopleOf } from '@/features/sessions/hooks/usePeople';
import { useTexts } from '@/hooks/useTexts';
import { useRecords } from '@/providers/DeviceProvider';
import { listsOf, notIn, regularsOf } from '../regulars.rules';

/** Everyone a course knows, with their values for `fields`. */
export function useCourseRegulars(courseId, fields) {
  const { language } = useTexts();
  const tables = useRecords((state) => state.tables);
  const { loaded, pending } = usePeopleOf(
    useMemo(() => listsOf(tables, courseId), [tables, courseId]),
  );
  const all = useMemo(
    () => (loaded && fields ? regularsOf(loaded, fields, language) : []),
    [loaded, fields, language],
  );
  return { all, pending };
}

/** The same for a session, and those of them who are `absent` from it. */
export function useRegulars(session) {
  const { all, pending } = useCourseRegulars(session?.courseId, session?.fieldSnapshot);
  return { all, pending, absent: useMemo(() => notIn(session, all), [session, all]) };
}
