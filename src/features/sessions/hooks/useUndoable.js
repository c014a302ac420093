import { useCallback } from 'react';
import { LONG_TOAST_MS, showToast } from '@/components/common/Toasts';
import { useAction } from '@/hooks/useAction';
import { useTexts } from '@/hooks/useTexts';

/** `undoable(work, textKey)` makes a change, offers "Undo", and confirms it once that has passed. */
export function useUndoable() {
  const { t } = useTexts();
  const { run } = useAction();
  return useCallback(
    (work, textKey) =>
      run(async () => {
        const done = await work();
        if (!done.ok) return done;
        const timer = done.confirm && setTimeout(done.confirm, LONG_TOAST_MS);
        function onPress() {
          clearTimeout(timer);
          run(done.undo);
        }
        showToast({ text: t(textKey), action: { label: t('common.undo'), onPress } });
      }),
    [t, run],
  );
}
