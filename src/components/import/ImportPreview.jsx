import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Field';
import { Lines } from '@/components/common/Lines';
import { Section } from '@/components/common/Section';
import { SpokenText } from '@/components/common/Text';
import { useTexts } from '@/hooks/useTexts';

export function ImportPreview({ preview: { people, failures, known }, titles, columns, describe }) {
  const { t, explain } = useTexts();
  const leftOut = columns
    .filter(({ fieldId, sample }) => !fieldId && sample)
    .map(({ title }) => title);

  function personLine(values) {
    const { name, details } = describe(values);
    return { title: name, detail: details };
  }
  const failureLine = ({ number, text, label, error }) => ({
    title: t('import.row', { number, text }),
    detail: [label, explain(error)].filter(Boolean).join(': '),
  });

  return (
    <Section title={t('import.preview')}>
      {leftOut.length > 0 && (
        <Banner title={t('import.leftOut', { columns: leftOut.join(', ') })} />
      )}
      {titles.length > 0 && (
        <Banner tone="info" title={t('import.titles', { text: titles.join(' · ') })} />
      )}
      <Card gap={12}>
        <SpokenText variant="heading">{t('import.ready', { count: people.length })}</SpokenText>
        {known > 0 && <Hint>{t('import.known', { number: known })}</Hint>}
        {people.length > 0 && <Lines items={people} toLine={personLine} first={12} />}
      </Card>
      {failures.length > 0 && (
        <Card gap={12}>
          <SpokenText variant="heading" tone="warning">
            {t('import.failed', { count: failures.length })}
          </SpokenText>
          <Lines items={failures} toLine={failureLine} first={12} detailTone="warning" />
        </Card>
      )}
    </Section>
  );
}
