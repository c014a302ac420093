import { Missing } from '@/components/app/Missing';
import { Banner } from '@/components/common/Banner';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Bound } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { FieldConfigurator } from '@/components/courses/FieldConfigurator';
import { ScheduleCard } from '@/components/courses/ScheduleCard';
import { useCourseEditor } from '@/features/courses/hooks/useCourseEditor';
import { useTexts } from '@/hooks/useTexts';

export default function CourseEditorScreen() {
  const { t } = useTexts();
  const { control, ...editor } = useCourseEditor();
  if (editor.missing) return <Missing />;

  return (
    <Screen
      title={t(editor.isNew ? 'courses.new' : 'editor.edit')}
      onBack={editor.back}
      footer={
        <Button kind="primary" label={t('common.save')} busy={editor.busy} onPress={editor.save} />
      }
    >
      <Card>
        <Bound control={control} name="name" label={t('editor.name')} aria-required />
        <Bound
          control={control}
          name="trainer"
          label={t('editor.trainer')}
          note={t('common.optional')}
          autoCapitalize="words"
        />
      </Card>
      <Section title={t('editor.when')}>
        <ScheduleCard control={control} />
      </Section>
      <Section title={t('editor.fields')}>
        {editor.hasOpenSession && <Banner tone="info" title={t('editor.appliesNext')} />}
        <FieldConfigurator control={control} newField={editor.newField} />
      </Section>
      <Section title={t('settings.sending')}>
        <Card>
          <Bound
            control={control}
            name="recipient"
            label={t('editor.recipient')}
            note={t('common.optional')}
            hint={t('editor.recipientHint')}
            inputMode="email"
            autoCapitalize="none"
          />
        </Card>
      </Section>
      {!editor.isNew && (
        <Section title={t('editor.about')}>
          <ButtonRow>
            <Button
              compact
              grow
              icon="copy"
              label={t('editor.duplicate')}
              onPress={editor.duplicate}
            />
            <Button
              compact
              grow
              kind="danger"
              icon="trash-2"
              label={t('editor.delete')}
              onPress={editor.remove}
            />
          </ButtonRow>
        </Section>
      )}
    </Screen>
  );
}
