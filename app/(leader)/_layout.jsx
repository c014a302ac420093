import { ScreenStack } from '@/components/app/ScreenStack';
import { SplitView } from '@/components/app/SplitView';
import { CourseList } from '@/components/courses/CourseList';
import { useLeaderLayout } from '@/features/app/hooks/useLeaderLayout';
import { useCourseList } from '@/features/courses/hooks/useCourseList';

const Sidebar = () => <CourseList list={useCourseList()} />;

export default function LeaderLayout() {
  const { hasSidebar } = useLeaderLayout();
  return (
    <SplitView sidebar={hasSidebar && <Sidebar />}>
      <ScreenStack />
    </SplitView>
  );
}
