import { useState } from 'react';
import { MomentField } from '@/components/common/MomentField';
import { useTexts } from '@/hooks/useTexts';

/** A date input for a dialog, which is drawn once and so keeps its own state. */
export function DateQuestion({ initial, onChange }) {
  const { t } = useTexts();
  const [date, setDate] = useState(initial);
  function change(next) {
    setDate(next);
    onChange(next);
  }
  return <MomentField mode="date" label={t('common.date')} value={date} onChange={change} />;
}
