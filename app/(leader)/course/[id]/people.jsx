import { Missing } from '@/components/app/Missing';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { RegularList } from '@/components/people/RegularList';
import { RegularRow } from '@/components/people/RegularRow';
import { useRegularsScreen } from '@/features/regulars/hooks/useRegularsScreen';
import { useTexts } from '@/hooks/useTexts';

export default function RegularsScreen() {
  const { t } = useTexts();
  const { course, search, pending, describe, ...screen } = useRegularsScreen();
  if (!course) return <Missing />;

  return (
    <Screen
      title={t('regulars.title')}
      subtitle={course.name}
      onBack={screen.back}
      scroll={false}
      footer={
        <Button
          kind="primary"
          icon="download"
          label={t('import.title')}
          onPress={screen.importPeople}
        />
      }
    >
      <RegularList
        search={search}
        pending={pending}
        empty={{ title: t('regulars.empty'), message: t('regulars.emptyBody') }}
        renderItem={(regular) => (
          <RegularRow
            regular={regular}
            describe={describe}
            action={t('person.forget')}
            onPress={() => screen.forget(regular)}
          >
            <Icon name="user-x" />
          </RegularRow>
        )}
      />
    </Screen>
  );
}
