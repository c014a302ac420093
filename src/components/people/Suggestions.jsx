import { useWatch } from 'react-hook-form';
import { Icon } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { useTexts } from '@/hooks/useTexts';
import { RegularRow } from './RegularRow';

/** The regulars that `suggest` finds for what is typed into the input `name`. */
export function Suggestions({ control, name, suggest, describe, onPick }) {
  const { t } = useTexts();
  const found = suggest(useWatch({ control, name }));
  if (found.length === 0) return null;
  return (
    <Section title={t('person.suggestions')}>
      {found.map((regular) => (
        <RegularRow
          key={regular.id}
          regular={regular}
          describe={describe}
          onPress={() => onPick(regular)}
        >
          <Icon name="corner-left-up" />
        </RegularRow>
      ))}
    </Section>
  );
}
