import { Missing } from '@/components/app/Missing';
import { Banner } from '@/components/common/Banner';
import { Button, ButtonRow } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SpokenText } from '@/components/common/Text';
import { TickBox } from '@/components/common/Toggle';
import { PersonFields, Refusal } from '@/components/people/PersonFields';
import { RegularList } from '@/components/people/RegularList';
import { RegularRow } from '@/components/people/RegularRow';
import { useAddRegulars } from '@/features/regulars/hooks/useAddRegulars';
import { useTexts } from '@/hooks/useTexts';

function MissingDetails({ asking: { form, name, skip, save }, fields, ...frame }) {
  const { t } = useTexts();
  const footer = (
    <>
      <Refusal error={form.error} />
      <ButtonRow>
        <Button grow label={t('regulars.skip')} onPress={skip} />
        <Button grow kind="primary" label={t('common.save')} busy={form.busy} onPress={save} />
      </ButtonRow>
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <Banner tone="info" title={t('regulars.incomplete', { name })} />
      <PersonFields form={form} fields={fields} onSubmit={save} />
    </Screen>
  );
}

export default function AddRegularsScreen() {
  const { t } = useTexts();
  const { session, search, ticked, asking, ...screen } = useAddRegulars();
  if (screen.missing) return <Missing />;

  const frame = { title: t('regulars.add'), subtitle: session.course.name, onBack: screen.back };
  if (asking) return <MissingDetails asking={asking} fields={session.fieldSnapshot} {...frame} />;

  const importing = { icon: 'download', label: t('import.title'), onPress: screen.importPeople };
  const nobody = screen.knowsAnyone ? 'regulars.allIn' : 'regulars.empty';
  const footer = search.total > 0 && (
    <>
      <SpokenText variant="label" tone="muted" center>
        {t('regulars.ticked', { number: ticked.size })}
      </SpokenText>
      <Button kind="primary" label={t('common.save')} busy={screen.busy} onPress={screen.save} />
    </>
  );

  return (
    <Screen {...frame} footer={footer} scroll={false}>
      <RegularList
        search={search}
        pending={screen.pending}
        empty={{ title: t(nobody), message: t(`${nobody}Body`), action: importing }}
        tools={
          <ButtonRow>
            {screen.tickLastTime && (
              <Button compact grow label={t('regulars.lastTime')} onPress={screen.tickLastTime} />
            )}
            <Button compact grow {...importing} />
          </ButtonRow>
        }
        renderItem={(regular) => (
          <RegularRow
            regular={regular}
            describe={screen.describe}
            role="checkbox"
            aria-checked={ticked.has(regular.id)}
            selected={ticked.has(regular.id)}
            onPress={() => screen.toggle(regular)}
          >
            <TickBox ticked={ticked.has(regular.id)} />
          </RegularRow>
        )}
      />
    </Screen>
  );
}
