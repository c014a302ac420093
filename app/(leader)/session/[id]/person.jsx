import { Missing } from '@/components/app/Missing';
import { Button, ButtonRow } from '@/components/common/Button';
import { Pending } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { PersonFields, Refusal } from '@/components/people/PersonFields';
import { Suggestions } from '@/components/people/Suggestions';
import { usePersonForm } from '@/features/sessions/hooks/usePersonForm';
import { useTexts } from '@/hooks/useTexts';

export default function PersonScreen() {
  const { t } = useTexts();
  const { session, form, isNew, pending, ...screen } = usePersonForm();
  if (screen.missing) return <Missing />;

  function suggestions(field) {
    const props = screen.suggestionsFor(field);
    return props && <Suggestions {...props} />;
  }

  const footer = (
    <>
      <Refusal error={form.error} />
      {isNew && (
        <Button compact label={t('person.saveAnother')} onPress={screen.saveAndAddAnother} />
      )}
      <Button kind="primary" label={t('common.save')} busy={form.busy} onPress={screen.save} />
    </>
  );

  return (
    <Screen
      title={t(isNew ? 'session.addPerson' : 'person.edit')}
      subtitle={session.course.name}
      onBack={screen.back}
      footer={!pending && footer}
    >
      {pending ? (
        <Pending {...pending} />
      ) : (
        <PersonFields
          form={form}
          fields={session.fieldSnapshot}
          below={suggestions}
          onSubmit={screen.save}
        />
      )}
      {!isNew && !pending && (
        <ButtonRow>
          <Button compact grow icon="trash-2" label={t('person.remove')} onPress={screen.remove} />
          <Button
            compact
            grow
            kind="danger"
            icon="user-x"
            label={t('person.forget')}
            onPress={screen.forget}
          />
        </ButtonRow>
      )}
    </Screen>
  );
}
