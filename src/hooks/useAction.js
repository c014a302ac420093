import { useCallback, useRef, useState } from 'react';
import { showToast } from '@/components/common/Toasts';
import { useTexts } from './useTexts';

/** `run(work)` ignores a second tap while the first is `busy`, and shows what was refused. */
export function useAction() {
  const { explain } = useTexts();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (work) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      let error;
      try {
        error = (await work())?.error;
      } catch (thrown) {
        error = thrown.code ?? 'unknown';
      }
      running.current = false;
      setBusy(false);
      if (error) showToast({ text: explain(error), failed: true });
    },
    [explain],
  );

  return { run, busy };
}
