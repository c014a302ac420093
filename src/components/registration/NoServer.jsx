import { EmptyState } from '@/components/common/EmptyState';
import { goTo, routes } from '@/config/routes';
import { useTexts } from '@/hooks/useTexts';

export function NoServer() {
  const { t, explain } = useTexts();
  return (
    <EmptyState
      icon="server"
      title={t('join.noServer')}
      message={explain('no_server')}
      action={{ label: t('settings.title'), onPress: () => goTo(routes.settings) }}
    />
  );
}
