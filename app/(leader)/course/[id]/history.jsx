import { Missing } from '@/components/app/Missing';
import { Button, ButtonRow } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FadeIn } from '@/components/common/FadeIn';
import { Screen, ScreenList } from '@/components/common/Screen';
import { HistoryRow } from '@/components/sessions/HistoryRow';
import { useHistory } from '@/features/sessions/hooks/useHistory';
import { useTexts } from '@/hooks/useTexts';

export default function HistoryScreen() {
  const { t } = useTexts();
  const history = useHistory();
  if (!history.course) return <Missing />;

  return (
    <Screen
      title={t('history.title')}
      subtitle={history.course.name}
      onBack={history.back}
      scroll={false}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={t('history.addSession')}
          onPress={history.addSession}
        />
      }
    >
      <ScreenList
        items={history.sessions}
        header={
          <ButtonRow>
            <Button
              compact
              grow
              icon="bar-chart-2"
              label={t('attendance.title')}
              onPress={history.showAttendance}
            />
            <Button
              compact
              grow
              icon="users"
              label={t('regulars.title')}
              onPress={history.showRegulars}
            />
          </ButtonRow>
        }
        empty={<EmptyState title={t('history.empty')} message={t('history.emptyBody')} />}
        renderItem={(session, index) => (
          <FadeIn index={index}>
            <HistoryRow session={session} onPress={() => history.open(session)} />
          </FadeIn>
        )}
      />
    </Screen>
  );
}
