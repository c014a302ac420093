import { useEffect, useEffectEvent, useState } from 'react';
import { TextField } from '@/components/common/Field';
import { useTexts } from '@/hooks/useTexts';

/** A setting that is saved on Enter, on leaving the input, and on leaving the screen. */
export function SavedField({ value, onSave, ...input }) {
  const { t } = useTexts();
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState({});

  async function save() {
    if (draft === null) return;
    const saved = await onSave(draft);
    setResult(saved);
    if (saved.ok) setDraft((current) => (current === draft ? null : current));
  }

  // A phone's Back does not blur the input first.
  const saveOnLeave = useEffectEvent(save);
  useEffect(() => () => void saveOnLeave(), []);

  function type(text) {
    setDraft(text);
    setResult({});
  }

  return (
    <TextField
      value={draft ?? value ?? ''}
      note={result.ok && t('settings.saved')}
      error={result.error}
      autoCapitalize="none"
      enterKeyHint="done"
      onChange={type}
      onBlur={save}
      onSubmitEditing={save}
      {...input}
    />
  );
}
