import { Missing } from '@/components/app/Missing';
import { Button, IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ParticipantList } from '@/components/people/ParticipantList';
import { CourseHeading } from '@/components/sessions/CourseHeading';
import { AddButtons, SessionActions } from '@/components/sessions/SessionActions';
import { SessionNotices } from '@/components/sessions/SessionNotices';
import { SessionPills } from '@/components/sessions/SessionPills';
import { useSessionScreen } from '@/features/sessions/hooks/useSessionScreen';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTexts } from '@/hooks/useTexts';

export default function SessionScreen() {
  const { t } = useTexts();
  const largeText = useHasLargeText();
  const { session, sending, ...screen } = useSessionScreen();
  if (screen.missing) return <Missing />;

  // With large text these scroll with the list, or the footer would leave it no room.
  const adding = sending.offers.end && <AddButtons onGo={screen.go} />;

  const footer = Object.values(sending.offers).some(Boolean) && (
    <>
      {!largeText && adding}
      <SessionActions sending={sending} onGo={screen.go} />
    </>
  );

  const actions = (
    <>
      <IconButton icon="edit-2" label={t('editor.edit')} onPress={screen.edit} />
      {screen.openMenu && (
        <IconButton icon="more-horizontal" label={t('session.more')} onPress={screen.openMenu} />
      )}
    </>
  );

  const otherSessions = (
    <>
      <Button
        compact
        grow
        kind="quiet"
        icon="calendar"
        label={t('history.title')}
        onPress={screen.showHistory}
      />
      {screen.showNext && (
        <Button
          compact
          grow
          kind="quiet"
          icon="skip-forward"
          label={t('session.next')}
          onPress={screen.showNext}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('session.title')}
      onBack={screen.back}
      actions={actions}
      footer={footer}
      scroll={false}
    >
      <ParticipantList list={screen.list} date={session.date} isOver={!sending.offers.end}>
        <CourseHeading course={session.course} date={session.date} footer={otherSessions}>
          <SessionPills session={session} spoken />
        </CourseHeading>
        <SessionNotices session={session} {...screen.notices} />
        {largeText && adding}
      </ParticipantList>
    </Screen>
  );
}
