import { router } from 'expo-router';
import { goBack } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useTexts } from '@/hooks/useTexts';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';

/** Gives the function that opens a session's menu. */
export function useSessionMenu(session) {
  const { t } = useTexts();
  const { sessions } = useDevice();
  const ask = useAsk();
  const confirmDelete = useConfirmDelete();
  const { run } = useAction();

  async function startAnother() {
    const agreed = await ask({
      icon: 'file-plus',
      title: t('session.anotherTitle'),
      message: t(session.status === 'sent' ? 'session.anotherStays' : 'session.anotherMoves'),
      actions: [{ id: 'start', label: t('session.another'), kind: 'primary' }],
    });
    const started = agreed && (await sessions.startAnother(session.id));
    if (started?.ok) router.setParams({ session: started.id });
    return started;
  }

  async function remove() {
    if (!(await confirmDelete(t('session.deleteTitle'), t('session.deleteBody')))) return;
    goBack();
    await sessions.remove(session.id);
  }

  return () =>
    run(async () => {
      const actions = [
        session.status !== 'open' && {
          id: startAnother,
          icon: 'file-plus',
          label: t('session.another'),
        },
        { id: remove, icon: 'trash-2', label: t('session.delete'), kind: 'danger' },
      ];
      const chosen = await ask({ title: t('session.more'), actions: actions.filter(Boolean) });
      return chosen?.();
    });
}
