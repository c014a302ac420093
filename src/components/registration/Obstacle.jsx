import { EmptyState, Loading } from '@/components/common/EmptyState';
import { useTexts } from '@/hooks/useTexts';
import { NoServer } from './NoServer';

const HINTS = { closed: 'join.closedHint', not_a_code: 'join.notACodeBody' };

/** What a participant sees in place of the form. */
export function Obstacle({ error, onRetry }) {
  const { t, explain } = useTexts();
  if (!error) return <Loading />;
  if (error === 'no_server') return <NoServer />;
  if (HINTS[error])
    return <EmptyState icon="slash" title={explain(error)} message={t(HINTS[error])} />;
  return (
    <EmptyState
      icon="wifi-off"
      title={t('join.failed')}
      message={explain(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
