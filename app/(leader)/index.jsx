import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { CourseList } from '@/components/courses/CourseList';
import { useCourseList } from '@/features/courses/hooks/useCourseList';
import { useIsWide } from '@/hooks/useIsWide';
import { useTexts } from '@/hooks/useTexts';

const Courses = () => <CourseList list={useCourseList()} />;

export default function HomeScreen() {
  const { t } = useTexts();
  if (!useIsWide()) return <Courses />;
  return (
    <Screen>
      <EmptyState
        icon="users"
        tone="neutral"
        title={t('courses.choose')}
        message={t('courses.chooseBody')}
      />
    </Screen>
  );
}
