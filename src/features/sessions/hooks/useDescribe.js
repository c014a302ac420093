import { useCallback } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { describePerson } from '../people.rules';

/** A person's `name` (else `known`), their other `answers`, and those as one line of `details`. */
export function inWords(t, fields, values, known) {
  const { name, others } = describePerson(fields, values);
  const answers = others.map(({ id, type, label }) => {
    if (type === 'email') return values[id];
    const answer =
      type === 'bool' ? t(values[id] === 'true' ? 'common.yes' : 'common.no') : values[id];
    return `${label}: ${answer}`;
  });
  return { name: name || known || t('person.unnamed'), answers, details: answers.join(' · ') };
}

export function useDescribe(fields) {
  const { t } = useTexts();
  return useCallback((values, known) => inWords(t, fields, values, known), [t, fields]);
}
