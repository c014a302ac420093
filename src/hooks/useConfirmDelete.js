import { useAsk } from '@/providers/DialogProvider';
import { useTexts } from './useTexts';

export function useConfirmDelete() {
  const { t } = useTexts();
  const ask = useAsk();
  const actions = [{ id: 'delete', label: t('common.delete'), kind: 'destroy' }];
  return (title, message) => ask({ icon: 'trash-2', tone: 'danger', title, message, actions });
}
