import { Pill } from '@/components/common/Pill';
import { useTexts } from '@/hooks/useTexts';

const TONES = { notStarted: 'neutral', open: 'success', sent: 'info' };

export function StatusPill({ status, spoken }) {
  const { t } = useTexts();
  return <Pill tone={TONES[status] ?? 'warning'} label={t(`status.${status}`)} spoken={spoken} />;
}
