import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/Choice';
import { Section } from '@/components/common/Section';
import { Toggle } from '@/components/common/Toggle';
import { useTexts } from '@/hooks/useTexts';

/** Which field each of the `columns` goes into. `headerSwitch` is for a header that matched none. */
export function ColumnMatcher({ columns, fields, headerSwitch, onMatch }) {
  const { t } = useTexts();
  const options = [
    ...fields.map(({ id, label }) => ({ value: id, label })),
    { value: null, label: t('import.leaveOut') },
  ];
  return (
    <Section title={t('import.columns')}>
      <Card>
        {headerSwitch && <Toggle label={t('import.firstIsHeader')} {...headerSwitch} />}
        {columns.map(({ title, sample, fieldId }, index) => (
          <ChoiceField
            key={index}
            label={title}
            note={sample}
            options={options}
            value={fieldId}
            onChange={(id) => onMatch(index, id)}
          />
        ))}
      </Card>
    </Section>
  );
}
