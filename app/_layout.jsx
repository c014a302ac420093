import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppFrame } from '@/components/app/AppFrame';
import { Crash } from '@/components/app/Crash';
import { ScreenStack } from '@/components/app/ScreenStack';
import { SplitView } from '@/components/app/SplitView';
import { Pending } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Toasts } from '@/components/common/Toasts';
import { CourseList } from '@/components/courses/CourseList';
import { useAppStart } from '@/features/app/hooks/useAppStart';
import { useLayout } from '@/features/app/hooks/useLayout';
import { useCourseList } from '@/features/courses/hooks/useCourseList';
import { Providers } from '@/providers';
import { DisplayProvider } from '@/providers/DisplayProvider';
import { restart } from '@/services/shell';

const Sidebar = () => <CourseList list={useCourseList()} />;

function Screens() {
  const { hasSidebar } = useLayout();
  return (
    <SplitView sidebar={hasSidebar && <Sidebar />}>
      <ScreenStack />
    </SplitView>
  );
}

function App() {
  const { ready, error, unsaved, retry } = useAppStart();
  const failure = (
    <Screen>
      <Pending error={error} retry={retry} />
    </Screen>
  );
  return (
    <>
      <AppFrame unsaved={unsaved}>{ready && (error ? failure : <Screens />)}</AppFrame>
      <Toasts />
    </>
  );
}

export default function RootLayout() {
  return (
    <Providers>
      <App />
    </Providers>
  );
}

/** Takes the place of the whole app after an error in drawing it. It touches no data. */
export function ErrorBoundary() {
  useEffect(() => {
    hide();
  }, []);
  return (
    <DisplayProvider>
      <Crash onRestart={restart} />
    </DisplayProvider>
  );
}
