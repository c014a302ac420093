import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Hint } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Toggle } from '@/components/common/Toggle';
import { PersonFields, Refusal } from '@/components/people/PersonFields';
import { Obstacle } from '@/components/registration/Obstacle';
import { CourseHeading } from '@/components/sessions/CourseHeading';
import { goBack } from '@/config/routes';
import { useJoinForm } from '@/features/registration/hooks/useJoinForm';
import { useRegistration } from '@/features/registration/hooks/useRegistration';
import { useTexts } from '@/hooks/useTexts';

function Frame({ course, footer, children }) {
  const { t } = useTexts();
  return (
    <Screen title={t('join.title')} onBack={goBack} footer={footer}>
      {course && <CourseHeading course={course} date={course.date} />}
      {children}
    </Screen>
  );
}

function Registration({ course, fields, send }) {
  const { t } = useTexts();
  const { form, ...registration } = useRegistration(fields, send);

  if (registration.closed) {
    return (
      <Frame course={course}>
        <Obstacle error="closed" />
      </Frame>
    );
  }

  if (registration.registered) {
    // Not in the footer, where the second of two taps on "Register" would land.
    const another = {
      kind: 'secondary',
      label: t('join.another'),
      onPress: registration.registerAnother,
    };
    return (
      <Frame course={course}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('join.done')}
          message={t('join.doneHint')}
          action={another}
        />
      </Frame>
    );
  }

  const footer = (
    <>
      <Refusal error={form.error} />
      <Button
        kind="primary"
        label={t(form.error === 'unreachable' ? 'common.retry' : 'join.register')}
        busy={form.busy}
        onPress={registration.submit}
      />
    </>
  );

  return (
    <Frame course={course} footer={footer}>
      <PersonFields form={form} fields={fields} autofill onSubmit={registration.submit} />
      <Toggle tick label={t('join.remember')} {...registration.remember} />
      {registration.forgetMe && (
        <Button compact label={t('join.forget')} onPress={registration.forgetMe} />
      )}
      <Hint>{t('join.privacy')}</Hint>
    </Frame>
  );
}

export default function JoinScreen() {
  const { answer, retry, send } = useJoinForm();
  if (answer?.ok) return <Registration course={answer.course} fields={answer.fields} send={send} />;
  return (
    <Frame>
      <Obstacle error={answer?.error} onRetry={retry} />
    </Frame>
  );
}
