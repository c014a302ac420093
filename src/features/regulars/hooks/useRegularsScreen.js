import { useLocalSearchParams } from 'expo-router';
import { goBack, goTo, routes } from '@/config/routes';
import { useDescribe } from '@/features/sessions/hooks/useDescribe';
import { useSearch } from '@/features/sessions/hooks/useSearch';
import { useRecord } from '@/providers/DeviceProvider';
import { useForget } from './useForget';
import { useCourseRegulars } from './useRegulars';

export function useRegularsScreen() {
  const { id } = useLocalSearchParams();
  const course = useRecord('course', id);
  const { all, pending } = useCourseRegulars(id, course?.fields);
  return {
    course,
    pending,
    search: useSearch(all),
    describe: useDescribe(course?.fields),
    forget: useForget(),
    back: () => goBack(routes.history(id)),
    importPeople: () => goTo(routes.import(id)),
  };
}
