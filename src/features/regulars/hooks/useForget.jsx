import { Lines } from '@/components/common/Lines';
import { showToast } from '@/components/common/Toasts';
import { inWords } from '@/features/sessions/hooks/useDescribe';
import { useAction } from '@/hooks/useAction';
import { useTexts } from '@/hooks/useTexts';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';

/** `forget(regular, onAgreed)` shows every row of that person and, if agreed, erases them. */
export function useForget() {
  const { t, day } = useTexts();
  const { regulars } = useDevice();
  const ask = useAsk();
  const { run } = useAction();

  function toLine({ list, person }) {
    const { name, details } = inWords(t, list.fieldSnapshot, person.values);
    return {
      title: list.date ? day(list.date) : t('regulars.imported'),
      detail: [name, details].filter(Boolean).join(' · '),
    };
  }

  return (regular, onAgreed) =>
    run(async () => {
      const { name, rows } = regular;
      const agreed = await ask({
        icon: 'user-x',
        tone: 'danger',
        title: t('person.forgetTitle', { name: name || t('person.unnamed') }),
        message: t('person.forgetBody', { count: rows.length }),
        content: <Lines items={rows} toLine={toLine} first={20} />,
        actions: [{ id: 'forget', label: t('person.forget'), kind: 'destroy' }],
      });
      if (!agreed) return;
      onAgreed?.();
      await regulars.forget(rows);
      showToast({ text: t('person.forgotten') });
    });
}
